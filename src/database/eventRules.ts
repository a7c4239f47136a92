import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { removeCancelledPrefix, type EventIdentity, type TimeSpan } from '../domain/calendarEvent';
import { getEventStartTime, getStoredIdentity } from '../domain/calendarSync/syncModel';
import type { MatchableStudent } from '../domain/createStudentMatcher';
import { getRuleKey, RULE_SCOPES, type RuleScope } from '../domain/eventRules';
import { addLocalDays, getMinuteOfDay, toLocalDate, toTimeMs } from '../domain/localDate';
import { deleteLessons } from './appLessons';
import { selectSyncLessons } from './calendarSyncRows';
import type { DatabaseHandle } from './Database';
import { insertRows } from './insertRows';
import { createLessonSnapshot, restoreLessonSnapshot, type LessonSnapshot } from './lessonSnapshots';
import { assignPackageCredits, releasePackageCredits } from './packageCredits';
import { eventRules, unmatchedEvents } from './schema/calendar';
import { lessons } from './schema/lessons';
import { homework } from './schema/notes';
import { students } from './schema/students';

const NEARBY_WEEK_OFFSETS = [-3, -2, -1, 1];

type StoredRule = typeof eventRules.$inferSelect;

export type LinkTargetId = { unmatchedEventId: string } | { lessonId: string };

/** The event that a Link or Ignore choice is made for. */
export interface LinkTarget extends EventIdentity, TimeSpan {
  title: string;
  lesson: { id: string; studentId: string; hasRecords: boolean } | null;
}

export interface LinkOptions {
  target: LinkTarget;
  activeStudents: MatchableStudent[];
  sameSlotStudentIds: string[];
}

/** What Undo needs to revert a choice. */
export interface SavedChoice {
  ruleId: string;
  replacedRules: StoredRule[];
  previousLesson: { id: string; studentId: string; snapshot: LessonSnapshot } | null;
}

export interface RuleListItem extends Pick<StoredRule, 'id' | 'scope' | 'title' | 'startTimeMs'> {
  student: { id: string; name: string } | null;
}

export async function findLinkTarget(
  handle: DatabaseHandle,
  targetId: LinkTargetId,
): Promise<LinkTarget | null> {
  if ('unmatchedEventId' in targetId) {
    const event = await handle
      .select()
      .from(unmatchedEvents)
      .where(eq(unmatchedEvents.id, targetId.unmatchedEventId))
      .get();
    if (!event) return null;
    const { title, startTimeMs, endTimeMs } = event;
    return { ...getStoredIdentity(event), title, startTimeMs, endTimeMs, lesson: null };
  }
  const [lesson] = await selectSyncLessons(handle, eq(lessons.id, targetId.lessonId));
  if (!lesson) return null;
  const startTimeMs = getEventStartTime(lesson);
  const endTimeMs = startTimeMs + lesson.endTimeMs - lesson.startTimeMs;
  return { ...getStoredIdentity(lesson), title: lesson.eventTitle ?? '', startTimeMs, endTimeMs, lesson };
}

export async function findLinkOptions(
  handle: DatabaseHandle,
  targetId: LinkTargetId,
): Promise<LinkOptions | null> {
  const target = await findLinkTarget(handle, targetId);
  if (!target) return null;
  const activeStudents = await handle
    .select({ id: students.id, name: students.name, matchKeys: students.matchKeys })
    .from(students)
    .where(isNull(students.archivedAtMs));
  const sameSlotTimesMs = NEARBY_WEEK_OFFSETS.map((weekOffset) =>
    toTimeMs(
      addLocalDays(toLocalDate(target.startTimeMs), weekOffset * 7),
      getMinuteOfDay(target.startTimeMs),
    ),
  );
  const sameSlotLessons = await handle
    .select({ studentId: lessons.studentId })
    .from(lessons)
    .where(inArray(lessons.startTimeMs, sameSlotTimesMs));
  return { target, activeStudents, sameSlotStudentIds: sameSlotLessons.map((lesson) => lesson.studentId) };
}

/** The note and homework go with the lesson, and its package credit returns to the previous student. */
async function transferLesson(
  handle: DatabaseHandle,
  { lessonId, studentId, nowMs }: { lessonId: string; studentId: string; nowMs: number },
): Promise<void> {
  await releasePackageCredits(handle, { lessonIds: [lessonId], nowMs });
  await handle.update(lessons).set({ studentId }).where(eq(lessons.id, lessonId));
  await handle.update(homework).set({ studentId }).where(eq(homework.lessonId, lessonId));
}

/**
 * Stores a rule, which the next sync applies to every event in its scope. Sync never changes a lesson with records,
 * so the target's own lesson is transferred or deleted here. `studentId` null ignores the event.
 */
export async function saveEventChoice(
  handle: DatabaseHandle,
  {
    target,
    scope,
    studentId,
    nowMs,
  }: { target: LinkTarget; scope: RuleScope; studentId: string | null; nowMs: number },
): Promise<SavedChoice> {
  const key = getRuleKey(target, scope);
  if (key === null) throw new Error(`scope "${scope}" does not apply to event "${target.id}"`);

  // A narrower rule would take precedence over the new one.
  const replacedRules: StoredRule[] = [];
  for (const replacedScope of RULE_SCOPES.slice(0, RULE_SCOPES.indexOf(scope) + 1)) {
    const condition = and(
      eq(eventRules.scope, replacedScope),
      eq(eventRules.key, getRuleKey(target, replacedScope) ?? ''),
    );
    replacedRules.push(...(await handle.delete(eventRules).where(condition).returning()));
  }
  const rule = await handle
    .insert(eventRules)
    .values({
      scope,
      key,
      title: removeCancelledPrefix(target.title),
      startTimeMs: target.startTimeMs,
      studentId,
      createdAtMs: nowMs,
    })
    .returning({ id: eventRules.id })
    .get();

  const { lesson } = target;
  if (lesson === null || lesson.studentId === studentId)
    return { ruleId: rule.id, replacedRules, previousLesson: null };

  const lessonIds = [lesson.id];
  const snapshot = await createLessonSnapshot(handle, { lessonIds });
  if (studentId !== null) {
    await transferLesson(handle, { lessonId: lesson.id, studentId, nowMs });
    await assignPackageCredits(handle, { lessonIds, nowMs });
  } else if (lesson.hasRecords) {
    await deleteLessons(handle, { lessonIds, nowMs });
  }
  return { ruleId: rule.id, replacedRules, previousLesson: { ...lesson, snapshot } };
}

/** Resolves to the deleted rows, for `restoreEventRules`. */
export function deleteEventRule(
  handle: DatabaseHandle,
  { ruleId }: { ruleId: string },
): Promise<StoredRule[]> {
  return handle.delete(eventRules).where(eq(eventRules.id, ruleId)).returning();
}

export function restoreEventRules(handle: DatabaseHandle, { rules }: { rules: StoredRule[] }): Promise<void> {
  return insertRows(handle, eventRules, rules);
}

export async function undoEventChoice(
  handle: DatabaseHandle,
  { ruleId, replacedRules, previousLesson, nowMs }: SavedChoice & { nowMs: number },
): Promise<void> {
  await deleteEventRule(handle, { ruleId });
  await restoreEventRules(handle, { rules: replacedRules });
  if (!previousLesson) return;
  const { id: lessonId, studentId, snapshot } = previousLesson;
  await transferLesson(handle, { lessonId, studentId, nowMs });
  await restoreLessonSnapshot(handle, { snapshot, nowMs });
}

/** Newest first. */
export function listEventRules(handle: DatabaseHandle): Promise<RuleListItem[]> {
  return handle
    .select({
      id: eventRules.id,
      scope: eventRules.scope,
      title: eventRules.title,
      startTimeMs: eventRules.startTimeMs,
      student: { id: students.id, name: students.name },
    })
    .from(eventRules)
    .leftJoin(students, eq(students.id, eventRules.studentId))
    .orderBy(desc(eventRules.createdAtMs));
}
