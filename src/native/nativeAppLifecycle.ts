import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { AppLifecycle } from '../services/AppLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  subscribeToChanges(listener) {
    // "inactive" counts as background, because iOS can terminate the app from the app switcher in that state.
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
