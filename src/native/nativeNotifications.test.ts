import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification';
import { createNativeNotifications } from './nativeNotifications';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-notify-kit/dist/types/Notification'),
  ...jest.requireActual('react-native-notify-kit/dist/types/NotificationAndroid'),
  ...jest.requireActual('react-native-notify-kit/dist/types/Trigger'),
  default: {
    createChannels: jest.fn(),
    setNotificationCategories: jest.fn(),
    createTriggerNotification: jest.fn(),
    getTriggerNotifications: jest.fn(),
    getDisplayedNotifications: jest.fn(),
    getNotificationSettings: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const PROMPT = {
  id: 'prompt-a',
  kind: 'notePrompt',
  triggerTimeMs: 1_800_000_000_000,
  timeZoneOffsetMinutes: -60,
  title: 'Title',
  body: 'Body',
  url: 'lessonnotes://note/a',
  hasMarkHeldAction: true,
};
const LABELS = {
  channelNames: {
    lessonReminder: 'Reminders',
    notePrompt: 'Prompts',
    summary: 'Summaries',
    renewal: 'Renewals',
  },
  markHeldAction: 'Mark held',
};
const PRESS_DETAIL = {
  notification: { id: 'prompt-a', data: { url: PROMPT.url } },
  pressAction: { id: 'default' },
};

async function scheduleNotification(planned) {
  const notifications = createNativeNotifications();
  await notifications.setLabels(LABELS);
  await notifications.scheduleNotification(planned);
  const [systemNotification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notifications, systemNotification, trigger };
}

function emitEvent(registerHandler, type = EventType.PRESS, detail = PRESS_DETAIL) {
  return registerHandler.mock.lastCall[0]({ type, detail });
}

async function collectPresses(notifications) {
  const presses = [];
  notifications.subscribeToPresses((press) => presses.push(press));
  await new Promise(setImmediate);
  return presses;
}

afterEach(() => jest.restoreAllMocks());

describe('scheduling', () => {
  test('uses a timestamp trigger', async () => {
    const { trigger } = await scheduleNotification(PROMPT);

    expect(trigger).toEqual({ type: 0, timestamp: 1_800_000_000_000 });
  });

  test.each([true, false])(
    'passes the library’s validation with hasMarkHeldAction %s',
    async (hasMarkHeldAction) => {
      const { systemNotification } = await scheduleNotification({ ...PROMPT, hasMarkHeldAction });

      expect(() => validateNotification(systemNotification)).not.toThrow();
    },
  );

  test('uses a channel that it created', async () => {
    const { systemNotification } = await scheduleNotification(PROMPT);

    expect(notifee.createChannels.mock.lastCall[0]).toContainEqual(
      expect.objectContaining({ id: systemNotification.android.channelId, name: 'Prompts' }),
    );
  });

  test('adds a "Mark held" action that opens the app on both platforms', async () => {
    const { android, ios } = (await scheduleNotification(PROMPT)).systemNotification;

    expect(android.actions).toEqual([
      { title: 'Mark held', pressAction: { id: 'markHeld', launchActivity: 'default' } },
    ]);
    expect(notifee.setNotificationCategories).toHaveBeenLastCalledWith([
      { id: ios.categoryId, actions: [{ id: 'markHeld', title: 'Mark held', foreground: true }] },
    ]);
  });

  test('escapes the tutor’s text on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    const { systemNotification } = await scheduleNotification({ ...PROMPT, body: 'ser <b> & estar\nline' });

    expect(systemNotification.body).toBe('ser &lt;b&gt; &amp; estar<br>line');
  });

  test('rejects when the library throws synchronously', async () => {
    notifee.createTriggerNotification.mockImplementationOnce(() => {
      throw new Error('date must be in the future');
    });

    await expect(scheduleNotification(PROMPT)).rejects.toThrow('date must be in the future');
  });

  test('reads a pending notification back unchanged', async () => {
    const { notifications, systemNotification } = await scheduleNotification(PROMPT);
    notifee.getTriggerNotifications.mockResolvedValueOnce([{ notification: systemNotification }]);

    expect(await notifications.listPendingNotifications()).toEqual([PROMPT]);
  });

  test('omits the lesson countdown from the displayed notifications', async () => {
    const countdown = { id: 'lesson-countdown', data: { url: 'lessonnotes://timer/a' } };
    notifee.getDisplayedNotifications.mockResolvedValueOnce([{ notification: countdown }]);

    expect(await createNativeNotifications().listDisplayedNotifications()).toEqual([]);
  });

  test.each([
    ['ios', 64],
    ['android', 50],
  ])('limits %s to %i pending notifications', (platformName, expectedLimit) => {
    jest.replaceProperty(Platform, 'OS', platformName);

    expect(createNativeNotifications().pendingLimit).toBe(expectedLimit);
  });

  test.each([
    [0, false],
    [1, true],
    [-1, true],
  ])('maps alarm setting %i to canScheduleExactAlarms %s', async (alarm, expectedResult) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });

    expect(await createNativeNotifications().canScheduleExactAlarms()).toBe(expectedResult);
  });
});

describe('presses', () => {
  test('reports a foreground action press', async () => {
    const presses = await collectPresses(createNativeNotifications());

    await emitEvent(notifee.onForegroundEvent, EventType.ACTION_PRESS, {
      ...PRESS_DETAIL,
      pressAction: { id: 'markHeld' },
    });

    expect(presses).toEqual([{ url: PROMPT.url, action: 'markHeld' }]);
  });

  test('queues a background press until there is a listener', async () => {
    const notifications = createNativeNotifications();

    await emitEvent(notifee.onBackgroundEvent);

    expect(await collectPresses(notifications)).toEqual([{ url: PROMPT.url, action: 'open' }]);
  });

  test('reports the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce(PRESS_DETAIL);

    expect(await collectPresses(createNativeNotifications())).toEqual([{ url: PROMPT.url, action: 'open' }]);
  });

  test('reports a press once when it arrives through all three paths', async () => {
    const notifications = createNativeNotifications();
    await emitEvent(notifee.onBackgroundEvent);
    notifee.getInitialNotification.mockResolvedValueOnce(PRESS_DETAIL);
    const presses = await collectPresses(notifications);

    await emitEvent(notifee.onForegroundEvent);

    expect(presses).toHaveLength(1);
  });

  test('reports a later press of the same notification', async () => {
    const presses = await collectPresses(createNativeNotifications());
    await emitEvent(notifee.onForegroundEvent);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    await emitEvent(notifee.onForegroundEvent);

    expect(presses).toHaveLength(2);
  });

  test('ignores a delivery event', async () => {
    const presses = await collectPresses(createNativeNotifications());

    await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);

    expect(presses).toEqual([]);
  });
});
