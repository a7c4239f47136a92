import { reloadAppAsync } from 'expo';
import type { Services } from '../services/Services';

/** Hermes caches the time zone, so Date keeps the previous zone until the JavaScript runtime restarts. */
export function reloadOnTimeZoneChange({ appLifecycle, deviceLocale }: Services): void {
  const initialTimeZone = deviceLocale.getLocaleSettings().timeZone;
  appLifecycle.subscribeToChanges((isInForeground) => {
    if (isInForeground && deviceLocale.getLocaleSettings().timeZone !== initialTimeZone) {
      reloadAppAsync('time zone changed').catch(console.warn);
    }
  });
}
