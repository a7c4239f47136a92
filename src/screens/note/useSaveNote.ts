import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listLessonsNeedingNote, type LessonSummary } from '../../database/lessonSummaries';
import { saveNote } from '../../database/saveNote';
import { MAX_NOTE_FIELD_LENGTH, type NoteValues } from '../../domain/noteContent';
import { navigationRef } from '../../navigation/navigationRef';
import { useAsyncAction, type AsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { useDiscardConfirmation } from '../../ui/form/useDiscardConfirmation';
import type { NoteFormState } from './useNoteForm';

type NextStep = 'close' | 'followUp';

/** Saves the note and then takes `nextStep`. The caller must be an observer. */
export function useSaveNote(lessonId: string, { form, autosaver }: NoteFormState): AsyncAction<[NextStep]> {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { database, services, toasts } = useStores();
  const { allowLeaving } = useDiscardConfirmation(autosaver.hasFailed);

  function writeNote(values: NoteValues): Promise<LessonSummary[]> {
    const nowMs = services.clock.getNowMs();
    return database.write(async (handle) => {
      await saveNote(handle, { lessonId, values, nowMs });
      return listLessonsNeedingNote(handle, { nowMs, limit: 1 });
    });
  }

  async function submitNote(values: NoteValues, nextStep: NextStep): Promise<void> {
    const [nextLesson] = await writeNote(values);
    autosaver.setStatus('none');
    if (nextStep === 'followUp') {
      toasts.showSuccess(t('note.saved'));
      navigation.navigate('MessagePreview', { kind: 'followUp', lessonId });
      return;
    }
    toasts.showSuccess(
      t('note.saved'),
      nextLesson && {
        label: t('note.nextNote'),
        onPress: () => navigationRef.navigate('NoteEditor', { lessonId: nextLesson.id }),
      },
    );
    allowLeaving();
    navigation.goBack();
  }

  function showLimitError(): void {
    const message = t('note.noteTooLong', { limit: formatNumber(MAX_NOTE_FIELD_LENGTH) });
    toasts.showToast({ kind: 'error', message });
  }

  return useAsyncAction(
    (nextStep) => form.handleSubmit((values) => submitNote(values, nextStep), showLimitError)(),
    t('common.saveFailed'),
  );
}
