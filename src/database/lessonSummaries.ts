import { and, asc, between, count, desc, eq, gt, gte, inArray, sql, type SQL } from 'drizzle-orm';
import type { LessonStatus } from '../domain/lessonStatus';
import { DAY_MS, type DateRange, type LocalDate } from '../domain/localDate';
import type { TeachingPlatform } from '../domain/platform';
import type { DatabaseHandle } from './Database';
import { matchEffectivePrice } from './effectivePrice';
import { lessons } from './schema/lessons';
import { priceRecords } from './schema/money';
import { students } from './schema/students';

/** What a row or header shows of a lesson. */
export interface LessonSummary {
  id: string;
  studentId: string;
  studentName: string;
  platform: TeachingPlatform | null;
  startTimeMs: number;
  endTimeMs: number;
  localDate: LocalDate;
  status: LessonStatus;
  isCharged: boolean;
  isNoteResolved: boolean;
  source: 'calendar' | 'app';
}

interface SummaryFilter {
  condition: SQL | undefined;
  order?: SQL;
  limit?: number;
}

export function selectLessonSummaries(
  handle: DatabaseHandle,
  { condition, order = asc(lessons.startTimeMs), limit = -1 }: SummaryFilter,
): Promise<LessonSummary[]> {
  return handle
    .select({
      id: lessons.id,
      studentId: lessons.studentId,
      studentName: students.name,
      platform: priceRecords.platform,
      startTimeMs: lessons.startTimeMs,
      endTimeMs: lessons.endTimeMs,
      localDate: lessons.localDate,
      status: lessons.status,
      isCharged: lessons.isCharged,
      isNoteResolved: lessons.isNoteResolved,
      source: lessons.source,
    })
    .from(lessons)
    .innerJoin(students, eq(students.id, lessons.studentId))
    .leftJoin(priceRecords, matchEffectivePrice(lessons.studentId, lessons.localDate))
    .where(condition)
    .orderBy(order)
    .limit(limit);
}

export async function findLessonSummary(
  handle: DatabaseHandle,
  { lessonId }: { lessonId: string },
): Promise<LessonSummary | null> {
  const [lesson] = await selectLessonSummaries(handle, { condition: eq(lessons.id, lessonId) });
  return lesson ?? null;
}

export function listLessonsInRange(handle: DatabaseHandle, range: DateRange): Promise<LessonSummary[]> {
  return selectLessonSummaries(handle, {
    condition: between(lessons.localDate, range.startDate, range.endDate),
  });
}

const IS_TAKING_PLACE = inArray(lessons.status, ['scheduled', 'held']);

/** The date of each lesson in `range`, other than cancellations and no-shows. */
export async function listLessonDates(handle: DatabaseHandle, range: DateRange): Promise<LocalDate[]> {
  const rows = await handle
    .select({ localDate: lessons.localDate })
    .from(lessons)
    .where(and(between(lessons.localDate, range.startDate, range.endDate), IS_TAKING_PLACE));
  return rows.map(({ localDate }) => localDate);
}

/** The first lesson that starts at or after `fromTimeMs`, other than a cancellation or a no-show. */
export async function findNextLesson(
  handle: DatabaseHandle,
  { fromTimeMs }: { fromTimeMs: number },
): Promise<LessonSummary | null> {
  const condition = and(gte(lessons.startTimeMs, fromTimeMs), IS_TAKING_PLACE);
  const [lesson] = await selectLessonSummaries(handle, { condition, limit: 1 });
  return lesson ?? null;
}

/** The lower bound on the start time lets SQLite use an index. */
export function matchLessonsInProgress(nowMs: number): SQL | undefined {
  return and(
    between(lessons.startTimeMs, nowMs - DAY_MS, nowMs),
    gt(lessons.endTimeMs, nowMs),
    IS_TAKING_PLACE,
  );
}

export async function findCurrentLesson(
  handle: DatabaseHandle,
  { nowMs }: { nowMs: number },
): Promise<LessonSummary | null> {
  const [lesson] = await selectLessonSummaries(handle, {
    condition: matchLessonsInProgress(nowMs),
    limit: 1,
  });
  return lesson ?? null;
}

// The literals must equal those of the lessons_needing_note index. SQLite ignores a partial index for bound values.
function matchLessonsNeedingNote(nowMs: number): SQL {
  return sql`${lessons.isNoteResolved} = 0 and ${lessons.status} in ('scheduled', 'held') and ${lessons.endTimeMs} <= ${nowMs}`;
}

/** Most recent first. */
export function listLessonsNeedingNote(
  handle: DatabaseHandle,
  { nowMs, limit }: { nowMs: number; limit: number },
): Promise<LessonSummary[]> {
  return selectLessonSummaries(handle, {
    condition: matchLessonsNeedingNote(nowMs),
    order: desc(lessons.endTimeMs),
    limit,
  });
}

export interface NoteBacklogCounts {
  lessonCount: number;
  /** Those of the lessons that are still scheduled. */
  unconfirmedCount: number;
}

export async function getNoteBacklogCounts(
  handle: DatabaseHandle,
  { nowMs }: { nowMs: number },
): Promise<NoteBacklogCounts> {
  const row = await handle
    .select({ lessonCount: count(), unconfirmedCount: sql<number>`total(${lessons.status} = 'scheduled')` })
    .from(lessons)
    .where(matchLessonsNeedingNote(nowMs))
    .get();
  return row ?? { lessonCount: 0, unconfirmedCount: 0 };
}

export async function countLessonsNeedingNote(
  handle: DatabaseHandle,
  parameters: { nowMs: number },
): Promise<number> {
  return (await getNoteBacklogCounts(handle, parameters)).lessonCount;
}

/** The lessons that need a note and are still scheduled. */
export async function listUnconfirmedBacklogIds(
  handle: DatabaseHandle,
  { nowMs }: { nowMs: number },
): Promise<string[]> {
  const rows = await handle
    .select({ id: lessons.id })
    .from(lessons)
    .where(and(matchLessonsNeedingNote(nowMs), eq(lessons.status, 'scheduled')));
  return rows.map(({ id }) => id);
}
