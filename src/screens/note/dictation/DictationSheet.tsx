import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredErrorTag } from '../../../database/errorTags';
import type { NoteContent } from '../../../domain/noteContent';
import type { SpeechLocale } from '../../../domain/speechLocale';
import { useAsyncAction } from '../../../stores/useAsyncAction';
import { useStores } from '../../../stores/useStores';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Sheet, type CloseSheet } from '../../../ui/Sheet';
import { DictationReview } from './DictationReview';
import { LiveTranscript } from './LiveTranscript';
import { useDictation } from './useDictation';

interface DictationSheetProps {
  locales: SpeechLocale[];
  errorTags: StoredErrorTag[];
  onInsert: (content: NoteContent) => void;
  onClose: () => void;
}

/** Shows the live transcript, and then the sorted fields for review. */
export const DictationSheet = observer(function DictationSheet(props: DictationSheetProps): ReactElement {
  const { locales, errorTags, onInsert, onClose } = props;
  const { t } = useTranslation();
  const { permissions, toasts } = useStores();
  const [reviewedContent, setReviewedContent] = useState<NoteContent | null>(null);
  const isInsertedRef = useRef(false);
  const permissionStatus = permissions.statuses.microphone;
  const isGranted = permissionStatus === 'granted';
  const dictation = useDictation({ locales, errorTags, isEnabled: isGranted && !reviewedContent });
  const { session } = dictation;
  // Sheet calls the render functions outside this observer, so the observables are read here.
  const { isListening, text } = session;

  const permissionAction = useAsyncAction(() => permissions.requestOrOpenSettings('microphone'));
  const reviewAction = useAsyncAction(async () => {
    await session.stopListening();
    setReviewedContent(dictation.sortTranscript());
  });

  function insertContent(content: NoteContent): void {
    if (isInsertedRef.current) return;
    isInsertedRef.current = true;
    onInsert(content);
  }

  function handleClose(): void {
    onClose();
    if (isInsertedRef.current || session.text === '') return;
    // A stray tap on the backdrop must not lose what was said.
    const content = reviewedContent ?? dictation.sortTranscript();
    toasts.showSuccess(t('dictation.dismissed'), {
      label: t('dictation.insert'),
      onPress: () => insertContent(content),
    });
  }

  function renderFooter(closeSheet: CloseSheet): ReactElement {
    if (reviewedContent) {
      const insertAndClose = (): void => {
        insertContent(reviewedContent);
        closeSheet();
      };
      return <Button label={t('dictation.insert')} shouldFill onPress={insertAndClose} />;
    }
    if (!isGranted) {
      const label =
        permissionStatus === 'blocked' ? t('common.openSettings') : t('dictation.allowMicrophone');
      return <Button label={label} shouldFill onPress={permissionAction.run} />;
    }
    return (
      <>
        <Button
          label={isListening ? t('dictation.pause') : t('dictation.keepTalking')}
          icon={isListening ? MicOff : Mic}
          variant="secondary"
          shouldFill
          onPress={isListening ? session.stopListening : dictation.startListening}
        />
        <Button
          label={t('common.done')}
          isDisabled={text === ''}
          isBusy={reviewAction.isRunning}
          shouldFill
          onPress={reviewAction.run}
        />
      </>
    );
  }

  function renderContent(): ReactElement {
    if (reviewedContent)
      return (
        <DictationReview content={reviewedContent} errorTags={errorTags} onChange={setReviewedContent} />
      );
    if (isGranted) return <LiveTranscript dictation={dictation} locales={locales} />;
    return <Banner icon={MicOff} title={t('dictation.deniedTitle')} message={t('dictation.deniedMessage')} />;
  }

  return (
    <Sheet
      title={reviewedContent ? t('dictation.reviewTitle') : t('dictation.title')}
      subtitle={reviewedContent ? t('dictation.reviewSubtitle') : t('dictation.privacy')}
      onClose={handleClose}
      renderFooter={renderFooter}
    >
      {renderContent}
    </Sheet>
  );
});
