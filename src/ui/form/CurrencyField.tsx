import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencySheet } from './CurrencySheet';
import { PickerField } from './PickerField';

interface CurrencyFieldProps {
  value: string;
  onChange: (currencyCode: string) => unknown;
  hint?: string;
  shouldFill?: boolean;
}

export function CurrencyField({ value, onChange, ...fieldProps }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        label={t('common.currency')}
        valueText={value}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CurrencySheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
