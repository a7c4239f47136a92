import { SECOND_MS } from '../domain/localDate';
import type { Clock } from '../services/Clock';

export const nativeClock: Clock = {
  getNowMs: () => Date.now(),
  subscribeToTicks(listener) {
    // Aligned to the second, because an interval drifts and would make a countdown skip digits.
    function scheduleTick(): ReturnType<typeof setTimeout> {
      return setTimeout(
        () => {
          timeoutId = scheduleTick();
          listener();
        },
        SECOND_MS - (Date.now() % SECOND_MS),
      );
    }
    let timeoutId = scheduleTick();
    return () => clearTimeout(timeoutId);
  },
};
