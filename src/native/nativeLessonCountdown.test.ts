import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { nativeLessonCountdown } from './nativeLessonCountdown';

jest.mock('expo', () => {
  const nativeModule = { showActivity: jest.fn(), endActivities: jest.fn() };
  return { requireNativeModule: () => nativeModule };
});
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const nativeModule = requireNativeModule('WidgetBridge');
const NOW_MS = 1_800_000_000_000;
const countdown = {
  lessonId: 'lesson-1',
  studentName: 'Lucía Ortega',
  statusText: 'Ends at 10:50',
  endTimeMs: NOW_MS + 600_000,
  pause: null,
  accentColor: { light: '#17614F', dark: '#7FD1B4' },
  url: 'lessonnotes://timer/lesson-1',
  channelName: 'Lesson countdown',
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('passes the countdown to the Live Activity as JSON', async () => {
    await nativeLessonCountdown.showCountdown(countdown);

    expect(JSON.parse(nativeModule.showActivity.mock.calls[0][0])).toEqual(countdown);
  });

  test('rejects when the Live Activity cannot start', async () => {
    nativeModule.showActivity.mockRejectedValueOnce(new Error('visibility'));

    await expect(nativeLessonCountdown.showCountdown(countdown)).rejects.toThrow('visibility');
  });

  test('ends the Live Activities', async () => {
    await nativeLessonCountdown.hideCountdown();

    expect(nativeModule.endActivities).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  async function showNotification(overrides) {
    await nativeLessonCountdown.showCountdown({ ...countdown, ...overrides });
    return notifee.displayNotification.mock.calls[0]?.[0];
  }

  test('shows an ongoing chronometer that removes itself at the end', async () => {
    expect(await showNotification()).toMatchObject({
      id: 'lesson-countdown',
      data: { url: 'lessonnotes://timer/lesson-1' },
      android: {
        ongoing: true,
        chronometerDirection: 'down',
        timestamp: NOW_MS + 600_000,
        timeoutAfter: 600_000,
      },
    });
  });

  test('shows the remaining time as text while paused', async () => {
    const notification = await showNotification({
      statusText: 'Paused',
      pause: { remainingTimeText: '10:00' },
    });

    expect([notification.body, notification.android.showChronometer]).toEqual(['Paused · 10:00', undefined]);
  });

  test('removes a paused countdown when its timer expires', async () => {
    const notification = await showNotification({ pause: { remainingTimeText: '10:00' } });

    expect(notification.android.timeoutAfter).toBe(3_600_000);
  });

  test('escapes the name, which the library parses as HTML', async () => {
    const notification = await showNotification({ studentName: 'Ana <B2> & Leo' });

    expect(notification.title).toBe('Ana &lt;B2&gt; &amp; Leo');
  });

  test('shows nothing once the end time has passed', async () => {
    expect(await showNotification({ endTimeMs: NOW_MS })).toBeUndefined();
  });

  test('cancels the notification', async () => {
    await nativeLessonCountdown.hideCountdown();

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('lesson-countdown');
  });
});
