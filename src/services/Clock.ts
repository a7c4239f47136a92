import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getNowMs(): number;
  /** Calls `listener` once a second. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}
