import { sql, type SQL } from 'drizzle-orm';
import { DAY_MS, type LocalDate } from '../domain/localDate';

// These subqueries correlate with the `students` table of the enclosing statement.

/** A lesson that the tutor has not confirmed yet counts as booked. A cancellation or a no-show does not. */
const IS_BOOKED = sql.raw(`booked.student_id = students.id and booked.status in ('scheduled', 'held')`);

/** The date of the student's latest booked lesson, which can be in the future. */
export const LATEST_BOOKING_DATE = sql<LocalDate | null>`(
  select booked.local_date from lessons booked where ${IS_BOOKED} order by booked.start_time_ms desc limit 1
)`;

/** The start time of the student's lesson in progress, or else of the next one. */
export function selectNextLessonStart(nowMs: number): SQL<number | null> {
  // The bound on start_time_ms keeps the index scan independent of the length of the history.
  return sql`(
    select booked.start_time_ms from lessons booked
    where ${IS_BOOKED} and booked.start_time_ms > ${nowMs - DAY_MS} and booked.end_time_ms > ${nowMs}
    order by booked.start_time_ms limit 1
  )`;
}
