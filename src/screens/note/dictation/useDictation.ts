import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredErrorTag } from '../../../database/errorTags';
import { DICTATION_CUES } from '../../../domain/dictationCues';
import type { Language } from '../../../domain/language';
import { NOTE_TEXT_FIELDS, type NoteContent } from '../../../domain/noteContent';
import { sortDictation } from '../../../domain/sortDictation';
import type { SpeechLocale } from '../../../domain/speechLocale';
import { capitalizeText } from '../../../i18n/Formatters';
import { getErrorTagLabel } from '../../../i18n/getErrorTagLabel';
import { getTranslator } from '../../../i18n/translator';
import { DictationSession } from '../../../stores/DictationSession';
import { useStores } from '../../../stores/useStores';

export interface Dictation {
  session: DictationSession;
  language: Language;
  startListening: () => Promise<void>;
  sortTranscript: () => NoteContent;
}

interface DictationOptions {
  locales: SpeechLocale[];
  errorTags: StoredErrorTag[];
  isEnabled: boolean;
}

/** Listens in the chosen language while `isEnabled` and in the foreground. The caller must be an observer. */
export function useDictation({ locales, errorTags, isEnabled }: DictationOptions): Dictation {
  const { t } = useTranslation();
  const { services, settings, clock } = useStores();
  const [session] = useState(() => new DictationSession(services));
  const preferredLanguage = settings.values.dictationLanguage ?? settings.language;
  const locale = locales.find(({ language }) => language === preferredLanguage) ?? locales[0];
  const { language = preferredLanguage, localeTag } = locale ?? {};
  const { isInForeground } = clock;

  // A built-in tag is recognized by its label in the spoken language and in the interface language.
  const spokenTags = [...new Set([getTranslator(language), t])].flatMap((translate) =>
    errorTags
      .filter(({ isArchived }) => !isArchived)
      .map((errorTag) => ({ id: errorTag.id, label: getErrorTagLabel(translate, errorTag) })),
  );

  // A string compares by value, so a refreshed tag query does not restart the recognition.
  const labelLines = spokenTags.map(({ label }) => label).join('\n');
  const startListening = useCallback(async () => {
    if (!localeTag) return;
    const phrases = [...(labelLines.match(/.+/g) ?? []), ...Object.values(DICTATION_CUES).flat()];
    await session.startListening({ localeTag, contextualStrings: [...new Set(phrases)] });
  }, [labelLines, localeTag, session]);

  function sortTranscript(): NoteContent {
    const content = sortDictation(session.text, spokenTags);
    for (const field of NOTE_TEXT_FIELDS) content[field] = capitalizeText(content[field]);
    return content;
  }

  useEffect(() => {
    if (isEnabled) void startListening();
    return () => void session.stopListening();
  }, [isEnabled, session, startListening]);

  useEffect(() => {
    if (!isInForeground) void session.stopListening();
  }, [isInForeground, session]);

  return { session, language, startListening, sortTranscript };
}
