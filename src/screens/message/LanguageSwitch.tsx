import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  return <SegmentedControl label={t('messages.language')} options={OPTIONS} {...props} />;
}
