import { hasCancelledPrefix, type CalendarEvent } from '../domain/calendarEvent';
import { splitIntoQuerySpans } from '../domain/calendarSync/readRange';
import { isInSpan } from '../domain/calendarSync/syncModel';
import type { DateRange } from '../domain/localDate';
import type { Calendar } from '../services/Calendar';

/** Returns the timed events that start in `range`, sorted by start. A cancelled prefix sets `isCancelled`. */
export async function readCalendar(
  calendar: Calendar,
  calendarIds: string[],
  range: DateRange,
): Promise<CalendarEvent[]> {
  if (calendarIds.length === 0) return [];
  const eventBatches: CalendarEvent[][] = [];
  for (const span of splitIntoQuerySpans(range)) {
    const events = await calendar.listEvents({ ...span, calendarIds });
    eventBatches.push(events.filter((event) => !event.isAllDay && isInSpan(event.startTimeMs, span)));
  }
  return eventBatches
    .flat()
    .map((event) => (hasCancelledPrefix(event.title) ? { ...event, isCancelled: true } : event))
    .sort((first, second) => first.startTimeMs - second.startTimeMs);
}
