import { makeAutoObservable } from 'mobx';
import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Listeners } from './Listeners';

/** Advances only when it is told to. */
export class FakeClock implements Clock {
  readonly state: { nowMs: number };
  private readonly tickListeners = new Listeners();

  constructor(nowMs: number) {
    this.state = { nowMs };
    makeAutoObservable(this);
  }

  getNowMs(): number {
    return this.state.nowMs;
  }

  subscribeToTicks(listener: () => void): Unsubscribe {
    return this.tickListeners.addListener(listener);
  }

  setTime(nowMs: number): void {
    this.state.nowMs = nowMs;
    this.tickListeners.emitEvent();
  }

  advanceTime(durationMs: number): void {
    this.setTime(this.state.nowMs + durationMs);
  }
}
