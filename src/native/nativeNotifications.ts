import type { Notifications } from '../services/Notifications';

// SKELETON
export const nativeNotifications = {} as Notifications;
