import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Hero } from '../../ui/Hero';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import type { StepProps } from './StepProps';

interface PermissionStepProps extends StepProps {
  permissionName: 'calendar' | 'notifications';
  /** The step continues after a refusal in any case. */
  shouldContinueWhenGranted: boolean;
}

export function PermissionStep({
  header,
  onNext,
  permissionName,
  shouldContinueWhenGranted,
}: PermissionStepProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useStores();
  const requestPermission = useAsyncAction(async () => {
    const isGranted = await permissions.requestPermission(permissionName);
    if (!isGranted || shouldContinueWhenGranted) await onNext();
  });

  return (
    <Screen
      header={header}
      footer={
        <Column gap="xs" shouldFill>
          <Button label={t(`onboarding.${permissionName}.allow`)} onPress={requestPermission.run} />
          <Button label={t('onboarding.notNow')} variant="plain" size="medium" onPress={onNext} />
        </Column>
      }
    >
      <ScreenScrollView>
        <Hero
          illustration={permissionName === 'calendar' ? 'calendar' : 'bell'}
          title={t(`onboarding.${permissionName}.title`)}
          message={t(`onboarding.${permissionName}.message`)}
          isAlone
        />
      </ScreenScrollView>
    </Screen>
  );
}
