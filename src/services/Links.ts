import type { Unsubscribe } from './Unsubscribe';

export interface Links {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** The deep link that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}
