import ICAL from 'ical.js';
import type { FakeOccurrence } from './fakeOccurrences';

const MAX_OCCURRENCE_COUNT = 5000;

interface IcsOptions {
  calendarId: string;
  /** A series is expanded up to this time. */
  endTimeMs: number;
}

function toTime(time: ICAL.Time): number {
  return time.toJSDate().getTime();
}

function toOccurrence(
  event: ICAL.Event,
  start: ICAL.Time,
  end: ICAL.Time,
  calendarId: string,
): FakeOccurrence {
  return {
    id: event.uid,
    calendarId,
    title: event.summary ?? '',
    startTimeMs: toTime(start),
    endTimeMs: toTime(end),
    isAllDay: start.isDate,
    isCancelled: event.component.getFirstPropertyValue('status') === 'CANCELLED',
  };
}

function expandSeries(event: ICAL.Event, { calendarId, endTimeMs }: IcsOptions): FakeOccurrence[] {
  const occurrences: FakeOccurrence[] = [];
  const iterator = event.iterator();
  for (let time = iterator.next(); time && toTime(time) < endTimeMs; time = iterator.next()) {
    if (occurrences.length === MAX_OCCURRENCE_COUNT)
      throw new RangeError(`series "${event.summary}" exceeds ${MAX_OCCURRENCE_COUNT} occurrences`);
    const { item, startDate, endDate } = event.getOccurrenceDetails(time);
    const originalStartTimeMs = toTime(time);
    occurrences.push({
      ...toOccurrence(item, startDate, endDate, calendarId),
      id: `${event.uid}-${originalStartTimeMs}`,
      series: { id: event.uid, originalStartTimeMs, isDetached: item.isRecurrenceException() },
    });
  }
  return occurrences;
}

/** Applies VTIMEZONE, RRULE, EXDATE and RECURRENCE-ID. Throws when `text` is not iCalendar data. */
export function parseIcsFile(text: string, options: IcsOptions): FakeOccurrence[] {
  if (!text.trimStart().startsWith('BEGIN:VCALENDAR'))
    throw new Error('the file does not begin with BEGIN:VCALENDAR');
  const components = ICAL.Component.fromString(text.trimStart()).getAllSubcomponents('vevent');
  const getUid = (component: ICAL.Component): unknown => component.getFirstPropertyValue('uid');
  const allExceptions = components.filter((component) => component.hasProperty('recurrence-id'));
  const seriesUids = new Set(
    components.filter((component) => !allExceptions.includes(component)).map(getUid),
  );

  return components.flatMap((component) => {
    const isException = allExceptions.includes(component);
    if (isException && seriesUids.has(getUid(component))) return [];
    // By default ical.js relates every exception in the file, whatever its UID.
    const exceptions = isException
      ? []
      : allExceptions.filter((exception) => getUid(exception) === getUid(component));
    const event = new ICAL.Event(component, { exceptions });
    if (event.isRecurring()) return expandSeries(event, options);
    const occurrence = toOccurrence(event, event.startDate, event.endDate, options.calendarId);
    // An invitation to some occurrences of another person's series is exported without that series.
    return [isException ? { ...occurrence, id: `${event.uid}-${toTime(event.recurrenceId)}` } : occurrence];
  });
}
