import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import Palette from 'lucide-react-native/icons/palette';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../domain/language';
import { useStores } from '../../stores/useStores';
import { ListCard } from '../../ui/Card';
import type { Option } from '../../ui/SegmentedControl';
import { CurrencyRow } from './CurrencyRow';
import { ChoiceRow, SettingRow } from './SettingRows';
import { TutorNameRow } from './TutorNameRow';
import { useUpdateSettings } from './useUpdateSettings';

function listLanguageOptions(defaultLabel: string): Option<Language | null>[] {
  return [
    { value: null, label: defaultLabel },
    ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
  ];
}

export const GeneralSettings = observer(function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { values } = useStores().settings;
  const updateSettings = useUpdateSettings();

  return (
    <ListCard>
      <TutorNameRow />
      <SettingRow
        icon={Palette}
        title={t('settings.appearance.title')}
        subtitle={t(`settings.appearance.themes.${values.themeName}`)}
        onPress={() => navigation.navigate('Appearance')}
      />
      <ChoiceRow
        icon={Languages}
        title={t('settings.language')}
        options={listLanguageOptions(t('settings.followPhone'))}
        value={values.interfaceLanguage}
        onChange={(interfaceLanguage) => updateSettings({ interfaceLanguage })}
      />
      <ChoiceRow
        icon={Mic}
        title={t('settings.dictationLanguage')}
        options={listLanguageOptions(t('settings.followApp'))}
        value={values.dictationLanguage}
        onChange={(dictationLanguage) => updateSettings({ dictationLanguage })}
      />
      <CurrencyRow />
    </ListCard>
  );
});
