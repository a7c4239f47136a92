import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';
import { check, request, requestNotifications } from 'react-native-permissions';
import { registerCleanup } from '../../test/cleanup';
import { nativePermissions } from './nativePermissions';

jest.mock('expo-calendar', () => ({
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
  check.mockResolvedValueOnce(systemStatus);

  expect(await nativePermissions.getStatus('microphone')).toBe(expectedStatus);
});

test.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the calendar response %j to %s', async (response, expectedStatus) => {
  getCalendarPermissions.mockResolvedValueOnce(response);

  expect(await nativePermissions.getStatus('calendar')).toBe(expectedStatus);
});

test('requests calendar access through the library that reads the calendar', async () => {
  requestCalendarPermissions.mockResolvedValueOnce({ granted: true, canAskAgain: false });

  expect(await nativePermissions.requestPermission('calendar')).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});

test('requests only audio recording for the microphone on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  registerCleanup(() => platform.restore());

  await nativePermissions.requestPermission('microphone');

  expect(request.mock.calls).toEqual([['android.permission.RECORD_AUDIO']]);
});

test('does not request speech recognition after the microphone is refused', async () => {
  request.mockResolvedValueOnce('blocked');

  await nativePermissions.requestPermission('microphone');

  expect(request.mock.calls).toEqual([['ios.permission.MICROPHONE']]);
});

test('requests alerts and sounds for notifications', async () => {
  await nativePermissions.requestPermission('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});
