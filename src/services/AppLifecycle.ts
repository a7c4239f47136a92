import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribeToChanges(listener: (isInForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): Promise<void>;
}
