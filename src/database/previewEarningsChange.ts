import { and, eq, lte, sql } from 'drizzle-orm';
import type { EarningsLesson } from '../domain/calculateEarnings';
import { compareEarnings, type EarningsChange } from '../domain/compareEarnings';
import type { DatabaseHandle, DatabaseOperation } from './Database';
import { selectEarningsLessons } from './earnings';
import { lessons } from './schema/lessons';

interface PreviewParameters {
  studentId: string;
  nowMs: number;
  mutation: DatabaseOperation<unknown>;
}

/** Runs `mutation` and rolls it back, to report its exact effect on the student's past lessons. */
export async function previewEarningsChange(
  handle: DatabaseHandle,
  { studentId, nowMs, mutation }: PreviewParameters,
): Promise<EarningsChange> {
  async function listPastLessons(): Promise<EarningsLesson[]> {
    const condition = and(eq(lessons.studentId, studentId), lte(lessons.startTimeMs, nowMs));
    const startedLessons = await selectEarningsLessons(handle, { condition, nowMs });
    return startedLessons.filter((lesson) => lesson.category !== 'upcoming');
  }

  const previousLessons = await listPastLessons();
  await handle.run(sql`savepoint earnings_preview`);
  await mutation(handle);
  const nextLessons = await listPastLessons();
  // A failure above rolls back the caller's transaction, so call this inside Database.writeWithoutRevision.
  await handle.run(sql`rollback to earnings_preview`);
  return compareEarnings(previousLessons, nextLessons);
}
