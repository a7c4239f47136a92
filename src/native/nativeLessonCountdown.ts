import { Platform } from 'react-native';
import notifee, { AndroidCategory, AndroidImportance, AndroidVisibility } from 'react-native-notify-kit';
import { html } from '../documents/html';
import { MAX_PAUSE_MS } from '../domain/lessonTimer';
import type { Countdown, LessonCountdown } from '../services/LessonCountdown';
import { nativeClock } from './nativeClock';
import { widgetBridgeModule } from './widgetBridgeModule';

const NOTIFICATION_ID = 'lesson-countdown';

async function showNotification(countdown: Countdown): Promise<void> {
  const { endTimeMs, pause } = countdown;
  const remainingMs = endTimeMs - nativeClock.getNowMs();
  // The library rejects a timeout that is not positive.
  if (!pause && remainingMs <= 0) return notifee.cancelDisplayedNotification(NOTIFICATION_ID);

  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: countdown.channelName,
    // Android leaves a channel of lower importance off the lock screen. This one has no sound.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    // The library parses the title as HTML.
    title: html`${countdown.studentName}`.markup,
    body: pause ? `${countdown.statusText} · ${pause.remainingTimeText}` : countdown.statusText,
    data: { url: countdown.url },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: countdown.accentColor.light,
      category: AndroidCategory.PROGRESS,
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: 'default', launchActivity: 'default' },
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      timeoutAfter: pause ? MAX_PAUSE_MS : remainingMs,
      ...(!pause && {
        timestamp: endTimeMs,
        showTimestamp: true,
        showChronometer: true,
        chronometerDirection: 'down',
      }),
    },
  });
}

export const nativeLessonCountdown: LessonCountdown = {
  showCountdown: (countdown) =>
    Platform.OS === 'ios'
      ? widgetBridgeModule.showActivity(JSON.stringify(countdown))
      : showNotification(countdown),
  hideCountdown: () =>
    Platform.OS === 'ios'
      ? widgetBridgeModule.endActivities()
      : notifee.cancelDisplayedNotification(NOTIFICATION_ID),
};
