import { Mutex } from 'async-mutex';
import type { Services } from '../services/Services';
import { openRootStore } from './openRootStore';
import type { RootStore } from './RootStore';

export interface RootStoreReference {
  rootStore: RootStore;
  /** Call it exactly once. Releasing the last reference closes the database. */
  releaseRootStore: () => Promise<void>;
}

const mutex = new Mutex();
const openEntries = new WeakMap<Services, { rootStore: RootStore; referenceCount: number }>();

/**
 * Returns the stores that are open over `services`, or opens them. The app and the background task share one
 * connection, because a second one would not see revisions and would keep a restore's replaced file open.
 */
export function acquireRootStore(services: Services): Promise<RootStoreReference> {
  return mutex.runExclusive(async () => {
    const entry = openEntries.get(services) ?? {
      rootStore: await openRootStore(services),
      referenceCount: 0,
    };
    entry.referenceCount += 1;
    openEntries.set(services, entry);

    const releaseRootStore = (): Promise<void> =>
      mutex.runExclusive(async () => {
        entry.referenceCount -= 1;
        if (entry.referenceCount > 0) return;
        openEntries.delete(services);
        await entry.rootStore.database.close();
      });
    return { rootStore: entry.rootStore, releaseRootStore };
  });
}
