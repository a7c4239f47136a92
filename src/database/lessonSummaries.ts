import { and, asc, between, count, desc, eq, gt, gte, inArray, sql, type SQL } from 'drizzle-orm';
import type { LessonStatus } from '../domain/lessonStatus';
import { DAY_MS, type DateRange, type LocalDate } from '../domain/localDate';
import type { TeachingPlatform } from '../domain/platform';
import type { DatabaseHandle } from './Database';
import { matchEffectivePrice } from './effectivePrice';
import { lessons } from './schema/lessons';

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

type SummaryRow = [
  string,
  string,
  string,
  TeachingPlatform | null,
  number,
  number,
  LocalDate,
  LessonStatus,
  number,
  number,
  LessonSummary['source'],
];

function toLessonSummary(row: SummaryRow): LessonSummary {
  const [
    id,
    studentId,
    studentName,
    platform,
    startTimeMs,
    endTimeMs,
    localDate,
    status,
    isCharged,
    isNoteResolved,
    source,
  ] = row;
  return {
    id,
    studentId,
    studentName,
    platform,
    startTimeMs,
    endTimeMs,
    localDate,
    status,
    isCharged: isCharged === 1,
    isNoteResolved: isNoteResolved === 1,
    source,
  };
}

/** Written in SQL, because Today runs it three times and the query builder costs more than the query. */
export async function selectLessonSummaries(
  handle: DatabaseHandle,
  { condition = sql`true`, order = asc(lessons.startTimeMs), limit = -1 }: SummaryFilter,
): Promise<LessonSummary[]> {
  const rows = await handle.values<SummaryRow>(sql`
    select lessons.id, lessons.student_id, students.name, price_records.platform, lessons.start_time_ms,
      lessons.end_time_ms, lessons.local_date, lessons.status, lessons.is_charged, lessons.is_note_resolved,
      lessons.source
    from lessons
    join students on students.id = lessons.student_id
    left join price_records on ${matchEffectivePrice(lessons.studentId, lessons.localDate)}
    where ${condition} order by ${order} limit ${limit}`);
  return rows.map(toLessonSummary);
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

export async function listNoteBacklogIds(
  handle: DatabaseHandle,
  { nowMs }: { nowMs: number },
): Promise<string[]> {
  const rows = await handle.select({ id: lessons.id }).from(lessons).where(matchLessonsNeedingNote(nowMs));
  return rows.map(({ id }) => id);
}
