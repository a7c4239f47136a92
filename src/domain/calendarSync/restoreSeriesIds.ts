import { removeCancelledPrefix, type CalendarEvent } from '../calendarEvent';
import type { EventRule } from '../eventRules';
import { indexByKey } from '../indexByKey';
import { getMinuteOfDay } from '../localDate';
import type { SyncInput } from './syncModel';

function hasUnknownSeries(event: CalendarEvent): boolean {
  return event.isDetached && event.seriesId === event.id;
}

function getWeeklySlotKey({ calendarId, title, originalStartTimeMs, startTimeMs }: CalendarEvent): string {
  const slotStart = new Date(originalStartTimeMs ?? startTimeMs);
  return `${calendarId}|${slotStart.getDay()}|${getMinuteOfDay(slotStart)}|${removeCancelledPrefix(title)}`;
}

function getOriginalSlotKey(
  calendarId: string | null,
  originalStartTimeMs: number | null,
  title: string | null,
): string {
  return `${calendarId}|${originalStartTimeMs}|${removeCancelledPrefix(title ?? '')}`;
}

/** A linked occurrence that duplicates another lesson has no stored row, so only its rule's key holds the series id. */
function findRuleSeriesId(event: CalendarEvent, rules: EventRule[]): string | undefined {
  const keySuffix = `@${event.originalStartTimeMs}`;
  return rules
    .find(({ key, startTimeMs }) => startTimeMs === event.startTimeMs && key.endsWith(keySuffix))
    ?.key.slice(0, -keySuffix.length);
}

/**
 * iOS can give a detached occurrence a new id, and then reports nothing that names its series. The series is the
 * stored one, the only one with the same title in the occurrence's original weekly slot, or else that of the lesson
 * with the same title and original start.
 */
export function restoreSeriesIds({ events, lessons, unmatchedEvents, rules }: SyncInput): CalendarEvent[] {
  const titles = new Set(events.filter(hasUnknownSeries).map((event) => removeCancelledPrefix(event.title)));
  if (titles.size === 0) return events;

  const storedSeriesIds = new Map(
    [...lessons, ...unmatchedEvents].map((row) => [row.calendarEventId, row.eventSeriesId]),
  );
  const regularOccurrences = events.filter((event) => event.seriesId !== null && !event.isDetached);
  const readSeriesIds = new Set(regularOccurrences.map((event) => event.seriesId));
  const occurrencesBySlot = indexByKey(
    regularOccurrences.filter((event) => titles.has(event.title)),
    getWeeklySlotKey,
  );

  const lessonSeriesIds = new Map(
    lessons.map((lesson) => [
      getOriginalSlotKey(lesson.calendarId, lesson.originalStartTimeMs, lesson.eventTitle),
      lesson.eventSeriesId,
    ]),
  );

  function findSlotSeriesId(event: CalendarEvent): string | null | undefined {
    const seriesIds = new Set(
      occurrencesBySlot.get(getWeeklySlotKey(event))?.map((occurrence) => occurrence.seriesId),
    );
    if (seriesIds.size === 1) return [...seriesIds][0];
    return lessonSeriesIds.get(getOriginalSlotKey(event.calendarId, event.originalStartTimeMs, event.title));
  }

  return events.map((event) =>
    hasUnknownSeries(event) && !readSeriesIds.has(event.id)
      ? {
          ...event,
          seriesId:
            storedSeriesIds.get(event.id) ??
            findSlotSeriesId(event) ??
            findRuleSeriesId(event, rules) ??
            event.id,
        }
      : event,
  );
}
