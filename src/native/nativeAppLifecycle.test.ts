import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { nativeAppLifecycle } from './nativeAppLifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the app state %s as isInForeground %s', (appState, expectedValue) => {
  const listener = jest.fn();
  nativeAppLifecycle.subscribeToChanges(listener);

  AppState.addEventListener.mock.lastCall[1](appState);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test('fades the splash screen out', async () => {
  await nativeAppLifecycle.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
