import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Hero } from '../../ui/Hero';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { CalendarSelectionList } from '../calendar/CalendarSelectionList';
import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepProps';

export const CalendarStep = observer(function CalendarStep({ header, onNext }: StepProps): ReactElement {
  const { t } = useTranslation();
  if (useStores().permissions.statuses.calendar !== 'granted') {
    return (
      <PermissionStep
        header={header}
        onNext={onNext}
        permissionName="calendar"
        shouldContinueWhenGranted={false}
      />
    );
  }

  return (
    <Screen header={header} footer={<Button label={t('common.continue')} onPress={onNext} shouldFill />}>
      <ScreenScrollView>
        <Hero
          illustration="calendar"
          title={t('onboarding.calendar.selectTitle')}
          message={t('onboarding.calendar.selectMessage')}
        />
        <CalendarSelectionList />
      </ScreenScrollView>
    </Screen>
  );
});
