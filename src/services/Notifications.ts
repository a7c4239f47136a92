import type { PlannedNotification } from '../domain/notification';
import type { Unsubscribe } from './Unsubscribe';

/** The names that the system shows for Android's channels and for the action button. */
export interface NotificationLabels {
  channelNames: Record<PlannedNotification['kind'], string>;
  markHeldAction: string;
}

export interface NotificationPress {
  /** The notification's deep link, which is not yet validated. */
  url: string;
  action: 'open' | 'markHeld';
}

export interface Notifications {
  /** The most notifications that the platform keeps pending. */
  readonly pendingLimit: number;
  /** Must precede `scheduleNotification`. */
  setLabels(labels: NotificationLabels): Promise<void>;
  listPendingNotifications(): Promise<PlannedNotification[]>;
  /** The planned notifications that are still in the notification center. The lesson countdown is not one. */
  listDisplayedNotifications(): Promise<PlannedNotification[]>;
  /** Replaces a pending notification with the same id. Rejects unless `triggerTimeMs` is in the future. */
  scheduleNotification(notification: PlannedNotification): Promise<void>;
  cancelPendingNotifications(notificationIds: string[]): Promise<void>;
  dismissDisplayedNotifications(notificationIds: string[]): Promise<void>;
  /** Reports each press once, including one that launched the app or arrived while there was no listener. */
  subscribeToPresses(listener: (press: NotificationPress) => void): Unsubscribe;
  /** Always true on iOS. Without the permission, Android can deliver a notification late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}
