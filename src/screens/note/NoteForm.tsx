import Send from 'lucide-react-native/icons/send';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoteEditorData } from '../../database/lessonViews';
import { mergeNoteContent } from '../../domain/noteContent';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { HomeworkChecklist } from '../briefing/HomeworkChecklist';
import { DictateButton } from './dictation/DictateButton';
import { DraftNotice } from './DraftNotice';
import { ChargedSwitchLayout, StatusControl } from './LessonStatusFields';
import { NoteFieldsCard } from './NoteFieldsCard';
import { NoteHeader } from './NoteHeader';
import { useNoteForm } from './useNoteForm';
import { useSaveNote } from './useSaveNote';

/** Subscribes to no form value, so that a keystroke renders its own field only. */
export const NoteForm = observer(function NoteForm({ data }: { data: NoteEditorData }): ReactElement {
  const { t } = useTranslation();
  const { lesson, errorTags, pendingHomework } = data;
  const formState = useNoteForm(data);
  const { form, autosaver } = formState;
  const saveAction = useSaveNote(lesson.id, formState);
  // The notice of a new draft goes last, so that it does not move the field that is being edited.
  const [hasInitialDraft] = useState(data.hasSavedNote && data.draftValues !== null);
  const draftNotice = data.hasSavedNote && (
    <DraftNotice formState={formState} savedValues={data.savedValues} />
  );

  return (
    <Screen
      footer={
        <>
          <DictateButton
            errorTags={errorTags}
            onInsert={(content) => form.reset(mergeNoteContent(form.getValues(), content))}
          />
          <Button
            label={t('note.followUp')}
            icon={Send}
            variant="secondary"
            shouldFill
            onPress={() => saveAction.run('followUp')}
          />
        </>
      }
    >
      <NoteHeader lesson={lesson} autosaver={autosaver} onSave={() => saveAction.run('close')} />
      <ScreenScrollView keyboardDismissMode="interactive">
        {hasInitialDraft && draftNotice}
        <StatusControl form={form} />
        <ChargedSwitchLayout control={form.control} lessonId={lesson.id}>
          <NoteFieldsCard control={form.control} data={data} />
        </ChargedSwitchLayout>
        {pendingHomework.length > 0 && (
          <Card>
            <HomeworkChecklist label={t('note.earlierHomework')} items={pendingHomework} />
          </Card>
        )}
        {!hasInitialDraft && draftNotice}
      </ScreenScrollView>
    </Screen>
  );
});
