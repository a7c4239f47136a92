import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import { Platform } from 'react-native';
import { html } from '../documents/html';
import { NOTIFICATION_KINDS, type PlannedNotification } from '../domain/notification';
import type { Notifications } from '../services/Notifications';
import { listenForNotificationPresses, MARK_HELD_ACTION_ID } from './listenForNotificationPresses';

const MARK_HELD_CATEGORY_ID = 'unconfirmedLesson';
const IOS_PENDING_LIMIT = 64;
const ANDROID_PENDING_LIMIT = 50;

/** Android parses a title and a body as HTML. */
function toSystemText(text: string): string {
  return Platform.OS === 'android' ? html`${text}`.markup : text;
}

function toSystemNotification(planned: PlannedNotification, markHeldLabel: string): Notification {
  const { id, kind, url, hasMarkHeldAction } = planned;
  const body = toSystemText(planned.body);
  const markHeldAction = {
    title: markHeldLabel,
    pressAction: { id: MARK_HELD_ACTION_ID, launchActivity: 'default' },
  };
  return {
    id,
    title: toSystemText(planned.title),
    body,
    // The system's lists return `data` unchanged, so the diff can compare every planned field.
    data: { url, plannedJson: JSON.stringify(planned) },
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
      ...(hasMarkHeldAction && { actions: [markHeldAction] }),
    },
    ios: {
      sound: 'default',
      threadId: kind,
      ...(hasMarkHeldAction && { categoryId: MARK_HELD_CATEGORY_ID }),
    },
  };
}

/** Omits notifications that were not planned, such as the lesson countdown. */
function toPlannedNotifications(entries: { notification?: Notification }[]): PlannedNotification[] {
  return entries.flatMap(({ notification }) => {
    const plannedJson = notification?.data?.plannedJson;
    return typeof plannedJson === 'string' ? [JSON.parse(plannedJson) as PlannedNotification] : [];
  });
}

export function createNativeNotifications(): Notifications {
  let markHeldLabel = '';

  return {
    pendingLimit: Platform.OS === 'ios' ? IOS_PENDING_LIMIT : ANDROID_PENDING_LIMIT,
    async setLabels({ channelNames, markHeldAction }) {
      markHeldLabel = markHeldAction;
      await notifee.createChannels(
        NOTIFICATION_KINDS.map((kind) => ({
          id: kind,
          name: channelNames[kind],
          sound: 'default',
          importance: kind === 'lessonReminder' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
        })),
      );
      // The action opens the app, because iOS can run no JavaScript for a background launch.
      const action = { id: MARK_HELD_ACTION_ID, title: markHeldAction, foreground: true };
      await notifee.setNotificationCategories([{ id: MARK_HELD_CATEGORY_ID, actions: [action] }]);
    },
    listPendingNotifications: async () => toPlannedNotifications(await notifee.getTriggerNotifications()),
    listDisplayedNotifications: async () => toPlannedNotifications(await notifee.getDisplayedNotifications()),
    async scheduleNotification(planned) {
      await notifee.createTriggerNotification(toSystemNotification(planned, markHeldLabel), {
        type: TriggerType.TIMESTAMP,
        timestamp: planned.triggerTimeMs,
      });
    },
    cancelPendingNotifications: (notificationIds) => notifee.cancelTriggerNotifications(notificationIds),
    dismissDisplayedNotifications: (notificationIds) => notifee.cancelDisplayedNotifications(notificationIds),
    subscribeToPresses: listenForNotificationPresses(),
    canScheduleExactAlarms: async () =>
      (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}

// Created on import, because the library's background handler must exist before a headless task starts.
export const nativeNotifications = createNativeNotifications();
