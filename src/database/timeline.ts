import { and, desc, eq, gt, lte, ne, or, sql } from 'drizzle-orm';
import type { ErrorTag } from '../domain/errorTag';
import type { DatabaseHandle } from './Database';
import { listLessonErrorTags } from './errorTags';
import { selectLessonSummaries, type LessonSummary } from './lessonSummaries';
import { lessons, type Lesson } from './schema/lessons';
import { notes } from './schema/notes';

export const TIMELINE_PAGE_SIZE = 20;
const MAX_PREVIEW_LENGTH = 300;

export interface TimelineEntry extends Pick<
  Lesson,
  'id' | 'localDate' | 'status' | 'isCharged' | 'isNoteResolved'
> {
  /** The start of the covered text, or of the first other field that has text. null without a note. */
  previewText: string | null;
  homeworkText: string | null;
  errorTags: ErrorTag[];
}

export interface Timeline {
  /** The scheduled lesson that is in progress or comes next. */
  nextLesson: LessonSummary | null;
  /** Lessons that have started, except `nextLesson`. Most recent first. */
  entries: TimelineEntry[];
  hasMoreEntries: boolean;
}

export async function getTimeline(
  handle: DatabaseHandle,
  { studentId, nowMs, limit }: { studentId: string; nowMs: number; limit: number },
): Promise<Timeline> {
  const belongsToStudent = eq(lessons.studentId, studentId);
  const [nextLesson] = await selectLessonSummaries(handle, {
    condition: and(belongsToStudent, eq(lessons.status, 'scheduled'), gt(lessons.endTimeMs, nowMs)),
    limit: 1,
  });
  const rows = await handle
    .select({
      id: lessons.id,
      localDate: lessons.localDate,
      status: lessons.status,
      isCharged: lessons.isCharged,
      isNoteResolved: lessons.isNoteResolved,
      previewText: sql<string | null>`substr(coalesce(
        nullif(covered_text, ''), nullif(errors_text, ''), nullif(plan_text, ''), other_notes_text
      ), 1, ${MAX_PREVIEW_LENGTH})`,
      homeworkText: sql<string | null>`substr(homework_text, 1, ${MAX_PREVIEW_LENGTH})`,
    })
    .from(lessons)
    .leftJoin(notes, eq(notes.lessonId, lessons.id))
    .where(
      and(
        belongsToStudent,
        lte(lessons.startTimeMs, nowMs),
        or(ne(lessons.status, 'scheduled'), lte(lessons.endTimeMs, nowMs)),
      ),
    )
    .orderBy(desc(lessons.startTimeMs))
    .limit(limit + 1);

  const pageRows = rows.slice(0, limit);
  const tagsByLessonId = await listLessonErrorTags(handle, { lessonIds: pageRows.map(({ id }) => id) });
  return {
    nextLesson: nextLesson ?? null,
    entries: pageRows.map((row) => ({ ...row, errorTags: tagsByLessonId.get(row.id) ?? [] })),
    hasMoreEntries: rows.length > limit,
  };
}
