import { Platform } from 'react-native';
import { check, request, requestNotifications } from 'react-native-permissions';
import { registerCleanup } from '../../test/cleanup';
import { nativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
  check.mockResolvedValueOnce(systemStatus);

  expect(await nativePermissions.getStatus('calendar')).toBe(expectedStatus);
});

test('requests read and write access to the calendar on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  registerCleanup(() => platform.restore());

  await nativePermissions.requestPermission('calendar');

  expect(request.mock.calls).toEqual([
    ['android.permission.READ_CALENDAR'],
    ['android.permission.WRITE_CALENDAR'],
  ]);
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
