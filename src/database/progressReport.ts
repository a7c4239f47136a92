import { sql } from 'drizzle-orm';
import { calculateErrorTrends, type ErrorTrends } from '../domain/errorTrends';
import type { HomeworkState } from '../domain/homeworkState';
import type { Language } from '../domain/language';
import { addLocalDays, MINUTE_MS, toTimeMs, type DateRange, type LocalDate } from '../domain/localDate';
import type { DatabaseHandle } from './Database';
import { listLessonErrorTags } from './errorTags';
import { selectHomeworkState } from './homework';
import { findStudent } from './students';

/** Holds only what a student may read. */
export interface ProgressReport extends ErrorTrends {
  student: { name: string; language: Language };
  range: DateRange;
  /** Of the student's whole history. null before the first held lesson. */
  firstLessonDate: LocalDate | null;
  lessonCount: number;
  totalMinutes: number;
  /** Excludes homework that is still open, because it is not due yet. */
  dueHomeworkCount: number;
  doneHomeworkCount: number;
  /** Most recent first. */
  topics: { lessonId: string; date: LocalDate; text: string }[];
  /** The plan of the last note in the range, or an empty string. */
  planText: string;
}

interface ReportParameters extends DateRange {
  studentId: string;
  nowMs: number;
}

interface ReportLesson {
  lessonId: string;
  date: LocalDate;
  durationMs: number;
  /** null when the lesson has no note. */
  coveredText: string | null;
  planText: string | null;
  homeworkState: HomeworkState | null;
}

async function listHeldLessons(
  handle: DatabaseHandle,
  { studentId, startDate, endDate, nowMs }: ReportParameters,
): Promise<ReportLesson[]> {
  // The time bounds only narrow the index scan. They are wider than the dates, which were fixed in any time zone.
  const rows = await handle.values<
    [string, LocalDate, number, string | null, string | null, HomeworkState | null]
  >(sql`
    select lessons.id, lessons.local_date, lessons.end_time_ms - lessons.start_time_ms,
      notes.covered_text, notes.plan_text,
      case when homework.lesson_id is not null then ${selectHomeworkState(nowMs)} end
    from lessons
    left join notes on notes.lesson_id = lessons.id
    left join homework on homework.lesson_id = lessons.id
    where lessons.student_id = ${studentId} and lessons.status = 'held'
      and lessons.start_time_ms between ${toTimeMs(addLocalDays(startDate, -2))}
        and ${Math.min(nowMs, toTimeMs(addLocalDays(endDate, 3)))}
      and lessons.local_date between ${startDate} and ${endDate}
    order by lessons.start_time_ms`);
  return rows.map(([lessonId, date, durationMs, coveredText, planText, homeworkState]) => ({
    lessonId,
    date,
    durationMs,
    coveredText,
    planText,
    homeworkState,
  }));
}

async function findFirstLessonDate(
  handle: DatabaseHandle,
  { studentId, nowMs }: ReportParameters,
): Promise<LocalDate | null> {
  const rows = await handle.values<[LocalDate]>(sql`
    select local_date from lessons
    where student_id = ${studentId} and status = 'held' and start_time_ms <= ${nowMs}
    order by start_time_ms limit 1`);
  return rows[0]?.[0] ?? null;
}

/** Covers the held lessons in the range. Returns null when the student no longer exists. */
export async function findProgressReport(
  handle: DatabaseHandle,
  parameters: ReportParameters,
): Promise<ProgressReport | null> {
  const { studentId, startDate, endDate } = parameters;
  const student = await findStudent(handle, { studentId });
  if (!student) return null;
  const lessons = await listHeldLessons(handle, parameters);
  const notedLessons = lessons.filter(({ coveredText }) => coveredText !== null);
  const tagsByLessonId = await listLessonErrorTags(handle, {
    lessonIds: notedLessons.map(({ lessonId }) => lessonId),
  });
  const dueHomework = lessons.filter(
    ({ homeworkState }) => homeworkState !== null && homeworkState !== 'open',
  );

  return {
    student: { name: student.name, language: student.language },
    range: { startDate, endDate },
    firstLessonDate: await findFirstLessonDate(handle, parameters),
    lessonCount: lessons.length,
    totalMinutes: Math.round(lessons.reduce((sum, { durationMs }) => sum + durationMs, 0) / MINUTE_MS),
    dueHomeworkCount: dueHomework.length,
    doneHomeworkCount: dueHomework.filter(({ homeworkState }) => homeworkState === 'done').length,
    ...calculateErrorTrends(notedLessons.map(({ lessonId }) => tagsByLessonId.get(lessonId) ?? [])),
    topics: notedLessons
      .map(({ lessonId, date, coveredText }) => ({ lessonId, date, text: coveredText?.trim() ?? '' }))
      .filter(({ text }) => text !== '')
      .reverse(),
    planText: notedLessons.at(-1)?.planText?.trim() ?? '',
  };
}
