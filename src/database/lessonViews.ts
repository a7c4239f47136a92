import { eq, sql, type SQL } from 'drizzle-orm';
import { sortErrorTags } from '../domain/errorTagRules';
import { listBriefingPoints, type BriefingPoints } from './briefing';
import type { DatabaseHandle } from './Database';
import { listErrorCountsBeforeLessons, RECENT_LESSON_COUNT } from './errorFrequency';
import { listErrorTags, type StoredErrorTag } from './errorTags';
import { findLessonSummary, type LessonSummary } from './lessonSummaries';
import { findNoteState, type NoteState } from './noteDrafts';
import { students, type Student } from './schema/students';

// The data of the Briefing, Lesson Timer and Note Editor screens. Each is null when the lesson does not exist.

interface LessonParameters {
  lessonId: string;
  nowMs: number;
}

export interface Briefing extends BriefingPoints, Pick<Student, 'level' | 'goal' | 'meetingUrl'> {
  lesson: LessonSummary;
  /** Counts held and scheduled lessons, from 1. */
  lessonNumber: number;
  /** The number of held lessons behind `topErrors`. */
  recentLessonCount: number;
  hasSavedNote: boolean;
}

export interface LessonNote extends NoteState {
  lesson: LessonSummary;
  /** All tags, with the student's frequent ones first. */
  errorTags: StoredErrorTag[];
}

export type NoteEditorData = LessonNote & Pick<BriefingPoints, 'planText' | 'pendingHomework'>;

export async function findBriefing(
  handle: DatabaseHandle,
  { lessonId, nowMs }: LessonParameters,
): Promise<Briefing | null> {
  const lesson = await findLessonSummary(handle, { lessonId });
  if (!lesson) return null;

  const countEarlierLessons = (status: LessonSummary['status']): SQL<number> => sql`(
    select count(*) from lessons earlier where earlier.student_id = ${lesson.studentId}
      and earlier.status = ${status} and earlier.start_time_ms < ${lesson.startTimeMs})`;
  const details = await handle
    .select({
      level: students.level,
      goal: students.goal,
      meetingUrl: students.meetingUrl,
      heldCount: countEarlierLessons('held'),
      scheduledCount: countEarlierLessons('scheduled'),
      hasSavedNote: sql`exists (select 1 from notes where notes.lesson_id = ${lessonId})`.mapWith(Boolean),
    })
    .from(students)
    .where(eq(students.id, lesson.studentId))
    .get();
  const points = (await listBriefingPoints(handle, { lessonIds: [lessonId], nowMs })).get(lessonId);
  if (!details || !points) return null;

  const { heldCount, scheduledCount, ...profile } = details;
  return {
    ...points,
    ...profile,
    lesson,
    lessonNumber: heldCount + scheduledCount + 1,
    recentLessonCount: Math.min(heldCount, RECENT_LESSON_COUNT),
  };
}

export async function findLessonNote(
  handle: DatabaseHandle,
  { lessonId }: { lessonId: string },
): Promise<LessonNote | null> {
  const lesson = await findLessonSummary(handle, { lessonId });
  const noteState = await findNoteState(handle, { lessonId });
  if (!lesson || !noteState) return null;

  const errorCounts = (await listErrorCountsBeforeLessons(handle, { lessonIds: [lessonId] })).get(lessonId);
  const frequentTagIds = errorCounts?.map(({ errorTag }) => errorTag.id) ?? [];
  return { ...noteState, lesson, errorTags: sortErrorTags(await listErrorTags(handle), frequentTagIds) };
}

export async function findNoteEditorData(
  handle: DatabaseHandle,
  { lessonId, nowMs }: LessonParameters,
): Promise<NoteEditorData | null> {
  const lessonNote = await findLessonNote(handle, { lessonId });
  const points = (await listBriefingPoints(handle, { lessonIds: [lessonId], nowMs })).get(lessonId);
  if (!lessonNote || !points) return null;
  return { ...lessonNote, planText: points.planText, pendingHomework: points.pendingHomework };
}
