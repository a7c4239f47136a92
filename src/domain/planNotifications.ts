import { isTakingPlace } from './agenda';
import type { LessonStatus } from './lessonStatus';
import { getExpiryTimeMs, type LessonTimer } from './lessonTimer';
import { addLocalDays, DAY_MS, MINUTE_MS, toLocalDate, toTimeMs, type LocalDate } from './localDate';

export const PLANNING_DAY_COUNT = 7;

export interface PlanningLesson {
  id: string;
  studentName: string;
  startTimeMs: number;
  endTimeMs: number;
  localDate: LocalDate;
  status: LessonStatus;
  isNoteResolved: boolean;
}

export interface RenewalReminder {
  studentId: string;
  studentName: string;
  reminderTimeMs: number;
}

export interface NotificationPreferences {
  isLessonReminderEnabled: boolean;
  reminderLeadMinutes: number;
  isNotePromptEnabled: boolean;
  isEveningSummaryEnabled: boolean;
  eveningSummaryMinuteOfDay: number;
  isMorningSummaryEnabled: boolean;
  morningSummaryMinuteOfDay: number;
}

export interface PlanningInput {
  /** In start order. */
  lessons: PlanningLesson[];
  renewals: RenewalReminder[];
  timer: LessonTimer | null;
  preferences: NotificationPreferences;
  pendingLimit: number;
  nowMs: number;
}

/** A notification without its text. */
export type PlanEntry = { id: string; triggerTimeMs: number } & (
  | { type: 'lessonReminder' | 'notePrompt'; lesson: PlanningLesson }
  | { type: 'eveningSummary' | 'morningSummary'; date: LocalDate; lessons: PlanningLesson[] }
  | { type: 'renewal'; renewal: RenewalReminder }
  | { type: 'reopenPrompt' }
);

export interface NotificationPlan {
  /** In trigger order. */
  upcomingEntries: PlanEntry[];
  /** The notifications whose time has passed and that still apply, so they may stay on display. */
  elapsedIds: string[];
}

/** A timer postpones its lesson's prompt, so that the prompt does not interrupt a lesson that runs late. */
function getPromptTimeMs(lesson: PlanningLesson, { timer, nowMs }: PlanningInput): number {
  if (timer?.lessonId !== lesson.id || nowMs >= getExpiryTimeMs(timer)) return lesson.endTimeMs;
  return timer.pausedAtMs === null ? timer.endTimeMs : getExpiryTimeMs(timer);
}

function listLessonEntries(lesson: PlanningLesson, input: PlanningInput): PlanEntry[] {
  const { preferences, nowMs } = input;
  const entries: PlanEntry[] = [];
  if (lesson.isNoteResolved) return entries;

  if (preferences.isLessonReminderEnabled && lesson.endTimeMs > nowMs) {
    const triggerTimeMs = lesson.startTimeMs - preferences.reminderLeadMinutes * MINUTE_MS;
    entries.push({ type: 'lessonReminder', id: `reminder-${lesson.id}`, triggerTimeMs, lesson });
  }
  if (preferences.isNotePromptEnabled) {
    const triggerTimeMs = getPromptTimeMs(lesson, input);
    entries.push({ type: 'notePrompt', id: `prompt-${lesson.id}`, triggerTimeMs, lesson });
  }
  return entries;
}

function listSummaryEntries(
  date: LocalDate,
  lessons: PlanningLesson[],
  preferences: NotificationPreferences,
): PlanEntry[] {
  const entries: PlanEntry[] = [];
  if (preferences.isEveningSummaryEnabled) {
    const triggerTimeMs = toTimeMs(addLocalDays(date, -1), preferences.eveningSummaryMinuteOfDay);
    entries.push({ type: 'eveningSummary', id: `evening-${date}`, triggerTimeMs, date, lessons });
  }
  if (preferences.isMorningSummaryEnabled) {
    const triggerTimeMs = toTimeMs(date, preferences.morningSummaryMinuteOfDay);
    entries.push({ type: 'morningSummary', id: `morning-${date}`, triggerTimeMs, date, lessons });
  }
  return entries;
}

function listApplicableEntries(input: PlanningInput): PlanEntry[] {
  const lessons = input.lessons.filter(isTakingPlace);
  const todayDate = toLocalDate(input.nowMs);
  const summaryDates = [...new Set(lessons.map(({ localDate }) => localDate))].filter(
    (date) => date >= todayDate,
  );

  return [
    ...lessons.flatMap((lesson) => listLessonEntries(lesson, input)),
    ...summaryDates.flatMap((date) => {
      const dayLessons = lessons.filter(({ localDate }) => localDate === date);
      return listSummaryEntries(date, dayLessons, input.preferences);
    }),
    ...input.renewals.map((renewal): PlanEntry => ({
      type: 'renewal',
      id: `renewal-${renewal.studentId}`,
      triggerTimeMs: renewal.reminderTimeMs,
      renewal,
    })),
  ];
}

/**
 * Plans the earliest notifications of the next seven days within `pendingLimit`. When any are left out, a prompt
 * to open the app takes the time of the first of them.
 */
export function planNotifications(input: PlanningInput): NotificationPlan {
  const { nowMs, pendingLimit } = input;
  const entries = listApplicableEntries(input);
  const futureEntries = entries
    .filter(({ triggerTimeMs }) => triggerTimeMs > nowMs)
    .sort((first, second) => first.triggerTimeMs - second.triggerTimeMs);
  const upcomingEntries = futureEntries
    .filter(({ triggerTimeMs }) => triggerTimeMs <= nowMs + PLANNING_DAY_COUNT * DAY_MS)
    .slice(0, pendingLimit - 1);

  const firstOmittedEntry = futureEntries[upcomingEntries.length];
  if (firstOmittedEntry)
    upcomingEntries.push({
      type: 'reopenPrompt',
      id: 'reopen',
      triggerTimeMs: firstOmittedEntry.triggerTimeMs,
    });

  return {
    upcomingEntries,
    elapsedIds: entries.filter(({ triggerTimeMs }) => triggerTimeMs <= nowMs).map(({ id }) => id),
  };
}
