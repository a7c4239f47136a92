import { EntityTypes, ExpoCalendar, getCalendars, listEvents, type ExpoCalendarEvent } from 'expo-calendar';
import { getTimeZone } from 'react-native-localize';
import type { CalendarEvent } from '../domain/calendarEvent';
import { MINUTE_MS } from '../domain/localDate';
import type { Calendar, EventQuery, EventReference } from '../services/Calendar';

/** The spellings of iOS and Android. */
const CANCELLED_STATUSES: string[] = ['cancelled', 'canceled'];

/** The digit zero is at offset 6 of its 16 code points in the Indic blocks, and at offset 0 in the others. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroOffset = codePoint >= 0x0966 && codePoint <= 0x0def ? 6 : 0;
  return String((codePoint % 16) - zeroOffset);
}

/** Android writes the ISO string with the digits of the device's locale, which Date cannot parse. */
function parseTime(time: string | Date): number {
  return new Date(
    typeof time === 'string' ? time.replace(/(?![0-9])\p{Nd}/gu, toAsciiDigit) : time,
  ).getTime();
}

function toCalendarEvent(event: ExpoCalendarEvent): CalendarEvent {
  // Each property is a native getter, so it is read once.
  const { id, originalId, originalStartDate } = event;
  const startTimeMs = parseTime(event.startDate);
  const isDetached = Boolean(event.isDetached || originalId);
  const isInSeries = isDetached || Boolean(event.recurrenceRule);
  const originalStartTimeMs = originalStartDate ? parseTime(originalStartDate) : startTimeMs;

  return {
    id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    startTimeMs,
    endTimeMs: parseTime(event.endDate),
    isAllDay: Boolean(event.allDay),
    isCancelled: CANCELLED_STATUSES.includes(event.status),
    isDetached,
    seriesId: isInSeries ? (originalId ?? id) : null,
    // Only Android sets originalId, and it does not report the original start of that occurrence.
    originalStartTimeMs: isInSeries && !originalId ? originalStartTimeMs : null,
  };
}

async function listNativeEvents({
  calendarIds,
  startTimeMs,
  endTimeMs,
}: EventQuery): Promise<ExpoCalendarEvent[]> {
  const events = await listEvents(calendarIds, new Date(startTimeMs), new Date(endTimeMs));
  // An empty list, or one of unknown ids on iOS, reads every calendar.
  return events.filter((event) => calendarIds.includes(event.calendarId));
}

// On iOS, ExpoCalendarEvent.get looks up an eventIdentifier, whereas an event's id is its calendarItemIdentifier.
async function findNativeEvent({
  id,
  calendarId,
  startTimeMs,
}: EventReference): Promise<ExpoCalendarEvent | undefined> {
  const events = await listNativeEvents({
    calendarIds: [calendarId],
    startTimeMs,
    endTimeMs: startTimeMs + MINUTE_MS,
  });
  return events.find((event) => event.id === id);
}

export const nativeCalendar: Calendar = {
  async listCalendars() {
    // Without the entity type, iOS also demands access to Reminders.
    const calendars = await getCalendars(EntityTypes.EVENT);
    return calendars.map((calendar) => ({
      id: calendar.id,
      title: calendar.title,
      sourceName: calendar.source?.name ?? '',
      color: calendar.color ?? 'gray',
      isWritable: calendar.allowsModifications,
      isVisible: calendar.isVisible ?? true,
    }));
  },
  async listEvents(query) {
    return (await listNativeEvents(query)).map(toCalendarEvent);
  },
  async createEvent({ calendarId, title, startTimeMs, endTimeMs }) {
    const calendar = await ExpoCalendar.get(calendarId);
    const event = await calendar.createEvent({
      title,
      startDate: new Date(startTimeMs),
      endDate: new Date(endTimeMs),
      timeZone: getTimeZone(),
    });
    return event.id;
  },
  async moveEvent(reference, { startTimeMs, endTimeMs }) {
    const event = await findNativeEvent(reference);
    await event?.update({ startDate: new Date(startTimeMs), endDate: new Date(endTimeMs) });
    return event !== undefined;
  },
  async deleteEvent(reference) {
    await (await findNativeEvent(reference))?.delete();
  },
};
