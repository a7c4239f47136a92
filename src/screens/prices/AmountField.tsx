import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseAmount } from '../../domain/parseAmount';
import { useFormatters } from '../../stores/useFormatters';
import { FormTextField } from '../../ui/form/TextField';

// "1.500" can mean one and a half or fifteen hundred.
const AMBIGUOUS_AMOUNT_PATTERN = /[.,]\d{3}\s*$/;

interface AmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  currencyCode: string;
  placeholder?: string;
  /** Makes the return key move to another field. */
  onNext?: () => void;
}

/** A price in a FieldRow. Its hint shows how an ambiguous amount is read. */
export function AmountField<Values extends FieldValues, Output>({
  currencyCode,
  onNext,
  ...fieldProps
}: AmountFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amountText: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const amountMinorUnits = parseAmount(amountText, currencyCode);
  const isAmbiguous = amountMinorUnits !== null && AMBIGUOUS_AMOUNT_PATTERN.test(amountText);

  return (
    <FormTextField
      {...fieldProps}
      hint={
        isAmbiguous
          ? t('prices.readAs', { amount: formatMoney({ amountMinorUnits, currencyCode }) })
          : undefined
      }
      inputMode="decimal"
      returnKeyType={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
      shouldFill
    />
  );
}
