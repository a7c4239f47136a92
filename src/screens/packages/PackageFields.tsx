import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseAmount } from '../../domain/parseAmount';
import { useFormatters } from '../../stores/useFormatters';
import { Card, ListCard } from '../../ui/Card';
import { CurrencyField } from '../../ui/form/CurrencyField';
import { DateField } from '../../ui/form/DateTimeFields';
import { FieldRow } from '../../ui/form/Field';
import { FormTextField } from '../../ui/form/TextField';
import { SwitchRow } from '../../ui/SwitchRow';
import { AmountField } from '../prices/AmountField';
import { AmountSummary } from '../prices/AmountSummary';
import { parseCount, type PackageFormOutput, type PackageFormValues } from './packageSchema';

type PackageControl = Control<PackageFormValues, unknown, PackageFormOutput>;

const COUNT_INPUT_PROPS = { inputMode: 'numeric', returnKeyType: 'done', selectTextOnFocus: true } as const;

function AveragePrice({ control }: { control: PackageControl }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [lessonCountText, priceText, currencyCode] = useWatch({
    control,
    name: ['lessonCountText', 'priceText', 'currencyCode'],
  });
  const priceMinorUnits = parseAmount(priceText, currencyCode);
  const lessonCount = parseCount(lessonCountText);
  const amountText =
    priceMinorUnits !== null && lessonCount > 0
      ? formatMoney({ amountMinorUnits: Math.round(priceMinorUnits / lessonCount), currencyCode })
      : '–';
  return <AmountSummary label={t('packages.perLesson')} amountText={amountText} />;
}

interface PackageFieldsProps {
  control: PackageControl;
  coverableLessonCount: number;
  linkedLessonCount: number;
}

export function PackageFields({
  control,
  coverableLessonCount,
  linkedLessonCount,
}: PackageFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: currencyField } = useController({ control, name: 'currencyCode' });
  const { field: dateField } = useController({ control, name: 'purchaseDate' });
  const { field: paidField } = useController({ control, name: 'isPaid' });
  const { field: coverField } = useController({ control, name: 'shouldCoverUnpaid' });
  const [lessonCountText, initialUsedCountText] = useWatch({
    control,
    name: ['lessonCountText', 'initialUsedCountText'],
  });
  const creditCount = parseCount(lessonCountText) - parseCount(initialUsedCountText) - linkedLessonCount;
  const coveredLessonCount = Math.min(coverableLessonCount, creditCount);

  return (
    <>
      <Card>
        <FieldRow>
          <FormTextField
            {...COUNT_INPUT_PROPS}
            control={control}
            name="lessonCountText"
            label={t('packages.lessonCount')}
            shouldFill
          />
          <DateField
            label={t('packages.purchaseDate')}
            value={dateField.value}
            onChange={dateField.onChange}
            shouldFill
          />
        </FieldRow>
        <FieldRow>
          <AmountField
            control={control}
            name="priceText"
            label={t('packages.totalPrice')}
            currencyCode={currencyField.value}
          />
          <CurrencyField value={currencyField.value} onChange={currencyField.onChange} shouldFill />
        </FieldRow>
        <AveragePrice control={control} />
      </Card>
      <ListCard>
        <SwitchRow
          title={t('packages.paid')}
          subtitle={paidField.value ? undefined : t('packages.unpaidHint')}
          value={paidField.value}
          onChange={paidField.onChange}
        />
        {coveredLessonCount > 0 && (
          <SwitchRow
            title={t('packages.coverUnpaid', { count: coveredLessonCount })}
            subtitle={t('packages.coverHint')}
            value={coverField.value}
            onChange={coverField.onChange}
          />
        )}
      </ListCard>
      <Card>
        <FormTextField
          {...COUNT_INPUT_PROPS}
          control={control}
          name="initialUsedCountText"
          label={t('packages.initialUsedCount')}
          hint={t('packages.initialUsedHint')}
        />
        <FormTextField
          {...COUNT_INPUT_PROPS}
          control={control}
          name="renewalThresholdText"
          label={t('packages.renewalThreshold')}
          hint={t('packages.renewalHint')}
        />
      </Card>
    </>
  );
}
