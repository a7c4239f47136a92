import notifee, { EventType, type Event, type EventDetail } from 'react-native-notify-kit';
import { SECOND_MS } from '../domain/localDate';
import type { NotificationPress, Notifications } from '../services/Notifications';
import { nativeClock } from './nativeClock';

export const MARK_HELD_ACTION_ID = 'markHeld';
const DUPLICATE_WINDOW_MS = 5 * SECOND_MS;

/**
 * A press can arrive as a foreground event, a background event, the initial notification, or several of these.
 * Presses are queued until the returned function receives a listener.
 */
export function listenForNotificationPresses(): Notifications['subscribeToPresses'] {
  const queuedDetails: EventDetail[] = [];
  let pressListener: ((press: NotificationPress) => void) | null = null;
  let lastPress = { key: '', timeMs: 0 };

  function reportPress(detail: EventDetail): void {
    const url = detail.notification?.data?.url;
    // Android repeats the launching notification without `pressAction` for as long as its activity lives.
    if (typeof url !== 'string' || !detail.pressAction) return;
    if (!pressListener) {
      queuedDetails.push(detail);
      return;
    }

    const action = detail.pressAction.id === MARK_HELD_ACTION_ID ? 'markHeld' : 'open';
    const press = { key: `${action} ${url}`, timeMs: nativeClock.getNowMs() };
    if (press.key === lastPress.key && press.timeMs - lastPress.timeMs < DUPLICATE_WINDOW_MS) return;
    lastPress = press;
    pressListener({ url, action });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
    reportPress(detail);
    // The library also stores the press. Reading clears it, so that a later subscription does not repeat it.
    await notifee.getInitialNotification().catch(console.warn);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return (listener) => {
    pressListener = listener;
    queuedDetails.splice(0).forEach(reportPress);
    notifee
      .getInitialNotification()
      .then((initialNotification) => initialNotification && reportPress(initialNotification))
      .catch(console.warn);
    return () => {
      pressListener = null;
    };
  };
}
