import { eq, isNull, sql } from 'drizzle-orm';
import type { CalendarEvent } from '../domain/calendarEvent';
import { planSync, rebuildStoredEvents } from '../domain/calendarSync/planSync';
import type { MatchingInputs, ReadCoverage } from '../domain/calendarSync/syncModel';
import { DAY_MS, toLocalDate, type LocalDate } from '../domain/localDate';
import {
  applySyncPlan,
  matchAnyValue,
  selectSyncLessons,
  selectSyncUnmatchedEvents,
} from './calendarSyncRows';
import type { DatabaseHandle } from './Database';
import { calendarSyncStates, eventRules, unmatchedEvents } from './schema/calendar';
import { lessons } from './schema/lessons';
import { students } from './schema/students';

type SyncState = typeof calendarSyncStates.$inferSelect;

/** What a sync depends on in the database. It is cheap enough to read after every commit. */
export interface SyncTrigger {
  tutorName: string;
  trackingStartDate: LocalDate;
  matchingSignature: string;
  selectionSignature: string;
  revision: number;
}

export interface CalendarRead {
  events: CalendarEvent[];
  coverage: ReadCoverage;
}

export async function getSyncTrigger(handle: DatabaseHandle): Promise<SyncTrigger> {
  const [row] = await handle.values<[string, string, string, string, number]>(sql`
    select tutor_name, tracking_start_date,
      json_array(tutor_name,
        (select group_concat(id || name || match_keys, '|') from students where archived_at_ms is null),
        (select group_concat(id) from event_rules)),
      (select json_group_array(calendar_id || is_selected) from calendar_choices),
      coalesce((select revision from calendar_sync_states), 0)
    from settings`);
  if (!row) throw new Error('settings row with id 1 does not exist');
  const [tutorName, trackingStartDate, matchingSignature, selectionSignature, revision] = row;
  return { tutorName, trackingStartDate, matchingSignature, selectionSignature, revision };
}

export async function findSyncState(handle: DatabaseHandle): Promise<SyncState | null> {
  return (await handle.select().from(calendarSyncStates).get()) ?? null;
}

async function getMatchingInputs(handle: DatabaseHandle, tutorName: string): Promise<MatchingInputs> {
  const activeStudents = await handle
    .select({ id: students.id, name: students.name, matchKeys: students.matchKeys })
    .from(students)
    .where(isNull(students.archivedAtMs));
  return { activeStudents, rules: await handle.select().from(eventRules), tutorName };
}

/** Matches the stored events and unconfirmed lessons again, including those that the phone has dropped. */
async function rematchStoredEvents(
  handle: DatabaseHandle,
  inputs: MatchingInputs,
  nowMs: number,
): Promise<boolean> {
  const storedEvents = await selectSyncUnmatchedEvents(handle, sql`true`);
  const storedLessons = await selectSyncLessons(
    handle,
    sql`confirmed_at_ms is null or start_time_ms in (select start_time_ms from unmatched_events)`,
  );
  const events = rebuildStoredEvents(storedLessons, storedEvents);
  return applySyncPlan(
    handle,
    planSync({
      ...inputs,
      events,
      coverage: null,
      lessons: storedLessons,
      unmatchedEvents: storedEvents,
      nowMs,
    }),
  );
}

async function applyCalendarRead(
  handle: DatabaseHandle,
  { events, coverage }: CalendarRead,
  inputs: MatchingInputs,
  nowMs: number,
): Promise<boolean> {
  // An event can have moved into the span from an earlier date.
  const movableIds = events.filter((event) => event.originalStartTimeMs === null).map((event) => event.id);
  const originalStartTimesMs = events.flatMap((event) =>
    event.isDetached ? (event.originalStartTimeMs ?? []) : [],
  );
  const storedLessons = await selectSyncLessons(
    handle,
    sql`start_time_ms >= ${coverage.startTimeMs} or event_start_time_ms >= ${coverage.startTimeMs}
      or ${matchAnyValue(lessons.calendarEventId, movableIds)}
      or ${matchAnyValue(lessons.startTimeMs, originalStartTimesMs)}`,
  );
  const storedEvents = await selectSyncUnmatchedEvents(
    handle,
    sql`local_date >= ${toLocalDate(coverage.startTimeMs)} or ${matchAnyValue(unmatchedEvents.calendarEventId, movableIds)}`,
  );
  return applySyncPlan(
    handle,
    planSync({ ...inputs, events, coverage, lessons: storedLessons, unmatchedEvents: storedEvents, nowMs }),
  );
}

/** A change of time zone can move a lesson to another local date. The planner covers the lessons that have an event. */
async function refreshLocalDates(handle: DatabaseHandle, nowMs: number): Promise<void> {
  const rows = await handle.values<[string, number, LocalDate]>(sql`
    select id, start_time_ms, local_date from lessons
    where status = 'scheduled' and start_time_ms >= ${nowMs - DAY_MS} and calendar_event_id is null`);
  for (const [id, startTimeMs, storedDate] of rows) {
    const localDate = toLocalDate(startTimeMs);
    if (localDate !== storedDate) await handle.update(lessons).set({ localDate }).where(eq(lessons.id, id));
  }
}

/**
 * Applies one sync. `read` is null when the calendar is unavailable. Resolves to the new trigger, or to null, with
 * nothing written, when the database no longer has the `trigger` that `read` was made for.
 */
export async function saveCalendarSync(
  handle: DatabaseHandle,
  { trigger, read, nowMs }: { trigger: SyncTrigger; read: CalendarRead | null; nowMs: number },
): Promise<SyncTrigger | null> {
  if (JSON.stringify(await getSyncTrigger(handle)) !== JSON.stringify(trigger)) return null;
  const { tutorName, trackingStartDate, matchingSignature, revision } = trigger;
  const previousState = await findSyncState(handle);
  const inputs = await getMatchingInputs(handle, tutorName);

  await refreshLocalDates(handle, nowMs);
  // The device read comes first, so that an event that is gone does not become a lesson.
  const hasReadChanges = read !== null && (await applyCalendarRead(handle, read, inputs, nowMs));
  const state: SyncState = {
    ...(previousState ?? {
      id: 1,
      lastReadDate: null,
      trackingStartDate: null,
      calendarIds: [],
      matchingSignature,
      revision,
    }),
    ...(read && {
      lastReadDate: toLocalDate(nowMs),
      trackingStartDate,
      calendarIds: read.coverage.calendarIds,
    }),
    matchingSignature,
  };
  if (!hasReadChanges && JSON.stringify(state) === JSON.stringify(previousState)) return trigger;

  await handle
    .delete(unmatchedEvents)
    .where(
      sql`local_date < ${trackingStartDate} or ${matchAnyValue(unmatchedEvents.calendarId, read?.coverage.deselectedCalendarIds ?? [])}`,
    );
  if (previousState && previousState.matchingSignature !== matchingSignature) {
    const currentInputs = await getMatchingInputs(handle, tutorName);
    const hasRematchChanges = await rematchStoredEvents(handle, currentInputs, nowMs);
    // A lesson of an unreadable calendar can have become an unmatched event, which the read does not keep.
    if (read && hasRematchChanges) await applyCalendarRead(handle, read, currentInputs, nowMs);
  }

  state.revision = revision + 1;
  await handle
    .insert(calendarSyncStates)
    .values(state)
    .onConflictDoUpdate({ target: calendarSyncStates.id, set: state });
  return { ...trigger, revision: state.revision };
}
