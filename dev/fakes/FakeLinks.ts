import { makeAutoObservable } from 'mobx';
import type { Links } from '../../src/services/Links';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Listeners } from './Listeners';

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  initialUrl: string | null = null;
  private readonly urlListeners = new Listeners<string>();

  constructor() {
    makeAutoObservable(this);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribeToUrls(listener: (url: string) => void): Unsubscribe {
    return this.urlListeners.addListener(listener);
  }

  /** Delivers a deep link to the running app. */
  receiveUrl(url: string): void {
    this.urlListeners.emitEvent(url);
  }
}
