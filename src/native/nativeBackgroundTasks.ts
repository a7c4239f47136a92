import type { BackgroundTasks } from '../services/BackgroundTasks';

// SKELETON
export const nativeBackgroundTasks = {} as BackgroundTasks;
