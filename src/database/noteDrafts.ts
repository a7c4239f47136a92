import { eq } from 'drizzle-orm';
import { toggleErrorTagId } from '../domain/errorTagRules';
import {
  areNoteValuesEqual,
  createEmptyNoteContent,
  type NoteDraft,
  type NoteValues,
} from '../domain/noteContent';
import type { DatabaseHandle } from './Database';
import { findNote } from './notes';
import { lessons } from './schema/lessons';
import { noteDrafts } from './schema/notes';

export interface NoteState {
  hasSavedNote: boolean;
  /** The saved note, or an empty one, with the lesson's status. A scheduled lesson defaults to held and charged. */
  savedValues: NoteValues;
  draftValues: NoteValues | null;
  lessonState: NoteDraft['lessonState'];
}

/** Returns null when the lesson does not exist. */
export async function findNoteState(
  handle: DatabaseHandle,
  { lessonId }: { lessonId: string },
): Promise<NoteState | null> {
  const row = await handle
    .select({ status: lessons.status, isCharged: lessons.isCharged, draft: noteDrafts.content })
    .from(lessons)
    .leftJoin(noteDrafts, eq(noteDrafts.lessonId, lessons.id))
    .where(eq(lessons.id, lessonId))
    .get();
  if (!row) return null;

  const { status, isCharged, draft } = row;
  const note = await findNote(handle, { lessonId });
  const { errorTags, ...content } = note ?? { ...createEmptyNoteContent(), errorTags: [] };
  const confirmation =
    status === 'scheduled' ? { status: 'held' as const, isCharged: true } : { status, isCharged };
  const state = {
    hasSavedNote: note !== null,
    savedValues: { ...content, ...confirmation },
    lessonState: { status, isCharged },
  };
  if (!draft) return { ...state, draftValues: null };

  // A status that was set elsewhere after the draft was written is the newer choice.
  const { lessonState, ...draftValues } = draft;
  const isLessonUnchanged = lessonState.status === status && lessonState.isCharged === isCharged;
  return { ...state, draftValues: isLessonUnchanged ? draftValues : { ...draftValues, ...confirmation } };
}

export async function deleteNoteDraft(
  handle: DatabaseHandle,
  { lessonId }: { lessonId: string },
): Promise<void> {
  await handle.delete(noteDrafts).where(eq(noteDrafts.lessonId, lessonId));
}

/** Stores `values`, or deletes the draft when they equal the saved values. Resolves to whether a draft exists. */
export async function saveNoteDraft(
  handle: DatabaseHandle,
  { lessonId, values, nowMs }: { lessonId: string; values: NoteValues; nowMs: number },
): Promise<boolean> {
  const state = await findNoteState(handle, { lessonId });
  if (!state || areNoteValuesEqual(values, state.savedValues)) {
    await deleteNoteDraft(handle, { lessonId });
    return false;
  }

  const columns = { content: { ...values, lessonState: state.lessonState }, updatedAtMs: nowMs };
  await handle
    .insert(noteDrafts)
    .values({ lessonId, ...columns })
    .onConflictDoUpdate({ target: noteDrafts.lessonId, set: columns });
  return true;
}

export async function toggleDraftErrorTag(
  handle: DatabaseHandle,
  { lessonId, errorTagId, nowMs }: { lessonId: string; errorTagId: string; nowMs: number },
): Promise<void> {
  const state = await findNoteState(handle, { lessonId });
  if (!state) return;
  const values = state.draftValues ?? state.savedValues;
  const errorTagIds = toggleErrorTagId(values.errorTagIds, errorTagId);
  await saveNoteDraft(handle, { lessonId, values: { ...values, errorTagIds }, nowMs });
}
