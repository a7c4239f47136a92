import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../stores/useStores';

/**
 * Asks before the screen is left while `hasChanges` is true. Call the returned `allowLeaving` after a
 * successful save and before navigating.
 */
export function useDiscardConfirmation(hasChanges: boolean): { allowLeaving: () => void } {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await dialogs.requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
