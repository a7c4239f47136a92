import { reaction } from 'mobx';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { RootStore } from './RootStore';

/** Lets the visible screen run its queries first, and merges a burst of writes into one run. */
const EFFECT_DELAY_MS = 300;

/** Runs `effect` at the start, on entering and leaving the foreground, and after a change of data or date. */
export function reactToDataChanges(
  { database, clock, settings }: Pick<RootStore, 'database' | 'clock' | 'settings'>,
  effect: () => unknown,
): Unsubscribe {
  const initialTimeoutId = setTimeout(effect, EFFECT_DELAY_MS);
  const unsubscribes = [
    () => clearTimeout(initialTimeoutId),
    reaction(() => [database.databaseRevision, clock.todayDate, settings.values], effect, {
      delay: EFFECT_DELAY_MS,
    }),
    // Not delayed, because timers stop in the background.
    reaction(() => clock.isInForeground, effect),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
