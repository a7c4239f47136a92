import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ConfirmedLessonStatus } from '../domain/lessonStatus';
import type { DatabaseHandle } from './Database';
import { assignPackageCredits, releasePackageCredits } from './packageCredits';
import { lessons } from './schema/lessons';

export { refreshRenewalReminder } from './packageBalances';

interface Confirmation {
  status: ConfirmedLessonStatus;
  isCharged: boolean;
  nowMs: number;
}

/** Sets the status and charge, and uses or returns package credit. A lesson that stays charged keeps its payer. */
export async function confirmLessons(
  handle: DatabaseHandle,
  { lessonIds, status, isCharged, nowMs }: Confirmation & { lessonIds: string[] },
): Promise<void> {
  const toggledLessons = await handle
    .select({ id: lessons.id })
    .from(lessons)
    .where(and(inArray(lessons.id, lessonIds), eq(lessons.isCharged, !isCharged)));
  await handle
    .update(lessons)
    .set({ status, isCharged, confirmedAtMs: sql`coalesce(${lessons.confirmedAtMs}, ${nowMs})` })
    .where(inArray(lessons.id, lessonIds));
  if (toggledLessons.length === 0) return;

  const updateCredits = isCharged ? assignPackageCredits : releasePackageCredits;
  await updateCredits(handle, { lessonIds: toggledLessons.map((lesson) => lesson.id), nowMs });
}

export function confirmLesson(
  handle: DatabaseHandle,
  { lessonId, ...confirmation }: Confirmation & { lessonId: string },
): Promise<void> {
  return confirmLessons(handle, { ...confirmation, lessonIds: [lessonId] });
}

/** Makes a confirmed lesson scheduled again. */
export async function unconfirmLesson(
  handle: DatabaseHandle,
  { lessonId, nowMs }: { lessonId: string; nowMs: number },
): Promise<void> {
  await handle
    .update(lessons)
    .set({ status: 'scheduled', isCharged: false, confirmedAtMs: null })
    .where(eq(lessons.id, lessonId));
  await releasePackageCredits(handle, { lessonIds: [lessonId], nowMs });
}

export async function skipLessonNotes(
  handle: DatabaseHandle,
  { lessonIds }: { lessonIds: string[] },
): Promise<void> {
  await handle.update(lessons).set({ isNoteResolved: true }).where(inArray(lessons.id, lessonIds));
}
