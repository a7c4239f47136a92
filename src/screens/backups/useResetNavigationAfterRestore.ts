import { useEffect } from 'react';
import { navigationRef } from '../../navigation/navigationRef';
import type { RootStore } from '../../stores/RootStore';

/** Discards every open screen, since its parameters and form values belong to the replaced data. Needs `observer`. */
export function useResetNavigationAfterRestore({ backups, calendar, settings }: RootStore): void {
  const { restoreCount } = backups;
  useEffect(() => {
    if (restoreCount === 0 || !navigationRef.isReady()) return;
    navigationRef.reset({ routes: [{ name: settings.values.isOnboardingComplete ? 'Main' : 'Onboarding' }] });
    void calendar.syncCalendar();
  }, [restoreCount, calendar, settings]);
}
