import { useTranslation } from 'react-i18next';
import type { SettingsChanges } from '../../database/settings';
import { useStores } from '../../stores/useStores';

/** Returns a handler that stores changes at once. Unlike useAsyncAction, it drops none of several quick calls. */
export function useUpdateSettings(): (changes: SettingsChanges) => Promise<void> {
  const { t } = useTranslation();
  const { settings, toasts } = useStores();
  return (changes) =>
    settings.updateSettings(changes).catch((error) => toasts.showFailure(error, t('common.actionFailed')));
}
