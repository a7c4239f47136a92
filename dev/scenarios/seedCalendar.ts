import { DAY_MS, MINUTE_MS, toLocalDate, toTimeMs } from '../../src/domain/localDate';
import { TEACHING_CALENDAR_ID, type FakeCalendar } from '../fakes/FakeCalendar';
import type { SampleLessonRow } from './createSampleRows';

const RETENTION_MS = 60 * DAY_MS;

/** Adds the events of the recent and coming lessons, and one event that matches no student. */
export function seedCalendar(calendar: FakeCalendar, lessons: SampleLessonRow[], nowMs: number): void {
  for (const { calendarEventId, eventTitle, startTimeMs, endTimeMs } of lessons) {
    if (startTimeMs < nowMs - RETENTION_MS) continue;
    calendar.addEvent({
      id: calendarEventId,
      calendarId: TEACHING_CALENDAR_ID,
      title: eventTitle,
      startTimeMs,
      endTimeMs,
    });
  }

  const startTimeMs = toTimeMs(toLocalDate(nowMs), 17 * 60 + 30);
  calendar.addEvent({
    id: 'event-trial',
    calendarId: TEACHING_CALENDAR_ID,
    title: 'Trial – Noor',
    startTimeMs,
    endTimeMs: startTimeMs + 25 * MINUTE_MS,
  });
}
