import { and, desc, eq, inArray, isNotNull, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { HOMEWORK_STATES, type HomeworkState } from '../domain/homeworkState';
import type { LocalDate } from '../domain/localDate';
import type { DatabaseHandle } from './Database';
import { lessons } from './schema/lessons';
import { homework, notes } from './schema/notes';

export interface HomeworkItem {
  /** The lesson whose note set the homework. It also identifies the item. */
  lessonId: string;
  text: string;
  /** The date of that lesson. */
  localDate: LocalDate;
  state: HomeworkState;
}

/** An expression over `homework` joined to its row in `lessons`. */
export function selectHomeworkState(nowMs: number): SQL<HomeworkState> {
  return sql`case
    when homework.done_at_ms is not null then 'done'
    when exists (
      select 1 from lessons later
      where later.student_id = lessons.student_id and later.status = 'held'
        and later.start_time_ms > lessons.start_time_ms and later.end_time_ms <= ${nowMs}
    ) then 'toReview'
    else 'open' end`;
}

function matchStates(states: readonly HomeworkState[], nowMs: number): SQLWrapper | undefined {
  // The conditions on doneAtMs are redundant, but they let SQLite use the homework_by_student index.
  if (states.every((state) => state === 'done')) return isNotNull(homework.doneAtMs);
  return and(
    states.includes('done') ? undefined : isNull(homework.doneAtMs),
    inArray(selectHomeworkState(nowMs), [...states]),
  );
}

interface HomeworkFilter {
  studentId: string;
  nowMs: number;
  /** Defaults to all states. */
  states?: readonly HomeworkState[];
  limit?: number;
}

/** Most recent lesson first. */
export function listHomework(
  handle: DatabaseHandle,
  { studentId, nowMs, states = HOMEWORK_STATES, limit = -1 }: HomeworkFilter,
): Promise<HomeworkItem[]> {
  return handle
    .select({
      lessonId: homework.lessonId,
      text: notes.homeworkText,
      localDate: lessons.localDate,
      state: selectHomeworkState(nowMs),
    })
    .from(homework)
    .innerJoin(lessons, eq(lessons.id, homework.lessonId))
    .innerJoin(notes, eq(notes.lessonId, homework.lessonId))
    .where(
      and(eq(homework.studentId, studentId), eq(lessons.studentId, studentId), matchStates(states, nowMs)),
    )
    .orderBy(desc(lessons.startTimeMs))
    .limit(limit);
}

export async function setHomeworkDone(
  handle: DatabaseHandle,
  { lessonId, isDone, nowMs }: { lessonId: string; isDone: boolean; nowMs: number },
): Promise<void> {
  await handle
    .update(homework)
    .set({ doneAtMs: isDone ? nowMs : null })
    .where(eq(homework.lessonId, lessonId));
}
