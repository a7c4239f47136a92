import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LessonSummary } from '../../database/lessonSummaries';
import type { DraftAutosaver } from '../../stores/DraftAutosaver';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useLessonTimeText } from '../briefing/useLessonTimeText';

/** A longer subtitle would wrap, and move the form while the tutor types. */
const MAX_SUBTITLE_LENGTH = 36;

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
  const isCompact = useIsCompactLayout();

  function formatSubtitle(): string {
    if (status === 'none') return timeText;
    const statusText = t(`note.draftStatus.${status}`);
    const fullText = `${timeText} · ${statusText}`;
    return isCompact || fullText.length > MAX_SUBTITLE_LENGTH ? statusText : fullText;
  }

  return (
    <ScreenHeader
      navigationButton="close"
      title={lesson.studentName}
      subtitle={formatSubtitle()}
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
