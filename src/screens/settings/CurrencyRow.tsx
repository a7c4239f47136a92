import Coins from 'lucide-react-native/icons/coins';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCurrencyName } from '../../i18n/formatCurrencyName';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { CurrencySheet } from '../../ui/form/CurrencySheet';
import { SettingRow } from './SettingRows';
import { useUpdateSettings } from './useUpdateSettings';

export const CurrencyRow = observer(function CurrencyRow(): ReactElement {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const { values } = useStores().settings;
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={Coins}
        title={t('common.currency')}
        subtitle={formatCurrencyName(values.currencyCode, languageTag)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencySheet
          subtitle={t('settings.currencyHint')}
          value={values.currencyCode}
          onChange={(currencyCode) => updateSettings({ currencyCode })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
