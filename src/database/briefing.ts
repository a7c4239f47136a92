import { sql } from 'drizzle-orm';
import type { HomeworkState } from '../domain/homeworkState';
import type { LocalDate } from '../domain/localDate';
import type { DatabaseHandle } from './Database';
import { listErrorCountsBeforeLessons, type ErrorCount } from './errorFrequency';
import { selectHomeworkState, type HomeworkItem } from './homework';

const TOP_ERROR_COUNT = 3;
const MAX_PENDING_HOMEWORK_COUNT = 5;

export interface BriefingPoints {
  /** The latest earlier held lesson that has content. Either text can be empty. */
  previousLesson: { localDate: LocalDate; coveredText: string; errorsText: string } | null;
  /** That lesson's plan, or an empty string. */
  planText: string;
  /** The five most recent open and to-review items of earlier lessons, most recent first. */
  pendingHomework: HomeworkItem[];
  /** Includes the items that `pendingHomework` omits. */
  pendingHomeworkCount: number;
  topErrors: ErrorCount[];
}

/** Joins `notes` to `target` as the note of the latest earlier held lesson that has content. */
const JOIN_PREVIOUS_NOTE = sql.raw(`
  join notes on notes.id = (
    select candidate_note.id from lessons candidate
    cross join notes candidate_note on candidate_note.lesson_id = candidate.id
    where candidate.student_id = target.student_id and candidate.status = 'held'
      and candidate.start_time_ms < target.start_time_ms
      and (candidate_note.covered_text <> '' or candidate_note.errors_text <> ''
        or candidate_note.homework_text <> '' or candidate_note.plan_text <> '')
    order by candidate.start_time_ms desc limit 1
  )`);

/** Maps a lesson id to its plan. A lesson without a plan has no entry. */
export async function listLessonPlans(
  handle: DatabaseHandle,
  { lessonIds }: { lessonIds: string[] },
): Promise<Map<string, string>> {
  return new Map(
    await handle.values<[string, string]>(sql`
      select target.id, notes.plan_text from lessons target ${JOIN_PREVIOUS_NOTE}
      where target.id in ${lessonIds} and notes.plan_text <> ''`),
  );
}

function selectPreviousNotes(
  handle: DatabaseHandle,
  lessonIds: string[],
): Promise<[string, LocalDate, string, string, string][]> {
  return handle.values(sql`
    select target.id, previous.local_date, notes.covered_text, notes.errors_text, notes.plan_text
    from lessons target ${JOIN_PREVIOUS_NOTE}
    join lessons previous on previous.id = notes.lesson_id
    where target.id in ${lessonIds}`);
}

function selectPendingHomework(
  handle: DatabaseHandle,
  lessonIds: string[],
  nowMs: number,
): Promise<[string, number, string, string, LocalDate, HomeworkState][]> {
  return handle.values(sql`
    select pending.target_id, pending.item_count, lessons.id, notes.homework_text, lessons.local_date,
      ${selectHomeworkState(nowMs)}
    from (
      select target.id as target_id, earlier.id as lesson_id,
        count(*) over (partition by target.id) as item_count,
        row_number() over (partition by target.id order by earlier.start_time_ms desc) as position
      from lessons target
      cross join homework on homework.student_id = target.student_id and homework.done_at_ms is null
      cross join lessons earlier on earlier.id = homework.lesson_id
      where target.id in ${lessonIds} and earlier.start_time_ms < target.start_time_ms
    ) pending
    join lessons on lessons.id = pending.lesson_id
    join homework on homework.lesson_id = pending.lesson_id
    join notes on notes.lesson_id = pending.lesson_id
    where pending.position <= ${MAX_PENDING_HOMEWORK_COUNT}
    order by pending.position`);
}

/** Returns an entry for every id in `lessonIds`, in three statements. It never holds private notes. */
export async function listBriefingPoints(
  handle: DatabaseHandle,
  { lessonIds, nowMs }: { lessonIds: string[]; nowMs: number },
): Promise<Map<string, BriefingPoints>> {
  const pointsByLessonId = new Map<string, BriefingPoints>();
  for (const [lessonId, errorCounts] of await listErrorCountsBeforeLessons(handle, { lessonIds })) {
    pointsByLessonId.set(lessonId, {
      previousLesson: null,
      planText: '',
      pendingHomework: [],
      pendingHomeworkCount: 0,
      topErrors: errorCounts.slice(0, TOP_ERROR_COUNT),
    });
  }

  const previousNoteRows = await selectPreviousNotes(handle, lessonIds);
  for (const [targetId, localDate, coveredText, errorsText, planText] of previousNoteRows) {
    const points = pointsByLessonId.get(targetId);
    if (!points) continue;
    points.previousLesson = { localDate, coveredText, errorsText };
    points.planText = planText;
  }

  const homeworkRows = await selectPendingHomework(handle, lessonIds, nowMs);
  for (const [targetId, itemCount, lessonId, text, localDate, state] of homeworkRows) {
    const points = pointsByLessonId.get(targetId);
    if (!points) continue;
    points.pendingHomework.push({ lessonId, text, localDate, state });
    points.pendingHomeworkCount = itemCount;
  }
  return pointsByLessonId;
}
