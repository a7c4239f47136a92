import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LANGUAGE_NAMES, type Language } from '../../../domain/language';
import type { SpeechLocale } from '../../../domain/speechLocale';
import { getTranslator } from '../../../i18n/translator';
import { useAsyncAction } from '../../../stores/useAsyncAction';
import { useStores } from '../../../stores/useStores';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { Dictation } from './useDictation';

const MAX_LIVE_WORD_COUNT = 45;

/** Keeps the words that are being spoken in view. */
function getLatestWords(text: string): string {
  const words = text.split(' ');
  return words.length > MAX_LIVE_WORD_COUNT ? `…${words.slice(-MAX_LIVE_WORD_COUNT).join(' ')}` : text;
}

interface LiveTranscriptProps {
  dictation: Dictation;
  locales: SpeechLocale[];
}

export const LiveTranscript = observer(function LiveTranscript({
  dictation: { session, language },
  locales,
}: LiveTranscriptProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { isListening, failure, text } = session;
  const languageAction = useAsyncAction((dictationLanguage: Language) =>
    settings.updateSettings({ dictationLanguage }),
  );

  return (
    <>
      {locales.length > 1 && (
        <SegmentedControl
          label={t('dictation.language')}
          options={locales.map((locale) => ({
            value: locale.language,
            label: LANGUAGE_NAMES[locale.language],
          }))}
          value={language}
          onChange={languageAction.run}
        />
      )}
      <Card style={styles.card}>
        <Row gap="md">
          <IconTile icon={isListening ? Mic : MicOff} tone={isListening ? 'accent' : 'neutral'} />
          <Column shouldFill>
            <Text aria-live="polite" variant="bodyStrong" color={isListening ? 'accent' : 'textSecondary'}>
              {isListening ? t('dictation.listening') : t('dictation.paused')}
            </Text>
            {locales.length === 1 && (
              <Text variant="caption" color="textSecondary">
                {LANGUAGE_NAMES[language]}
              </Text>
            )}
          </Column>
        </Row>
        {failure && (
          <Text role="alert" variant="secondary" color="danger">
            {t(`dictation.failures.${failure}`)}
          </Text>
        )}
        {text === '' ? (
          <Column gap="xs">
            <Text variant="label" color="textSecondary">
              {t('dictation.exampleLabel')}
            </Text>
            <Text color="textSecondary">{getTranslator(language)('dictation.example')}</Text>
          </Column>
        ) : (
          <Text variant="smallTitle">{isListening ? getLatestWords(text) : text}</Text>
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({ card: { minHeight: 200 } });
