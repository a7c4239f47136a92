import { makeAutoObservable, observableRef } from 'mobx';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { WidgetBridge, WidgetEntry, WidgetSnapshot } from '../../src/services/WidgetBridge';
import type { FakeDependencies } from './FakeDependencies';

export class FakeWidgetBridge implements WidgetBridge {
  snapshot: WidgetSnapshot | null = null;
  private pendingUrl: string | null = null;
  private urlListener: ((url: string) => void) | null = null;

  constructor(private readonly dependencies: FakeDependencies) {
    makeAutoObservable<this, 'dependencies' | 'urlListener'>(this, {
      snapshot: observableRef,
      dependencies: false,
      urlListener: false,
    });
  }

  /** The entry that a widget shows now. */
  get currentEntry(): WidgetEntry | null {
    const { nowMs } = this.dependencies.clock.state;
    return this.snapshot?.entries.findLast((entry) => entry.startTimeMs <= nowMs) ?? null;
  }

  /** What the voice assistant would answer now. */
  get spokenEarningsText(): string | null {
    if (!this.snapshot) return null;
    const { text, expiryTimeMs, expiredText } = this.snapshot.earnings;
    return this.dependencies.clock.state.nowMs < expiryTimeMs ? text : expiredText;
  }

  async writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  subscribeToShortcutUrls(listener: (url: string) => void): Unsubscribe {
    this.urlListener = listener;
    if (this.pendingUrl) listener(this.pendingUrl);
    this.pendingUrl = null;
    return () => {
      this.urlListener = null;
    };
  }

  /** Simulates a voice shortcut that opens `url`. */
  runShortcut(url: string): void {
    if (this.urlListener) this.urlListener(url);
    else this.pendingUrl = url;
  }
}
