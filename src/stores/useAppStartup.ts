import { useEffect, useState } from 'react';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { openRootStore } from './openRootStore';
import type { RootStore } from './RootStore';

export type StartupState =
  { status: 'loading' } | { status: 'ready'; rootStore: RootStore } | { status: 'failed'; error: unknown };

/** Opens the database and runs the stores for as long as the component is mounted. */
export function useAppStartup(services: Services): { startup: StartupState; retryStartup: () => void } {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    let stopStores: Unsubscribe | undefined;
    const openingStore = openRootStore(services).then(
      (rootStore) => {
        if (isMounted) {
          stopStores = rootStore.start();
          setStartup({ status: 'ready', rootStore });
        }
        return rootStore;
      },
      (error: unknown) => {
        console.warn(error);
        setStartup({ status: 'failed', error });
      },
    );
    return () => {
      isMounted = false;
      stopStores?.();
      openingStore.then((rootStore) => rootStore?.database.close()).catch(console.warn);
    };
  }, [services, retryCount]);

  useEffect(() => {
    if (startup.status !== 'loading') services.appLifecycle.hideSplashScreen().catch(console.warn);
  }, [services, startup.status]);

  return { startup, retryStartup: () => setRetryCount(retryCount + 1) };
}
