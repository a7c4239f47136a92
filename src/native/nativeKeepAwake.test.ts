import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nativeKeepAwake } from './nativeKeepAwake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

test.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('calls the matching library function for isKeptAwake %s', async (isKeptAwake, expectedFunction) => {
  await nativeKeepAwake.setScreenKeptAwake(isKeptAwake);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
