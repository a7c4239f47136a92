import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LessonNote } from '../../database/lessonViews';
import { toggleDraftErrorTag } from '../../database/noteDrafts';
import { useStores } from '../../stores/useStores';
import { Card } from '../../ui/Card';
import { FieldLabel } from '../../ui/FieldLabel';
import { ErrorTagPicker } from '../errorTags/ErrorTagPicker';
import { NOTE_FIELD_ICONS } from '../note/noteFieldIcons';

const COLLAPSED_TAG_COUNT = 4;

export function TimerTagsCard({ lessonNote }: { lessonNote: LessonNote }): ReactElement {
  const { t } = useTranslation();
  const { database, services, toasts } = useStores();
  const { lesson, errorTags, draftValues, savedValues } = lessonNote;

  // useAsyncAction would ignore a tap on a second tag while the first is being written.
  function toggleTag(errorTagId: string): void {
    const nowMs = services.clock.getNowMs();
    database
      .write((handle) => toggleDraftErrorTag(handle, { lessonId: lesson.id, errorTagId, nowMs }))
      .catch((error) => toasts.showFailure(error, t('common.actionFailed')));
  }

  return (
    <Card>
      <FieldLabel label={t('timer.tagPrompt')} icon={NOTE_FIELD_ICONS.errorsText} />
      <ErrorTagPicker
        errorTags={errorTags}
        selectedIds={(draftValues ?? savedValues).errorTagIds}
        collapsedTagCount={COLLAPSED_TAG_COUNT}
        onToggle={toggleTag}
      />
    </Card>
  );
}
