import Check from 'lucide-react-native/icons/check';
import FilePen from 'lucide-react-native/icons/file-pen';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { LessonSummary } from '../../database/lessonSummaries';
import type { NoteValues } from '../../domain/noteContent';
import type { DraftAutosaver } from '../../stores/DraftAutosaver';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useLessonTimeText } from '../briefing/useLessonTimeText';
import type { NoteFormState } from './useNoteForm';

/** Below this width, a text button leaves no room for the student's name. */
const MIN_LABELLED_SAVE_WIDTH = 340;

interface NoteHeaderProps {
  lesson: LessonSummary;
  autosaver: DraftAutosaver;
  onSave: () => unknown;
}

export const NoteHeader = observer(function NoteHeader({
  lesson,
  autosaver,
  onSave,
}: NoteHeaderProps): ReactElement {
  const { t } = useTranslation();
  const timeText = useLessonTimeText(lesson);
  const { status } = autosaver;
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_LABELLED_SAVE_WIDTH;
  return (
    <ScreenHeader
      navigationButton="close"
      title={lesson.studentName}
      subtitle={status === 'none' ? timeText : `${timeText} · ${t(`note.draftStatus.${status}`)}`}
      actions={
        isCompact ? (
          <IconButton icon={Check} label={t('common.save')} variant="primary" onPress={onSave} />
        ) : (
          <Button label={t('common.save')} size="medium" onPress={onSave} />
        )
      }
    />
  );
});

interface DraftNoticeProps {
  formState: NoteFormState;
  savedValues: NoteValues;
}

/** Offers to discard a draft that differs from the saved note. */
export const DraftNotice = observer(function DraftNotice({
  formState: { form, autosaver },
  savedValues,
}: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { toasts } = useStores();
  if (autosaver.status === 'none') return null;

  function replaceValues(values: NoteValues): Promise<void> {
    form.reset(values);
    return autosaver.flushDraft();
  }

  async function discardDraft(): Promise<void> {
    const draftValues = { ...form.getValues() };
    await replaceValues(savedValues);
    if (!autosaver.hasFailed) toasts.showUndo(t('note.changesDiscarded'), () => replaceValues(draftValues));
  }

  return (
    <Banner
      icon={FilePen}
      title={t('note.unsavedTitle')}
      message={t('note.unsavedChanges')}
      action={{ label: t('note.discardChanges'), onPress: discardDraft }}
    />
  );
});
