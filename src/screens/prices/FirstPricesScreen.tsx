import { zodResolver } from '@hookform/resolvers/zod';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveCurrentPrice } from '../../database/prices';
import { listUnpricedStudents, type UnpricedStudent } from '../../database/unpricedStudents';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Text } from '../../ui/Text';
import { createFirstPricesSchema, getFirstPricesValues } from './firstPricesSchema';
import { FormLoader, MoneyFormScreen } from './MoneyFormScreen';
import { PriceGroupFields } from './PriceGroupFields';
import { useCloseForm } from './useCloseForm';

// The form is not virtualized, and an import can add thousands of students.
const MAX_STUDENT_COUNT = 100;

const FirstPricesForm = observer(function FirstPricesForm({
  students,
}: {
  students: UnpricedStudent[];
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { database, clock, settings, toasts } = useStores();
  const [defaultValues] = useState(() =>
    getFirstPricesValues(students.slice(0, MAX_STUDENT_COUNT), {
      defaultCurrencyCode: settings.values.currencyCode,
      formatters,
    }),
  );
  const { control, handleSubmit, formState, setError, setFocus } = useForm({
    resolver: zodResolver(createFirstPricesSchema(t)),
    defaultValues,
  });
  const closeForm = useCloseForm(formState.isDirty);

  const saveAction = useAsyncAction<[]>(
    handleSubmit(async (prices) => {
      if (prices.length === 0)
        return setError(
          'groups.0.price.priceText',
          { message: t('prices.noPriceEntered') },
          { shouldFocus: true },
        );
      await database.write(async (handle) => {
        for (const price of prices) await saveCurrentPrice(handle, { ...price, todayDate: clock.todayDate });
      });
      toasts.showSuccess(t('prices.savedCount', { count: prices.length }));
      closeForm();
    }),
    t('common.saveFailed'),
  );

  const platformNames = new Set(
    defaultValues.groups.map(({ price }) => t(`common.platforms.${price.platform}`)),
  );
  return (
    <MoneyFormScreen
      title={t('prices.setPrices')}
      subtitle={[...platformNames].join(' · ')}
      save={saveAction}
    >
      <Text variant="secondary" color="textSecondary" isCentered>
        {t('prices.firstPricesHint')}
        {students.length > MAX_STUDENT_COUNT &&
          ` ${t('prices.firstPricesLimit', { limit: MAX_STUDENT_COUNT })}`}
      </Text>
      {defaultValues.groups.map((group, groupIndex) => (
        <PriceGroupFields
          key={groupIndex}
          control={control}
          groupIndex={groupIndex}
          students={group.students}
          onFocusStudent={(studentIndex) =>
            setFocus(`groups.${groupIndex}.students.${studentIndex}.priceText`)
          }
        />
      ))}
    </MoneyFormScreen>
  );
});

/** Sets the first price of every student who has none. */
export const FirstPricesScreen = observer(function FirstPricesScreen(): ReactElement {
  const { todayDate } = useStores().clock;
  const query = useLiveQuery(listUnpricedStudents, { todayDate });
  return <FormLoader query={query}>{(students) => <FirstPricesForm students={students} />}</FormLoader>;
});
