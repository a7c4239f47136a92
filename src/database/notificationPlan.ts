import { and, between, isNotNull, isNull, sql } from 'drizzle-orm';
import { addLocalDays, toLocalDate, toTimeMs } from '../domain/localDate';
import {
  planNotifications,
  PLANNING_DAY_COUNT,
  type NotificationPlan,
  type PlanningInput,
  type PlanningLesson,
  type RenewalReminder,
} from '../domain/planNotifications';
import { listBriefingPoints, type BriefingPoints } from './briefing';
import type { DatabaseHandle } from './Database';
import { findNextLesson, selectLessonSummaries } from './lessonSummaries';
import { findLessonTimer } from './lessonTimers';
import { listPackageBalances } from './packageBalances';
import { lessons } from './schema/lessons';
import { students } from './schema/students';

export interface NotificationPlanData extends NotificationPlan {
  /** Has an entry for each upcoming reminder. */
  pointsByLessonId: Map<string, BriefingPoints>;
}

/**
 * Past lessons keep their displayed prompts. The day after the planned period completes its last evening summary,
 * and the first lesson after that day times the prompt to open the app.
 */
async function listPlanningLessons(handle: DatabaseHandle, nowMs: number): Promise<PlanningLesson[]> {
  const todayDate = toLocalDate(nowMs);
  const endDate = addLocalDays(todayDate, PLANNING_DAY_COUNT + 1);
  const periodLessons = await selectLessonSummaries(handle, {
    condition: and(
      between(lessons.localDate, addLocalDays(todayDate, -PLANNING_DAY_COUNT), endDate),
      sql`(${lessons.localDate} >= ${todayDate} or not ${lessons.isNoteResolved})`,
    ),
  });
  const laterLesson = await findNextLesson(handle, { fromTimeMs: toTimeMs(addLocalDays(endDate, 1)) });
  return laterLesson ? [...periodLessons, laterLesson] : periodLessons;
}

/** A student who now pays per lesson has no balance, and gets no reminder. */
async function listRenewalReminders(handle: DatabaseHandle): Promise<RenewalReminder[]> {
  const reminders = await handle
    .select({
      studentId: students.id,
      studentName: students.name,
      reminderTimeMs: sql<number>`${students.renewalReminderTimeMs}`,
    })
    .from(students)
    .where(and(isNotNull(students.renewalReminderTimeMs), isNull(students.archivedAtMs)));
  const balances = await listPackageBalances(handle, {
    studentIds: reminders.map(({ studentId }) => studentId),
  });
  return reminders.filter(({ studentId }) => balances.some((balance) => balance.studentId === studentId));
}

export async function getNotificationPlan(
  handle: DatabaseHandle,
  parameters: Pick<PlanningInput, 'preferences' | 'pendingLimit' | 'nowMs'>,
): Promise<NotificationPlanData> {
  const { nowMs } = parameters;
  const plan = planNotifications({
    ...parameters,
    lessons: await listPlanningLessons(handle, nowMs),
    renewals: await listRenewalReminders(handle),
    timer: await findLessonTimer(handle),
  });
  const lessonIds = plan.upcomingEntries.flatMap((entry) =>
    entry.type === 'lessonReminder' ? [entry.lesson.id] : [],
  );
  return { ...plan, pointsByLessonId: await listBriefingPoints(handle, { lessonIds, nowMs }) };
}
