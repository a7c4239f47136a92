import { eq } from 'drizzle-orm';
import { toLocalDate, type LocalDate } from '../domain/localDate';
import type { DatabaseHandle } from './Database';
import {
  countLessonsNeedingNote,
  listLessonsNeedingNote,
  selectLessonSummaries,
  type LessonSummary,
} from './lessonSummaries';
import { lessons } from './schema/lessons';

export interface TodayData {
  nowMs: number;
  todayDate: LocalDate;
  /** Today's lessons in start order, with any lesson of yesterday that is still in progress. */
  lessons: LessonSummary[];
  lessonsNeedingNote: LessonSummary[];
  needingNoteCount: number;
  hasStudents: boolean;
}

export async function getTodayData(
  handle: DatabaseHandle,
  { nowMs, needingNoteLimit }: { nowMs: number; needingNoteLimit: number },
): Promise<TodayData> {
  const todayDate = toLocalDate(nowMs);
  return {
    nowMs,
    todayDate,
    lessons: await selectLessonSummaries(handle, { condition: eq(lessons.localDate, todayDate) }),
    lessonsNeedingNote: await listLessonsNeedingNote(handle, { nowMs, limit: needingNoteLimit }),
    needingNoteCount: await countLessonsNeedingNote(handle, { nowMs }),
    hasStudents: true,
  };
}
