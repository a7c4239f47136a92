import type { CalendarEvent, TimeSpan } from '../domain/calendarEvent';
import type { DeviceCalendar } from '../domain/calendarSelection';

export interface NewCalendarEvent extends TimeSpan {
  calendarId: string;
  title: string;
}

export interface EventQuery extends TimeSpan {
  calendarIds: string[];
}

/** Locates an event that does not repeat. */
export interface EventReference {
  id: string;
  calendarId: string;
  startTimeMs: number;
}

/** Every method rejects without the calendar permission. */
export interface Calendar {
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Returns the occurrences that overlap the span. iOS cuts the span at four years. */
  listEvents(query: EventQuery): Promise<CalendarEvent[]>;
  /** Resolves to the id of the new event. */
  createEvent(event: NewCalendarEvent): Promise<string>;
  /** Resolves to false when the event does not exist. */
  moveEvent(reference: EventReference, span: TimeSpan): Promise<boolean>;
  /** Does nothing when the event does not exist. */
  deleteEvent(reference: EventReference): Promise<void>;
}
