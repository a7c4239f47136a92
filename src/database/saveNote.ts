import { and, eq, lte } from 'drizzle-orm';
import {
  isWithinNoteFieldLimit,
  MAX_NOTE_FIELD_LENGTH,
  NOTE_TEXT_FIELDS,
  type NoteTextField,
  type NoteValues,
} from '../domain/noteContent';
import { formatCharacterTokens } from '../domain/searchTerms';
import { confirmLesson } from './confirmLessons';
import type { DatabaseHandle } from './Database';
import { insertRows } from './insertRows';
import { deleteNoteDraft } from './noteDrafts';
import { lessons } from './schema/lessons';
import { lessonTimers } from './schema/lessonTimers';
import { homework, noteErrorTags, notes } from './schema/notes';

function getValidatedTexts(values: NoteValues): Record<NoteTextField, string> {
  const entries = NOTE_TEXT_FIELDS.map((field) => {
    if (!isWithinNoteFieldLimit(values[field]))
      throw new RangeError(`${field} length ${values[field].length} exceeds ${MAX_NOTE_FIELD_LENGTH}`);
    return [field, values[field].trim()];
  });
  return Object.fromEntries(entries);
}

/** Creates or updates the note with its tags and homework, confirms the lesson and deletes the draft. */
export async function saveNote(
  handle: DatabaseHandle,
  { lessonId, values, nowMs }: { lessonId: string; values: NoteValues; nowMs: number },
): Promise<void> {
  const texts = getValidatedTexts(values);
  const columns = {
    ...texts,
    characterTokens: formatCharacterTokens(Object.values(texts).join(' ')),
    updatedAtMs: nowMs,
  };
  const lesson = await handle
    .update(lessons)
    .set({ isNoteResolved: true })
    .where(eq(lessons.id, lessonId))
    .returning({ studentId: lessons.studentId })
    .get();
  if (!lesson) throw new Error(`lessonId ${lessonId} does not exist`);

  await handle
    .insert(notes)
    .values({ lessonId, ...columns })
    .onConflictDoUpdate({ target: notes.lessonId, set: columns });

  await handle.delete(noteErrorTags).where(eq(noteErrorTags.lessonId, lessonId));
  const tagRows = [...new Set(values.errorTagIds)].map((errorTagId) => ({ lessonId, errorTagId }));
  await insertRows(handle, noteErrorTags, tagRows);

  if (columns.homeworkText === '') await handle.delete(homework).where(eq(homework.lessonId, lessonId));
  else await handle.insert(homework).values({ lessonId, studentId: lesson.studentId }).onConflictDoNothing();

  await confirmLesson(handle, { lessonId, status: values.status, isCharged: values.isCharged, nowMs });
  await deleteNoteDraft(handle, { lessonId });
  // A note that is saved in the last minutes leaves the countdown running. A note in overtime ends it.
  await handle
    .delete(lessonTimers)
    .where(and(eq(lessonTimers.lessonId, lessonId), lte(lessonTimers.endTimeMs, nowMs)));
}
