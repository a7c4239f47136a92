import { sql } from 'drizzle-orm';
import type { LessonStatus } from '../domain/lessonStatus';
import type { LocalDate } from '../domain/localDate';
import type { DatabaseHandle } from './Database';

/** A tuple, because mapping 20,000 rows to objects takes longer than reading them. */
export type ExportedNoteRow = [
  lessonRowId: number,
  startTimeMs: number,
  endTimeMs: number,
  localDate: LocalDate,
  status: LessonStatus,
  studentName: string,
  commaSeparatedTagIds: string | null,
  coveredText: string,
  errorsText: string,
  homeworkText: string,
  planText: string,
  otherNotesText: string,
];

export interface ExportedNoteCursor {
  startTimeMs: number;
  lessonRowId: number;
}

export async function countExportedNotes(
  handle: DatabaseHandle,
  { studentId }: { studentId?: string },
): Promise<number> {
  const [row] = await handle.values<[number]>(
    studentId === undefined
      ? sql`select count(*) from notes`
      : sql`select count(*) from lessons join notes on notes.lesson_id = lessons.id
            where lessons.student_id = ${studentId}`,
  );
  return row?.[0] ?? 0;
}

/** One page of saved notes, oldest lesson first. `cursor` identifies the last row of the previous page. */
export function listExportedNotes(
  handle: DatabaseHandle,
  { studentId, cursor, limit }: { studentId?: string; cursor?: ExportedNoteCursor; limit: number },
): Promise<ExportedNoteRow[]> {
  const studentCondition = studentId === undefined ? sql`1` : sql`lessons.student_id = ${studentId}`;
  const cursorCondition = cursor
    ? sql`(lessons.start_time_ms, lessons.rowid) > (${cursor.startTimeMs}, ${cursor.lessonRowId})`
    : sql`1`;
  return handle.values<ExportedNoteRow>(sql`
    select lessons.rowid, lessons.start_time_ms, lessons.end_time_ms, lessons.local_date, lessons.status,
      students.name, (select group_concat(error_tag_id) from note_error_tags where lesson_id = lessons.id),
      notes.covered_text, notes.errors_text, notes.homework_text, notes.plan_text, notes.other_notes_text
    from lessons
    cross join notes on notes.lesson_id = lessons.id
    cross join students on students.id = lessons.student_id
    where ${studentCondition} and ${cursorCondition}
    order by lessons.start_time_ms, lessons.rowid
    limit ${limit}`);
}
