import { reaction } from 'mobx';
import { useCallback, useSyncExternalStore } from 'react';
import { useStores } from '../stores/useStores';

// The navigator calls these hooks from a component that is not a MobX observer.
export function useIsOnboardingComplete(): boolean {
  const { settings } = useStores();
  const subscribeToChanges = useCallback(
    (onChange: () => void) => reaction(() => settings.values.isOnboardingComplete, onChange),
    [settings],
  );
  return useSyncExternalStore(subscribeToChanges, () => settings.values.isOnboardingComplete);
}

export function useIsOnboardingPending(): boolean {
  return !useIsOnboardingComplete();
}
