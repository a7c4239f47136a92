import { eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SyncLesson, SyncPlan, SyncUnmatchedEvent } from '../domain/calendarSync/syncModel';
import type { DatabaseHandle } from './Database';
import { insertRows } from './insertRows';
import { eventRules, unmatchedEvents } from './schema/calendar';
import { lessons } from './schema/lessons';

/** True for a row of `lessons` on which the tutor recorded anything. */
export const LESSON_HAS_RECORDS = `(
  lessons.confirmed_at_ms is not null or lessons.is_note_resolved or lessons.is_trial or lessons.paid_at_ms is not null
  or lessons.override_price_minor_units is not null or lessons.override_commission_basis_points is not null
  or exists (select 1 from notes where notes.lesson_id = lessons.id)
  or exists (select 1 from note_drafts where note_drafts.lesson_id = lessons.id)
  or exists (select 1 from lesson_timers where lesson_timers.lesson_id = lessons.id))`;

function toJsonBoolean(expression: string): string {
  return `json(iif(${expression}, 'true', 'false'))`;
}

const EVENT_PROPERTIES = `'id', id, 'startTimeMs', start_time_ms, 'endTimeMs', end_time_ms, 'localDate', local_date,
  'calendarId', calendar_id, 'calendarEventId', calendar_event_id, 'eventSeriesId', event_series_id,
  'originalStartTimeMs', original_start_time_ms`;
const LESSON_PROPERTIES = `${EVENT_PROPERTIES}, 'studentId', student_id, 'status', status, 'source', source,
  'eventTitle', event_title, 'eventStartTimeMs', event_start_time_ms, 'eventStatus', event_status,
  'isLinkedByRule', ${toJsonBoolean('is_linked_by_rule')},
  'isConfirmed', ${toJsonBoolean('confirmed_at_ms is not null')},
  'hasRecords', ${toJsonBoolean(LESSON_HAS_RECORDS)}`;
const UNMATCHED_EVENT_PROPERTIES = `${EVENT_PROPERTIES}, 'title', title, 'isIgnored', ${toJsonBoolean('is_ignored')}`;

// Without a JIT, JSON.parse is several times faster than drizzle's row mapping for hundreds of wide rows.
async function selectJsonRows<Row>(
  handle: DatabaseHandle,
  table: SQLiteTable,
  properties: string,
  condition: SQL,
): Promise<Row[]> {
  const [row] = await handle.values<[string]>(
    sql`select json_group_array(json_object(${sql.raw(properties)})) from ${table} where ${condition}`,
  );
  return JSON.parse(row?.[0] ?? '[]');
}

/** Like `inArray`, with one parameter for any number of values. */
export function matchAnyValue(column: SQLiteColumn, values: (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export function selectSyncLessons(handle: DatabaseHandle, condition: SQL): Promise<SyncLesson[]> {
  return selectJsonRows(handle, lessons, LESSON_PROPERTIES, condition);
}

export function selectSyncUnmatchedEvents(
  handle: DatabaseHandle,
  condition: SQL,
): Promise<SyncUnmatchedEvent[]> {
  return selectJsonRows(handle, unmatchedEvents, UNMATCHED_EVENT_PROPERTIES, condition);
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
