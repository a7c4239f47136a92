import { and, asc, desc, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import type { TimeSpan } from '../domain/calendarEvent';
import type { SyncLesson } from '../domain/calendarSync/syncModel';
import { DAY_MS, MINUTE_MS, toLocalDate } from '../domain/localDate';
import { matchAnyValue, selectSyncLessons } from './calendarSyncRows';
import type { DatabaseHandle } from './Database';
import { insertRows } from './insertRows';
import { releasePackageCredits } from './packageCredits';
import { RANDOM_ID } from './schema/columns';
import { lessons } from './schema/lessons';
import { students } from './schema/students';

export interface NewAppLesson extends TimeSpan {
  calendarId?: string;
  calendarEventId?: string;
  eventTitle?: string;
}

export interface EditableLesson {
  lesson: SyncLesson;
  studentName: string;
  /** The later lessons of the same weekly series that are still scheduled. */
  followingLessons: SyncLesson[];
}

export interface Overlap {
  /** The student's name, or the title of an event that has no student. */
  name: string;
  startTimeMs: number;
}

export async function insertAppLessons(
  handle: DatabaseHandle,
  { studentId, newLessons }: { studentId: string; newLessons: NewAppLesson[] },
): Promise<void> {
  const [idRow] = await handle.values<[string]>(sql`select ${RANDOM_ID}`);
  const seriesId = newLessons.length > 1 ? idRow?.[0] : null;
  await insertRows(
    handle,
    lessons,
    newLessons.map((lesson) => ({
      ...lesson,
      studentId,
      seriesId,
      source: 'app' as const,
      localDate: toLocalDate(lesson.startTimeMs),
    })),
  );
}

/** Returns the spans at whose start the student has no lesson, other than a cancelled one. */
export async function listUnbookedSpans(
  handle: DatabaseHandle,
  { studentId, spans }: { studentId: string; spans: TimeSpan[] },
): Promise<TimeSpan[]> {
  const bookedLessons = await handle
    .select({ startTimeMs: lessons.startTimeMs })
    .from(lessons)
    .where(
      and(
        eq(lessons.studentId, studentId),
        inArray(
          lessons.startTimeMs,
          spans.map((span) => span.startTimeMs),
        ),
        sql`${lessons.status} <> 'cancelled'`,
      ),
    );
  return spans.filter((span) => bookedLessons.every((lesson) => lesson.startTimeMs !== span.startTimeMs));
}

/** Returns those of `eventIds` that belong to a lesson. */
export async function listLinkedEventIds(
  handle: DatabaseHandle,
  { eventIds }: { eventIds: string[] },
): Promise<(string | null)[]> {
  const rows = await handle
    .select({ eventId: lessons.calendarEventId })
    .from(lessons)
    .where(matchAnyValue(lessons.calendarEventId, eventIds));
  return rows.map((row) => row.eventId);
}

export async function findEditableLesson(
  handle: DatabaseHandle,
  { lessonId }: { lessonId: string },
): Promise<EditableLesson | null> {
  const [lesson] = await selectSyncLessons(handle, eq(lessons.id, lessonId));
  if (!lesson) return null;
  const student = await handle
    .select({ name: students.name })
    .from(students)
    .where(eq(students.id, lesson.studentId))
    .get();
  const followingLessons = await selectSyncLessons(
    handle,
    sql`student_id = ${lesson.studentId} and ${gt(lessons.startTimeMs, lesson.startTimeMs)} and status = 'scheduled'
      and source = 'app' and series_id = (select series_id from lessons where id = ${lessonId})`,
  );
  followingLessons.sort((first, second) => first.startTimeMs - second.startTimeMs);
  return { lesson, studentName: student?.name ?? '', followingLessons };
}

/** A lesson whose event was not moved with it loses the link, so that sync does not take it for deleted. */
export async function moveLessons(
  handle: DatabaseHandle,
  { moves }: { moves: { lessonId: string; span: TimeSpan; isEventMoved: boolean }[] },
): Promise<void> {
  for (const { lessonId, span, isEventMoved } of moves) {
    const unlinkedFields = {
      calendarId: null,
      calendarEventId: null,
      eventTitle: null,
      eventStatus: 'active',
    } as const;
    await handle
      .update(lessons)
      .set({ ...span, localDate: toLocalDate(span.startTimeMs), ...(!isEventMoved && unlinkedFields) })
      .where(eq(lessons.id, lessonId));
  }
}

/** Also deletes the lessons' notes, and returns their package credits. */
export async function deleteLessons(
  handle: DatabaseHandle,
  { lessonIds, nowMs }: { lessonIds: string[]; nowMs: number },
): Promise<void> {
  await releasePackageCredits(handle, { lessonIds, nowMs });
  await handle.delete(lessons).where(inArray(lessons.id, lessonIds));
}

/** Returns the lessons and unmatched events that overlap one of `spans`, earliest first. */
export async function listOverlaps(
  handle: DatabaseHandle,
  { spans, excludedLessonIds }: { spans: TimeSpan[]; excludedLessonIds: string[] },
): Promise<Overlap[]> {
  const spansJson = JSON.stringify(
    spans.map(({ startTimeMs, endTimeMs }) => [
      startTimeMs,
      endTimeMs,
      toLocalDate(startTimeMs - DAY_MS),
      toLocalDate(endTimeMs),
    ]),
  );
  const rows = await handle.values<[string, number]>(sql`
    with spans as (
      select value ->> 0 as start_ms, value ->> 1 as end_ms, value ->> 2 as min_date, value ->> 3 as max_date
      from json_each(${spansJson}))
    select students.name, start_time_ms from spans
      cross join lessons on start_time_ms between start_ms - ${DAY_MS} and end_ms - 1
      join students on students.id = lessons.student_id
      where end_time_ms > start_ms and status <> 'cancelled'
        and lessons.id not in (select value from json_each(${JSON.stringify(excludedLessonIds)}))
    union all
    select title, start_time_ms from spans
      cross join unmatched_events on local_date between min_date and max_date
      where start_time_ms < end_ms and end_time_ms > start_ms
    order by 2`);
  return rows.map(([name, startTimeMs]) => ({ name, startTimeMs }));
}

export interface LessonFormOptions {
  /** `durationMinutes` is that of the student's latest lesson. */
  students: { id: string; name: string; durationMinutes: number | null }[];
  latestCalendarId: string | null;
}

/** Lists the active students, and `studentId` even when that student is archived. */
export async function getLessonFormOptions(
  handle: DatabaseHandle,
  { studentId }: { studentId?: string },
): Promise<LessonFormOptions> {
  const studentRows = await handle
    .select({
      id: students.id,
      name: students.name,
      durationMinutes: sql<number | null>`(
        select cast((end_time_ms - start_time_ms) / ${MINUTE_MS} as integer) from lessons
        where lessons.student_id = students.id order by start_time_ms desc limit 1)`,
    })
    .from(students)
    .where(sql`${students.archivedAtMs} is null or ${students.id} = ${studentId ?? null}`)
    .orderBy(asc(students.name));
  const latestLesson = await handle
    .select({ calendarId: lessons.calendarId })
    .from(lessons)
    .where(isNotNull(lessons.calendarId))
    .orderBy(desc(sql`rowid`))
    .limit(1)
    .get();
  return { students: studentRows, latestCalendarId: latestLesson?.calendarId ?? null };
}
