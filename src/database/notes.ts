import { eq } from 'drizzle-orm';
import type { ErrorTag } from '../domain/errorTag';
import type { NoteContent } from '../domain/noteContent';
import type { DatabaseHandle } from './Database';
import { listLessonErrorTags } from './errorTags';
import { notes } from './schema/notes';

export type SavedNote = NoteContent & { errorTags: ErrorTag[] };

/** Returns the saved note, which excludes any draft, or null. */
export async function findNote(
  handle: DatabaseHandle,
  { lessonId }: { lessonId: string },
): Promise<SavedNote | null> {
  const texts = await handle
    .select({
      coveredText: notes.coveredText,
      errorsText: notes.errorsText,
      homeworkText: notes.homeworkText,
      planText: notes.planText,
      otherNotesText: notes.otherNotesText,
    })
    .from(notes)
    .where(eq(notes.lessonId, lessonId))
    .get();
  if (!texts) return null;

  const errorTags = (await listLessonErrorTags(handle, { lessonIds: [lessonId] })).get(lessonId) ?? [];
  return { ...texts, errorTags, errorTagIds: errorTags.map(({ id }) => id) };
}
