import { isTakingPlace } from '../domain/agenda';
import type { DateRange, LocalDate } from '../domain/localDate';
import { listLessonPlans } from './briefing';
import type { DatabaseHandle } from './Database';
import { listLessonDates, listLessonsInRange, type LessonSummary } from './lessonSummaries';
import { listPackageBalances } from './packageBalances';
import type { UnmatchedEvent } from './schema/calendar';
import { listUnmatchedEvents } from './unmatchedEvents';

/** The added fields are set only for a lesson that is still to take place. */
export interface AgendaLesson extends LessonSummary {
  planText?: string;
  /** The student's remaining package credit, when it is at or below the renewal threshold. */
  lowCreditCount?: number;
}

export type AgendaItem = AgendaLesson | UnmatchedEvent;

export interface ScheduleData {
  date: LocalDate;
  /** In start order. */
  lessons: AgendaLesson[];
  unmatchedEvents: UnmatchedEvent[];
  /** One entry for each lesson of the week that is neither a cancellation nor a no-show. */
  weekLessonDates: LocalDate[];
}

export async function addAgendaDetails(
  handle: DatabaseHandle,
  { lessons, nowMs }: { lessons: LessonSummary[]; nowMs: number },
): Promise<AgendaLesson[]> {
  const comingLessons = lessons.filter((lesson) => isTakingPlace(lesson) && lesson.startTimeMs > nowMs);
  if (comingLessons.length === 0) return lessons;
  const plans = await listLessonPlans(handle, { lessonIds: comingLessons.map(({ id }) => id) });
  const balances = await listPackageBalances(handle, {
    studentIds: comingLessons.map(({ studentId }) => studentId),
  });

  return lessons.map((lesson) => {
    if (!comingLessons.includes(lesson)) return lesson;
    const lowBalance = balances.find(
      ({ studentId, isRenewalDue }) => studentId === lesson.studentId && isRenewalDue,
    );
    return { ...lesson, planText: plans.get(lesson.id), lowCreditCount: lowBalance?.remainingLessonCount };
  });
}

export async function getScheduleData(
  handle: DatabaseHandle,
  { date, weekRange, nowMs }: { date: LocalDate; weekRange: DateRange; nowMs: number },
): Promise<ScheduleData> {
  const dayRange = { startDate: date, endDate: date };
  return {
    date,
    lessons: await addAgendaDetails(handle, { lessons: await listLessonsInRange(handle, dayRange), nowMs }),
    unmatchedEvents: await listUnmatchedEvents(handle, dayRange),
    weekLessonDates: await listLessonDates(handle, weekRange),
  };
}
