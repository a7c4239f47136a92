import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import { LANGUAGES, type Language } from '../domain/language';
import { en } from './en/en';
import { es } from './es/es';
import { fr } from './fr/fr';
import { prefixSpanishTimeArticle } from './prefixSpanishTimeArticle';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

function createI18n(language: Language, translation: typeof en): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: { [language]: { translation } },
    lng: language,
    initAsync: false,
    // React Native renders strings as text. HTML documents escape at the point of output.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('withArticle', prefixSpanishTimeArticle);
  return i18n;
}

/** One instance per language, because a document uses the student's language and not the interface language. */
export const I18N_INSTANCES: Record<Language, I18n> = {
  en: createI18n('en', en),
  es: createI18n('es', es),
  fr: createI18n('fr', fr),
};

export function getTranslator(language: Language): Translate {
  return I18N_INSTANCES[language].t;
}

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return (
    languageCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en'
  );
}
