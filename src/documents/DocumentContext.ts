import type { Language } from '../domain/language';
import type { Formatters } from '../i18n/Formatters';
import { getTranslator, type Translate } from '../i18n/translator';
import type { SettingsStore } from '../stores/SettingsStore';
import { getTheme, type Theme } from '../ui/theme/themes';

/** Everything that a message or document needs besides its data, in the reader's language. */
export interface DocumentContext {
  t: Translate;
  formatters: Formatters;
  /** Always light, because a document is paper. */
  theme: Theme;
  /** Can be empty. */
  tutorName: string;
  regionCode: string;
}

export function createDocumentContext(settings: SettingsStore, language: Language): DocumentContext {
  return {
    t: getTranslator(language),
    formatters: settings.getFormatters(language),
    theme: getTheme(settings.values.themeName, false),
    tutorName: settings.values.tutorName.trim(),
    regionCode: settings.localeSettings.regionCode,
  };
}
