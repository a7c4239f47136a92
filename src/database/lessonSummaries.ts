import { asc, between, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { LessonStatus } from '../domain/lessonStatus';
import type { DateRange, LocalDate } from '../domain/localDate';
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

export async function countLessonsNeedingNote(
  handle: DatabaseHandle,
  { nowMs }: { nowMs: number },
): Promise<number> {
  const row = await handle
    .select({ lessonCount: count() })
    .from(lessons)
    .where(matchLessonsNeedingNote(nowMs))
    .get();
  return row?.lessonCount ?? 0;
}
