import Mic from 'lucide-react-native/icons/mic';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { StoredErrorTag } from '../../../database/errorTags';
import type { NoteContent } from '../../../domain/noteContent';
import { selectSpeechLocales, type SpeechLocale } from '../../../domain/speechLocale';
import { useAsyncAction } from '../../../stores/useAsyncAction';
import { useStores } from '../../../stores/useStores';
import { Button } from '../../../ui/Button';
import { DictationSheet } from './DictationSheet';

/** Checks again on each foreground, since the tutor may have downloaded a language. */
function useSpeechLocales(): SpeechLocale[] {
  const { services, clock, settings } = useStores();
  const { isInForeground } = clock;
  const [localeTags, setLocaleTags] = useState<string[]>([]);

  useEffect(() => {
    if (isInForeground) services.speechRecognizer.listInstalledLocales().then(setLocaleTags, console.warn);
  }, [isInForeground, services]);

  return selectSpeechLocales(localeTags, settings.localeSettings.regionCode);
}

interface DictateButtonProps {
  errorTags: StoredErrorTag[];
  onInsert: (content: NoteContent) => void;
}

/** Renders nothing when no language can be recognized on the device. */
export const DictateButton = observer(function DictateButton(props: DictateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useStores();
  const locales = useSpeechLocales();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openAction = useAsyncAction(async () => {
    Keyboard.dismiss();
    await permissions.requestPermission('microphone');
    setIsSheetOpen(true);
  });

  return (
    <>
      {locales.length > 0 && (
        <Button label={t('dictation.dictate')} icon={Mic} shouldFill onPress={openAction.run} />
      )}
      {isSheetOpen && <DictationSheet {...props} locales={locales} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});
