import { eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { SyncLesson, SyncPlan, SyncUnmatchedEvent } from '../domain/calendarSync/syncModel';
import type { DatabaseHandle } from './Database';
import { insertRows } from './insertRows';
import { packColumns, toJsonBoolean } from './packColumns';
import { eventRules, unmatchedEvents } from './schema/calendar';
import { lessons } from './schema/lessons';

/** True for a row of `lessons` on which the tutor recorded anything. */
const LESSON_HAS_RECORDS = `(
  lessons.confirmed_at_ms is not null or lessons.is_note_resolved or lessons.is_trial or lessons.paid_at_ms is not null
  or lessons.override_price_minor_units is not null or lessons.override_commission_basis_points is not null
  or exists (select 1 from notes where notes.lesson_id = lessons.id)
  or exists (select 1 from note_drafts where note_drafts.lesson_id = lessons.id)
  or exists (select 1 from lesson_timers where lesson_timers.lesson_id = lessons.id))`;

function getEventColumns(
  table: typeof lessons | typeof unmatchedEvents,
): Record<keyof SyncLesson & keyof SyncUnmatchedEvent, SQLiteColumn> {
  const {
    id,
    startTimeMs,
    endTimeMs,
    localDate,
    calendarId,
    calendarEventId,
    eventSeriesId,
    originalStartTimeMs,
  } = table;
  return {
    id,
    startTimeMs,
    endTimeMs,
    localDate,
    calendarId,
    calendarEventId,
    eventSeriesId,
    originalStartTimeMs,
  };
}

const SYNC_LESSON = packColumns<SyncLesson>({
  ...getEventColumns(lessons),
  studentId: lessons.studentId,
  status: lessons.status,
  source: lessons.source,
  eventTitle: lessons.eventTitle,
  eventStartTimeMs: lessons.eventStartTimeMs,
  eventStatus: lessons.eventStatus,
  isLinkedByRule: lessons.isLinkedByRule,
  isConfirmed: toJsonBoolean(isNotNull(lessons.confirmedAtMs)),
  hasRecords: toJsonBoolean(sql.raw(LESSON_HAS_RECORDS)),
});

const SYNC_UNMATCHED_EVENT = packColumns<SyncUnmatchedEvent>({
  ...getEventColumns(unmatchedEvents),
  title: unmatchedEvents.title,
  isIgnored: unmatchedEvents.isIgnored,
});

/** Like `inArray`, with one parameter for any number of values. */
export function matchAnyValue(column: SQLiteColumn, values: (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export async function selectSyncLessons(handle: DatabaseHandle, condition: SQL): Promise<SyncLesson[]> {
  const rows = await handle.select({ lesson: SYNC_LESSON }).from(lessons).where(condition);
  return rows.map((row) => row.lesson);
}

export async function selectSyncUnmatchedEvents(
  handle: DatabaseHandle,
  condition: SQL,
): Promise<SyncUnmatchedEvent[]> {
  const rows = await handle.select({ event: SYNC_UNMATCHED_EVENT }).from(unmatchedEvents).where(condition);
  return rows.map((row) => row.event);
}

/** Resolves to whether the plan had any change. */
export async function applySyncPlan(handle: DatabaseHandle, plan: SyncPlan): Promise<boolean> {
  const { lessons: lessonChanges, unmatchedEvents: eventChanges, updatedRules } = plan;
  const changeLists = [...Object.values(lessonChanges), ...Object.values(eventChanges), updatedRules];
  if (changeLists.every((changeList) => changeList.length === 0)) return false;

  await handle.delete(lessons).where(matchAnyValue(lessons.id, lessonChanges.deletedIds));
  for (const { id, changes } of lessonChanges.updates)
    await handle.update(lessons).set(changes).where(eq(lessons.id, id));
  await insertRows(handle, lessons, lessonChanges.inserts);

  await handle.delete(unmatchedEvents).where(matchAnyValue(unmatchedEvents.id, eventChanges.deletedIds));
  for (const { id, changes } of eventChanges.updates)
    await handle.update(unmatchedEvents).set(changes).where(eq(unmatchedEvents.id, id));
  await insertRows(handle, unmatchedEvents, eventChanges.inserts);

  for (const { id, key, title, startTimeMs } of updatedRules)
    await handle.update(eventRules).set({ key, title, startTimeMs }).where(eq(eventRules.id, id));
  return true;
}
