import type { CalendarEvent } from '../domain/calendarEvent';
import { normalizeEvents } from '../domain/calendarSync/normalizeEvents';
import { splitIntoQuerySpans } from '../domain/calendarSync/readRange';
import { isInSpan } from '../domain/calendarSync/syncModel';
import type { DateRange } from '../domain/localDate';
import type { Calendar } from '../services/Calendar';

/** Returns the timed events that start in `range`, sorted by start. */
export async function readCalendar(
  calendar: Calendar,
  calendarIds: string[],
  range: DateRange,
): Promise<CalendarEvent[]> {
  if (calendarIds.length === 0) return [];
  const eventBatches: CalendarEvent[][] = [];
  for (const span of splitIntoQuerySpans(range)) {
    const events = await calendar.listEvents({ ...span, calendarIds });
    eventBatches.push(events.filter((event) => isInSpan(event.startTimeMs, span)));
  }
  return normalizeEvents(eventBatches.flat()).sort((first, second) => first.startTimeMs - second.startTimeMs);
}
