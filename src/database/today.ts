import { eq, or } from 'drizzle-orm';
import { addLocalDays, toLocalDate, toTimeMs, type LocalDate } from '../domain/localDate';
import type { DatabaseHandle } from './Database';
import { hasStudents } from './hasStudents';
import {
  findNextLesson,
  getNoteBacklogCounts,
  listLessonDates,
  listLessonsNeedingNote,
  matchLessonsInProgress,
  selectLessonSummaries,
  type LessonSummary,
  type NoteBacklogCounts,
} from './lessonSummaries';
import { addAgendaDetails, type AgendaLesson } from './schedule';
import type { UnmatchedEvent } from './schema/calendar';
import { lessons } from './schema/lessons';
import { listUnmatchedEvents } from './unmatchedEvents';

export interface TodayData {
  nowMs: number;
  todayDate: LocalDate;
  /** Today's lessons, with any lesson of yesterday that is still in progress. */
  lessons: AgendaLesson[];
  unmatchedEvents: UnmatchedEvent[];
  /** The most recent ones, of any date. */
  lessonsNeedingNote: LessonSummary[];
  noteBacklog: NoteBacklogCounts;
  firstLessonAfterToday: LessonSummary | null;
  tomorrowLessonCount: number;
  hasStudents: boolean;
}

export async function getTodayData(
  handle: DatabaseHandle,
  { nowMs, needingNoteLimit }: { nowMs: number; needingNoteLimit: number },
): Promise<TodayData> {
  const todayDate = toLocalDate(nowMs);
  const tomorrowDate = addLocalDays(todayDate, 1);
  // Queued together, so that each statement does not wait for the JavaScript thread to read the previous result.
  const [
    todayLessons,
    unmatchedEvents,
    lessonsNeedingNote,
    noteBacklog,
    firstLessonAfterToday,
    tomorrowDates,
    hasAnyStudent,
  ] = await Promise.all([
    selectLessonSummaries(handle, {
      condition: or(eq(lessons.localDate, todayDate), matchLessonsInProgress(nowMs)),
    }),
    listUnmatchedEvents(handle, { startDate: todayDate, endDate: todayDate }),
    listLessonsNeedingNote(handle, { nowMs, limit: needingNoteLimit }),
    getNoteBacklogCounts(handle, { nowMs }),
    findNextLesson(handle, { fromTimeMs: toTimeMs(tomorrowDate) }),
    listLessonDates(handle, { startDate: tomorrowDate, endDate: tomorrowDate }),
    hasStudents(handle),
  ]);

  return {
    nowMs,
    todayDate,
    lessons: await addAgendaDetails(handle, { lessons: todayLessons, nowMs }),
    unmatchedEvents,
    lessonsNeedingNote,
    noteBacklog,
    firstLessonAfterToday,
    tomorrowLessonCount: tomorrowDates.length,
    hasStudents: hasAnyStudent,
  };
}
