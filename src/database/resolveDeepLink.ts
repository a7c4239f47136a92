import type { DeepLink } from '../domain/deepLinks';
import type { DatabaseHandle } from './Database';
import {
  findCurrentLesson,
  findLessonSummary,
  findNextLesson,
  listLessonsNeedingNote,
} from './lessonSummaries';
import { findStudent } from './students';

/** Replaces a shortcut with the link of its lesson. Returns null when the lesson or student does not exist. */
export async function resolveDeepLink(
  handle: DatabaseHandle,
  { link, nowMs }: { link: DeepLink; nowMs: number },
): Promise<DeepLink | null> {
  if ('lessonId' in link) return (await findLessonSummary(handle, link)) ? link : null;
  if ('studentId' in link) return (await findStudent(handle, link)) ? link : null;

  if (link.target === 'next-lesson') {
    const lesson =
      (await findNextLesson(handle, { fromTimeMs: nowMs })) ?? (await findCurrentLesson(handle, { nowMs }));
    return lesson && { target: 'briefing', lessonId: lesson.id };
  }
  if (link.target === 'new-note') {
    const lesson =
      (await findCurrentLesson(handle, { nowMs })) ??
      (await listLessonsNeedingNote(handle, { nowMs, limit: 1 }))[0];
    return lesson ? { target: 'note', lessonId: lesson.id } : null;
  }
  return link;
}
