import { and, asc, eq, gt, gte, inArray, lte, type SQL } from 'drizzle-orm';
import { addLocalDays, toLocalDate, type DateRange, type LocalDate } from '../domain/localDate';
import type { DatabaseHandle } from './Database';
import { lessons } from './schema/lessons';
import { students } from './schema/students';

export interface WidgetLessonRow {
  id: string;
  studentName: string;
  startTimeMs: number;
  endTimeMs: number;
  localDate: LocalDate;
  isScheduled: boolean;
}

function selectLessons(
  handle: DatabaseHandle,
  condition: SQL | undefined,
  limit: number,
): Promise<WidgetLessonRow[]> {
  return handle
    .select({
      id: lessons.id,
      studentName: students.name,
      startTimeMs: lessons.startTimeMs,
      endTimeMs: lessons.endTimeMs,
      localDate: lessons.localDate,
      isScheduled: eq(lessons.status, 'scheduled').mapWith(Boolean),
    })
    .from(lessons)
    .innerJoin(students, eq(students.id, lessons.studentId))
    .where(and(condition, inArray(lessons.status, ['scheduled', 'held', 'noShow'])))
    .orderBy(asc(lessons.localDate), asc(lessons.startTimeMs))
    .limit(limit);
}

/**
 * The lessons that are not cancelled, in start order: those of the range, those of the day before, which can
 * run past midnight, and the first one after the range.
 */
export async function listWidgetLessons(
  handle: DatabaseHandle,
  { startDate, endDate }: DateRange,
): Promise<WidgetLessonRow[]> {
  const isInRange = and(gte(lessons.localDate, addLocalDays(startDate, -1)), lte(lessons.localDate, endDate));
  const isAfterRange = gte(lessons.localDate, addLocalDays(endDate, 1));
  return [...(await selectLessons(handle, isInRange, -1)), ...(await selectLessons(handle, isAfterRange, 1))];
}

/** The earliest of the scheduled lessons that have started and not ended. */
export async function findLessonInProgress(
  handle: DatabaseHandle,
  { nowMs }: { nowMs: number },
): Promise<WidgetLessonRow | null> {
  const todayDate = toLocalDate(nowMs);
  const isInProgress = and(
    inArray(lessons.localDate, [addLocalDays(todayDate, -1), todayDate]),
    lte(lessons.startTimeMs, nowMs),
    gt(lessons.endTimeMs, nowMs),
    eq(lessons.status, 'scheduled'),
  );
  const [lesson] = await selectLessons(handle, isInProgress, 1);
  return lesson ?? null;
}
