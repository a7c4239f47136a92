import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCY_CODES } from '../../domain/currency';
import { formatCurrencyName } from '../../i18n/formatCurrencyName';
import { useFormatters } from '../../stores/useFormatters';
import { OptionSheet } from '../OptionSheet';

const COMMON_CURRENCY_CODES = ['EUR', 'USD', 'GBP'];

interface CurrencySheetProps {
  subtitle?: string;
  value: string;
  onChange: (currencyCode: string) => unknown;
  onClose: () => void;
}

/** Lists the selected currency and the most common ones first. */
export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  // Each name constructs an Intl.NumberFormat, which is slow on Android.
  const options = useMemo(
    () =>
      [...new Set([props.value, ...COMMON_CURRENCY_CODES, ...CURRENCY_CODES])].map((currencyCode) => ({
        value: currencyCode,
        label: `${currencyCode} · ${formatCurrencyName(currencyCode, languageTag)}`,
      })),
    [props.value, languageTag],
  );
  return <OptionSheet {...props} title={t('common.currency')} options={options} />;
}
