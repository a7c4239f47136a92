import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANGUAGES, type Language } from '../../domain/language';
import { SegmentedControl } from '../../ui/SegmentedControl';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: language.toUpperCase() }));

interface LanguageSwitchProps {
  value: Language;
  onChange: (language: Language) => void;
}

/** Chooses the language of something that a student receives. */
export function LanguageSwitch(props: LanguageSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <SegmentedControl label={t('messages.language')} options={OPTIONS} {...props} />
    </View>
  );
}

// In a wrapping Row, the switch shares the spare width, and fills a line that it has to itself.
const styles = StyleSheet.create({ container: { flexGrow: 1 } });
