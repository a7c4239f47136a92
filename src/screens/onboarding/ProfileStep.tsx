import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { resolveTutorName } from '../../domain/resolveTutorName';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CurrencyField } from '../../ui/form/CurrencyField';
import { FormTextField } from '../../ui/form/TextField';
import { Hero } from '../../ui/Hero';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { readEventTitles } from '../findStudents/useStudentProposals';
import type { StepProps } from './StepProps';

export function ProfileStep({ header, onNext }: StepProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { settings } = stores;
  const { control, getValues, handleSubmit, setValue } = useForm({
    defaultValues: { tutorName: settings.values.tutorName, currencyCode: settings.values.currencyCode },
  });

  // Prefills the name that booking tools put in the titles. A failed read leaves the optional field empty.
  useEffect(() => {
    if (stores.permissions.statuses.calendar !== 'granted') return;
    readEventTitles(stores).then((eventTitles) => {
      if (getValues('tutorName') === '') setValue('tutorName', resolveTutorName(eventTitles, ''));
    }, console.warn);
  }, [stores, getValues, setValue]);

  const saveProfile = useAsyncAction(
    handleSubmit(async ({ tutorName, currencyCode }) => {
      await settings.updateSettings({ tutorName: tutorName.trim(), currencyCode });
      await onNext();
    }),
    t('common.saveFailed'),
  );

  return (
    <Screen
      header={header}
      footer={<Button label={t('common.continue')} onPress={saveProfile.run} shouldFill />}
    >
      <ScreenScrollView>
        <Hero
          illustration="wallet"
          title={t('onboarding.profile.title')}
          message={t('onboarding.profile.message')}
        />
        <Card>
          <FormTextField
            control={control}
            name="tutorName"
            label={t('onboarding.profile.name')}
            hint={t('settings.tutorNameHint')}
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="done"
          />
          <Controller
            control={control}
            name="currencyCode"
            render={({ field }) => (
              <CurrencyField
                value={field.value}
                onChange={field.onChange}
                hint={t('onboarding.profile.currencyHint')}
              />
            )}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
