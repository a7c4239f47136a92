import { getOccurrenceKey } from '../calendarEvent';
import { indexByKey } from '../indexByKey';
import { toLocalDate } from '../localDate';
import {
  addRowUpdate,
  getStoredIdentity,
  isInSpan,
  type LinkedEvent,
  type RowChanges,
  type SyncInput,
  type UnmatchedEventFields,
} from './syncModel';

function getUnmatchedFields(event: LinkedEvent): UnmatchedEventFields {
  return {
    calendarId: event.calendarId,
    calendarEventId: event.id,
    eventSeriesId: event.seriesId,
    originalStartTimeMs: event.originalStartTimeMs,
    title: event.title,
    startTimeMs: event.startTimeMs,
    endTimeMs: event.endTimeMs,
    localDate: toLocalDate(event.startTimeMs),
    isIgnored: event.rule?.studentId === null,
  };
}

/** Lists the events to store. The copies of an event in other calendars share one row and one choice. */
function listStoredEvents(events: LinkedEvent[], studentlessEvents: Set<LinkedEvent>): LinkedEvent[] {
  const activeEvents = events.filter((event) => !event.isCancelled);
  const eventsByStart = indexByKey(activeEvents, (event) => event.startTimeMs);
  const isUndecided = (event: LinkedEvent): boolean => studentlessEvents.has(event) && event.rule === null;

  function isCopy(event: LinkedEvent): boolean {
    return (eventsByStart.get(event.startTimeMs) ?? []).some(
      (other) =>
        other.title === event.title &&
        other.calendarId !== event.calendarId &&
        (!isUndecided(other) || other.calendarId < event.calendarId),
    );
  }
  return activeEvents.filter(
    (event) => studentlessEvents.has(event) && !(isUndecided(event) && isCopy(event)),
  );
}

export function planUnmatchedChanges(
  events: LinkedEvent[],
  studentlessEvents: Set<LinkedEvent>,
  { unmatchedEvents, coverage }: SyncInput,
): RowChanges<UnmatchedEventFields> {
  const changes: RowChanges<UnmatchedEventFields> = { inserts: [], updates: [], deletedIds: [] };
  const readKeys = new Set(events.map((event) => event.occurrenceKey));
  const pendingEvents = new Map(
    listStoredEvents(events, studentlessEvents).map((event) => [event.occurrenceKey, event]),
  );

  for (const row of unmatchedEvents) {
    const key = getOccurrenceKey(getStoredIdentity(row));
    const event = pendingEvents.get(key);
    pendingEvents.delete(key);
    if (event) addRowUpdate(changes, row, getUnmatchedFields(event));
    else if (readKeys.has(key) || isInSpan(row.startTimeMs, coverage)) changes.deletedIds.push(row.id);
  }
  changes.inserts = [...pendingEvents.values()].map(getUnmatchedFields);
  return changes;
}
