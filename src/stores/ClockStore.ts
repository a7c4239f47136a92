import { makeAutoObservable } from 'mobx';
import { MINUTE_MS, toLocalDate, type LocalDate } from '../domain/localDate';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';

/** Observable time at three resolutions. Observe the coarsest one that is sufficient. */
export class ClockStore {
  nowMs: number;
  isInForeground: boolean;

  constructor(private readonly services: Pick<Services, 'clock' | 'appLifecycle'>) {
    this.nowMs = services.clock.getNowMs();
    this.isInForeground = services.appLifecycle.isInForeground();
    makeAutoObservable<this, 'services'>(this, { services: false }, { autoBind: true });
  }

  /** `nowMs` rounded down to the minute. Pass this to live queries, so that a tick runs no query. */
  get minuteStartMs(): number {
    return this.nowMs - (this.nowMs % MINUTE_MS);
  }

  get todayDate(): LocalDate {
    return toLocalDate(this.minuteStartMs);
  }

  start(): Unsubscribe {
    // The background task can construct this store before the app is opened.
    this.setIsInForeground(this.services.appLifecycle.isInForeground());
    const unsubscribeFromTicks = this.services.clock.subscribeToTicks(this.refreshTime);
    const unsubscribeFromLifecycle = this.services.appLifecycle.subscribeToChanges(this.setIsInForeground);
    return () => {
      unsubscribeFromTicks();
      unsubscribeFromLifecycle();
    };
  }

  private refreshTime(): void {
    this.nowMs = this.services.clock.getNowMs();
  }

  private setIsInForeground(isInForeground: boolean): void {
    this.refreshTime();
    this.isInForeground = isInForeground;
  }
}
