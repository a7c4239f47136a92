import { notificationAsync, selectionAsync } from 'expo-haptics';
import { silenceWarnings } from '../../test/silenceWarnings';
import { waitUntil } from '../../test/waitUntil';
import { nativeHaptics } from './nativeHaptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(),
}));

test.each(['success', 'error'])('plays the %s notification', (feedback) => {
  nativeHaptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});

test('logs a failure instead of rejecting', async () => {
  silenceWarnings();
  selectionAsync.mockRejectedValueOnce(new Error('no vibrator'));

  nativeHaptics.playFeedback('selection');

  await waitUntil(() => expect(console.warn).toHaveBeenCalled());
});
