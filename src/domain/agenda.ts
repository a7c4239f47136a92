import type { TimeSpan } from './calendarEvent';
import type { LessonStatus } from './lessonStatus';
import { MINUTE_MS } from './localDate';

interface LessonState extends TimeSpan {
  status: LessonStatus;
  isNoteResolved: boolean;
}

export interface DayAgenda<Lesson, Event> {
  currentLessons: Lesson[];
  nextLesson: Lesson | null;
  laterItems: (Lesson | Event)[];
  earlierItems: (Lesson | Event)[];
}

/** False for a cancellation or a no-show. */
export function isTakingPlace({ status }: { status: LessonStatus }): boolean {
  return status === 'scheduled' || status === 'held';
}

export function isNoteNeeded(lesson: LessonState, nowMs: number): boolean {
  return isTakingPlace(lesson) && !lesson.isNoteResolved && lesson.endTimeMs <= nowMs;
}

export function isConfirmationNeeded(lesson: LessonState, nowMs: number): boolean {
  return lesson.status === 'scheduled' && lesson.endTimeMs <= nowMs;
}

export function sortByStartTime<Item extends TimeSpan>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.startTimeMs - second.startTimeMs);
}

/** Omits the lessons that need a note, because their list spans all days. */
export function groupDayAgenda<Lesson extends LessonState, Event extends TimeSpan>(
  lessons: Lesson[],
  unmatchedEvents: Event[],
  nowMs: number,
): DayAgenda<Lesson, Event> {
  const remainingLessons = sortByStartTime(lessons).filter(
    (lesson) => isTakingPlace(lesson) && lesson.endTimeMs > nowMs,
  );
  const currentLessons = remainingLessons.filter((lesson) => lesson.startTimeMs <= nowMs);
  const nextLesson = remainingLessons.find((lesson) => lesson.startTimeMs > nowMs) ?? null;
  const otherLessons = lessons.filter(
    (lesson) => !currentLessons.includes(lesson) && lesson !== nextLesson && !isNoteNeeded(lesson, nowMs),
  );
  const otherItems = sortByStartTime([...otherLessons, ...unmatchedEvents]);

  return {
    currentLessons,
    nextLesson,
    laterItems: otherItems.filter((item) => item.endTimeMs > nowMs),
    earlierItems: otherItems.filter((item) => item.endTimeMs <= nowMs),
  };
}

export function countMinutesBetween(startTimeMs: number, endTimeMs: number): number {
  return Math.round((endTimeMs - startTimeMs) / MINUTE_MS);
}
