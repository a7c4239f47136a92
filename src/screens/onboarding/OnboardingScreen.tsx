import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { StudentFinder } from '../findStudents/StudentFinder';
import { CalendarStep } from './CalendarStep';
import { PermissionStep } from './PermissionStep';
import { ProfileStep } from './ProfileStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = ['welcome', 'calendar', 'profile', 'students', 'notifications'] as const;
type OnboardingStep = (typeof STEPS)[number];

function listSteps(hasCalendarAccess: boolean): OnboardingStep[] {
  return STEPS.filter((step) => step !== 'students' || hasCalendarAccess);
}

/** Each step is its own entry in the stack, so that the platform's back gesture returns to the previous one. */
export const OnboardingScreen = observer(function OnboardingScreen({
  route,
}: StaticScreenProps<{ step: OnboardingStep } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings, permissions } = useStores();
  const step = route.params?.step ?? 'welcome';

  const { run: openNextStep } = useAsyncAction(async () => {
    const nextStep = listSteps(permissions.statuses.calendar === 'granted').find(
      (candidateStep) => STEPS.indexOf(candidateStep) > STEPS.indexOf(step),
    );
    if (!nextStep) return settings.updateSettings({ isOnboardingComplete: true });
    // The students step is replaced, so that going back cannot add the same students twice.
    const createAction = step === 'students' ? StackActions.replace : StackActions.push;
    navigation.dispatch(createAction('Onboarding', { step: nextStep }));
  });

  // The calendar step counts the students step, since its permission is still undecided.
  const countedSteps = listSteps(step === 'calendar' || permissions.statuses.calendar === 'granted');
  const header = {
    subtitle: t('onboarding.progress', {
      stepNumber: countedSteps.indexOf(step),
      stepCount: countedSteps.length - 1,
    }),
  };
  const stepProps = { header, onNext: openNextStep };

  switch (step) {
    case 'welcome':
      return <WelcomeStep {...stepProps} />;
    case 'calendar':
      return <CalendarStep {...stepProps} />;
    case 'profile':
      return <ProfileStep {...stepProps} />;
    case 'students':
      return (
        <StudentFinder
          header={{
            ...header,
            actions: (
              <Button label={t('onboarding.skip')} variant="plain" size="small" onPress={openNextStep} />
            ),
          }}
          emptyAction={{ label: t('common.continue'), onPress: openNextStep }}
          onAdded={openNextStep}
        />
      );
    case 'notifications':
      return <PermissionStep {...stepProps} permissionName="notifications" shouldContinueWhenGranted />;
  }
});
