import { hasCancelledPrefix, removeCancelledPrefix, type CalendarEvent } from '../calendarEvent';
import { indexByKey } from '../indexByKey';
import { getMinuteOfDay } from '../localDate';

function getWeeklySlotKey({ calendarId, title, originalStartTimeMs, startTimeMs }: CalendarEvent): string {
  const slotStart = new Date(originalStartTimeMs ?? startTimeMs);
  return `${calendarId}|${slotStart.getDay()}|${getMinuteOfDay(slotStart)}|${removeCancelledPrefix(title)}`;
}

// iOS can give a detached occurrence a new id, and then reports nothing that names its series.
function restoreSeriesIds(events: CalendarEvent[]): CalendarEvent[] {
  const hasUnknownSeries = (event: CalendarEvent): boolean => event.isDetached && event.seriesId === event.id;
  const titles = new Set(events.filter(hasUnknownSeries).map((event) => removeCancelledPrefix(event.title)));
  if (titles.size === 0) return events;

  const regularOccurrences = events.filter((event) => event.seriesId !== null && !event.isDetached);
  const knownSeriesIds = new Set(regularOccurrences.map((event) => event.seriesId));
  const occurrencesBySlot = indexByKey(
    regularOccurrences.filter((event) => titles.has(event.title)),
    getWeeklySlotKey,
  );

  return events.map((event) => {
    if (!hasUnknownSeries(event) || knownSeriesIds.has(event.seriesId)) return event;
    const [seriesId, ...otherSeriesIds] = new Set(
      occurrencesBySlot.get(getWeeklySlotKey(event))?.map((occurrence) => occurrence.seriesId),
    );
    return seriesId && otherSeriesIds.length === 0 ? { ...event, seriesId } : event;
  });
}

/** Skips all-day events, and marks those whose title has a cancelled prefix. */
export function normalizeEvents(events: CalendarEvent[]): CalendarEvent[] {
  const timedEvents = events
    .filter((event) => !event.isAllDay)
    .map((event) => (hasCancelledPrefix(event.title) ? { ...event, isCancelled: true } : event));
  return restoreSeriesIds(timedEvents);
}
