import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { reaction } from 'mobx';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import type { LessonNote } from '../../database/lessonViews';
import { findNoteState } from '../../database/noteDrafts';
import { areNoteValuesEqual, isWithinNoteFieldLimit, type NoteValues } from '../../domain/noteContent';
import { DraftAutosaver } from '../../stores/DraftAutosaver';
import { useStores } from '../../stores/useStores';

const textSchema = z.string().check(z.refine(isWithinNoteFieldLimit));

const resolver = zodResolver(
  z.object({
    coveredText: textSchema,
    errorsText: textSchema,
    homeworkText: textSchema,
    planText: textSchema,
    otherNotesText: textSchema,
    errorTagIds: z.array(z.string()),
    status: z.enum(['held', 'cancelled', 'noShow']),
    isCharged: z.boolean(),
  }),
);

export interface NoteFormState {
  form: UseFormReturn<NoteValues>;
  autosaver: DraftAutosaver;
}

/** A form that starts from the draft or the saved note, and saves each change as a draft. */
export function useNoteForm({ lesson, savedValues, draftValues }: LessonNote): NoteFormState {
  const stores = useStores();
  const navigation = useNavigation();
  const lessonId = lesson.id;
  const form = useForm<NoteValues>({ defaultValues: draftValues ?? savedValues, resolver });
  const [autosaver] = useState(() => new DraftAutosaver(stores, lessonId, draftValues ? 'saved' : 'none'));

  useEffect(() => {
    /** The timer or a second editor can change the draft while this screen is covered. */
    async function reloadValues(): Promise<void> {
      const state = await stores.database.read((handle) => findNoteState(handle, { lessonId }));
      if (!state || autosaver.hasPendingChanges()) return;
      const values = state.draftValues ?? state.savedValues;
      if (!areNoteValuesEqual(values, form.getValues())) form.reset(values);
    }

    const unsubscribes = [
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => autosaver.scheduleSave({ ...values }),
      }),
      reaction(() => stores.clock.isInForeground, autosaver.flushDraft),
      navigation.addListener('beforeRemove', autosaver.flushDraft),
      navigation.addListener('blur', autosaver.flushDraft),
      navigation.addListener('focus', () => reloadValues().catch(console.warn)),
    ];
    return () => {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      void autosaver.flushDraft();
    };
  }, [autosaver, form, lessonId, navigation, stores]);

  return { form, autosaver };
}
