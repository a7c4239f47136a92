import { useEffect, useState } from 'react';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { acquireRootStore } from './acquireRootStore';
import type { RootStore } from './RootStore';

export type StartupState =
  { status: 'loading' } | { status: 'ready'; rootStore: RootStore } | { status: 'failed'; error: unknown };

export interface StartupAttempt {
  /** Confirms the restore once the restored database is open. */
  isAfterRestore: boolean;
}

/** Opens the database and runs the stores for as long as the component is mounted. */
export function useAppStartup(services: Services): {
  startup: StartupState;
  retryStartup: (attempt: StartupAttempt) => void;
} {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const [attempt, setAttempt] = useState<StartupAttempt>({ isAfterRestore: false });

  useEffect(() => {
    let isMounted = true;
    let stopStores: Unsubscribe | undefined;
    const acquiringStore = acquireRootStore(services).then(
      (reference) => {
        const { rootStore } = reference;
        if (isMounted) {
          stopStores = rootStore.start();
          if (attempt.isAfterRestore)
            rootStore.toasts.showSuccess(rootStore.settings.translate('backups.restored'));
          setStartup({ status: 'ready', rootStore });
        }
        return reference;
      },
      (error: unknown) => {
        console.warn(error);
        setStartup({ status: 'failed', error });
      },
    );
    return () => {
      isMounted = false;
      stopStores?.();
      acquiringStore.then((reference) => reference?.releaseRootStore()).catch(console.warn);
    };
  }, [services, attempt]);

  useEffect(() => {
    if (startup.status !== 'loading') services.appLifecycle.hideSplashScreen().catch(console.warn);
  }, [services, startup.status]);

  return { startup, retryStartup: setAttempt };
}
