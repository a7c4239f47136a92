import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { DatabaseOperation } from '../../database/Database';
import { getPriceFormData, type PriceFormData } from '../../database/priceFormData';
import { deletePriceRecord, savePriceRecord } from '../../database/prices';
import type { PriceRecord } from '../../database/schema/money';
import type { LocalDate } from '../../domain/localDate';
import { findEffectivePrice, getDefaultEffectiveDate } from '../../domain/priceHistory';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormLoader, MoneyFormScreen } from './MoneyFormScreen';
import { EffectiveDateCard } from './EffectiveDateCard';
import { PriceFields } from './PriceFields';
import { createPriceSchema, getPriceFormValues } from './priceSchema';
import { useCloseForm } from './useCloseForm';
import { useConfirmEarningsChange } from './useConfirmEarningsChange';

interface PriceFormParameters {
  studentId: string;
  priceRecordId?: string;
  /** The date of a lesson with no price, which the new price must cover. */
  unpricedDate?: LocalDate;
}

function RemovePriceButton({
  record,
  onRemoved,
}: {
  record: PriceRecord;
  onRemoved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { database, toasts } = useStores();
  const confirmEarningsChange = useConfirmEarningsChange();
  const { id: priceRecordId, studentId } = record;

  const removeAction = useAsyncAction(async () => {
    const mutation: DatabaseOperation<void> = (handle) => deletePriceRecord(handle, { priceRecordId });
    if (!(await confirmEarningsChange({ studentId, mutation, shouldAskForUnpriced: true }))) return;
    await database.write(mutation);
    toasts.showUndo(t('prices.removed'), () =>
      database.write((handle) => savePriceRecord(handle, { studentId, priceRecordId, price: record })),
    );
    onRemoved();
  });

  return <Button label={t('prices.removePrice')} icon={Trash} variant="danger" onPress={removeAction.run} />;
}

const PriceForm = observer(function PriceForm(props: PriceFormParameters & PriceFormData): ReactElement {
  const { studentId, priceRecordId, unpricedDate, studentName, history } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { database, clock, settings, toasts } = useStores();
  const confirmEarningsChange = useConfirmEarningsChange();

  const editedRecord = history.find((record) => record.id === priceRecordId);
  const sourceRecord = editedRecord ?? findEffectivePrice(history, unpricedDate ?? clock.todayDate);
  const defaultDate =
    editedRecord || unpricedDate
      ? (sourceRecord?.effectiveFromDate ?? null)
      : getDefaultEffectiveDate(history, clock.todayDate);
  // Saving replaces the record of the same date. That is intended for an unpriced record and for today's price.
  const isDateAvailable = (date: LocalDate | null): boolean =>
    date === defaultDate ||
    !history.some((record) => record.effectiveFromDate === date && record.priceMinorUnits !== null);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        price: createPriceSchema(t, { isPriceRequired: !editedRecord }),
        effectiveFromDate: z.nullable(z.string()).check(z.refine(isDateAvailable, t('prices.duplicateDate'))),
      }),
    ),
    defaultValues: {
      price: getPriceFormValues(sourceRecord ?? history.at(-1) ?? null, {
        defaultCurrencyCode: settings.values.currencyCode,
        formatters,
      }),
      effectiveFromDate: defaultDate,
    },
  });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'effectiveFromDate' });
  const closeForm = useCloseForm(formState.isDirty);

  const saveAction = useAsyncAction<[]>(
    handleSubmit(async ({ price, effectiveFromDate }) => {
      const mutation: DatabaseOperation<void> = (handle) =>
        savePriceRecord(handle, { studentId, priceRecordId, price: { ...price, effectiveFromDate } });
      const shouldAskForUnpriced = effectiveFromDate !== defaultDate;
      if (!(await confirmEarningsChange({ studentId, mutation, shouldAskForUnpriced }))) return;
      await database.write(mutation);
      toasts.showSuccess(t('prices.saved'));
      closeForm();
    }),
    t('common.saveFailed'),
  );

  return (
    <MoneyFormScreen
      title={t(editedRecord ? 'prices.editTitle' : 'prices.newTitle')}
      subtitle={studentName}
      save={saveAction}
    >
      <Card>
        <PriceFields control={control} />
      </Card>
      <EffectiveDateCard
        value={dateField.value}
        fallbackDate={defaultDate ?? clock.todayDate}
        errorMessage={dateState.error?.message}
        onChange={dateField.onChange}
      />
      {editedRecord && <RemovePriceButton record={editedRecord} onRemoved={closeForm} />}
    </MoneyFormScreen>
  );
});

export function PriceFormScreen({ route }: StaticScreenProps<Readonly<PriceFormParameters>>): ReactElement {
  const query = useLiveQuery(getPriceFormData, { studentId: route.params.studentId });
  return <FormLoader query={query}>{(data) => <PriceForm {...route.params} {...data} />}</FormLoader>;
}
