import type { AppLifecycle } from '../../src/services/AppLifecycle';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Listeners } from './Listeners';

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private isActive = true;
  private readonly changeListeners = new Listeners<boolean>();

  isInForeground(): boolean {
    return this.isActive;
  }

  subscribeToChanges(listener: (isInForeground: boolean) => void): Unsubscribe {
    return this.changeListeners.addListener(listener);
  }

  async hideSplashScreen(): Promise<void> {
    this.isSplashScreenVisible = false;
  }

  setIsInForeground(isInForeground: boolean): void {
    this.isActive = isInForeground;
    this.changeListeners.emitEvent(isInForeground);
  }

  /** Simulates leaving the app and returning to it. */
  reopenApp(): void {
    this.setIsInForeground(false);
    this.setIsInForeground(true);
  }
}
