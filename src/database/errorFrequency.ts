import { sql } from 'drizzle-orm';
import type { ErrorTag } from '../domain/errorTag';
import type { DatabaseHandle } from './Database';

export const RECENT_LESSON_COUNT = 5;

export interface ErrorCount {
  errorTag: ErrorTag;
  /** How many of the last five held lessons have the tag. */
  count: number;
}

export interface ErrorFrequency extends ErrorCount {
  /** The same count for the five held lessons before those. */
  previousCount: number;
}

export interface ErrorFrequencies {
  /** The number of lessons behind `count`, from 0 to 5. */
  lessonCount: number;
  /** The number of lessons behind `previousCount`, from 0 to 5. */
  previousLessonCount: number;
  /** Descending by count, with ties going to the most recent. A tag of the earlier period alone has count 0. */
  frequencies: ErrorFrequency[];
}

export async function getErrorFrequencies(
  handle: DatabaseHandle,
  { studentId, nowMs }: { studentId: string; nowMs: number },
): Promise<ErrorFrequencies> {
  // The row with a null tag id groups the untagged lessons, so the lesson count is known when no tag is used.
  const rows = await handle.values<[string | null, string | null, number, number, number]>(sql`
    with held as (
      select id, row_number() over (order by start_time_ms desc) as position from (
        select id, start_time_ms from lessons
        where student_id = ${studentId} and status = 'held' and start_time_ms <= ${nowMs}
        order by start_time_ms desc limit ${2 * RECENT_LESSON_COUNT}
      )
    )
    select error_tags.id, error_tags.custom_label,
      sum(held.position <= ${RECENT_LESSON_COUNT}) as recent_count,
      sum(held.position > ${RECENT_LESSON_COUNT}),
      (select count(*) from held)
    from held
    left join note_error_tags on note_error_tags.lesson_id = held.id
    left join error_tags on error_tags.id = note_error_tags.error_tag_id
    group by error_tags.id
    order by recent_count desc, min(held.position), error_tags.rowid`);
  const heldLessonCount = rows[0]?.[4] ?? 0;

  return {
    lessonCount: Math.min(heldLessonCount, RECENT_LESSON_COUNT),
    previousLessonCount: Math.max(heldLessonCount - RECENT_LESSON_COUNT, 0),
    frequencies: rows.flatMap(([id, customLabel, count, previousCount]) =>
      id === null ? [] : [{ errorTag: { id, customLabel }, count, previousCount }],
    ),
  };
}

/** For each lesson, the tag counts of the five held lessons before it, in the order of `getErrorFrequencies`. */
export async function listErrorCountsBeforeLessons(
  handle: DatabaseHandle,
  { lessonIds }: { lessonIds: string[] },
): Promise<Map<string, ErrorCount[]>> {
  const rows = await handle.values<[string, string, string | null, number]>(sql`
    select target.id, error_tags.id, error_tags.custom_label, count(*) as tag_count
    from lessons target
    cross join lessons held on held.rowid in (
      select candidate.rowid from lessons candidate
      where candidate.student_id = target.student_id and candidate.status = 'held'
        and candidate.start_time_ms < target.start_time_ms
      order by candidate.start_time_ms desc limit ${RECENT_LESSON_COUNT}
    )
    cross join note_error_tags on note_error_tags.lesson_id = held.id
    join error_tags on error_tags.id = note_error_tags.error_tag_id
    where target.id in ${lessonIds}
    group by target.id, error_tags.id
    order by tag_count desc, max(held.start_time_ms) desc, error_tags.rowid`);

  const countsByLessonId = new Map(lessonIds.map((lessonId): [string, ErrorCount[]] => [lessonId, []]));
  for (const [lessonId, id, customLabel, count] of rows)
    countsByLessonId.get(lessonId)?.push({ errorTag: { id, customLabel }, count });
  return countsByLessonId;
}
