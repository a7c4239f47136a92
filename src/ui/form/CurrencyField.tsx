import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCY_CODES } from '../../domain/currency';
import type { Option } from '../SegmentedControl';
import { SelectField } from './SelectField';

const COMMON_CURRENCY_CODES = ['EUR', 'USD', 'GBP'];

/** Lists the selected currency and the most common ones first. */
export function listCurrencyOptions(selectedCurrencyCode: string): Option<string>[] {
  const currencyCodes = new Set([selectedCurrencyCode, ...COMMON_CURRENCY_CODES, ...CURRENCY_CODES]);
  return [...currencyCodes].map((currencyCode) => ({ value: currencyCode, label: currencyCode }));
}

interface CurrencyFieldProps {
  value: string;
  onChange: (currencyCode: string) => unknown;
  hint?: string;
  shouldFill?: boolean;
}

export function CurrencyField(props: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  return <SelectField {...props} label={t('common.currency')} options={listCurrencyOptions(props.value)} />;
}
