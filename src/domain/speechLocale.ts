import { LANGUAGES, type Language } from './language';

export interface SpeechLocale {
  language: Language;
  /** BCP 47, as the recognizer spells it. */
  localeTag: string;
}

const DEFAULT_REGION_CODES: Record<Language, string> = { en: 'US', es: 'ES', fr: 'FR' };

/** One installed locale for each language that has any, preferring the device's region. */
export function selectSpeechLocales(installedLocaleTags: string[], regionCode: string): SpeechLocale[] {
  return LANGUAGES.flatMap((language) => {
    const localeTags = installedLocaleTags.filter((tag) => tag.split('-')[0] === language);
    const preferredTags = [`${language}-${regionCode}`, `${language}-${DEFAULT_REGION_CODES[language]}`];
    const localeTag = preferredTags.find((tag) => localeTags.includes(tag)) ?? localeTags[0];
    return localeTag ? [{ language, localeTag }] : [];
  });
}
