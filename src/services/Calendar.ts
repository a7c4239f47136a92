export interface DeviceCalendar {
  id: string;
  title: string;
  sourceName: string;
  color: string;
  isWritable: boolean;
  /** A hidden Android calendar returns no events. */
  isVisible: boolean;
}

export interface NewCalendarEvent {
  calendarId: string;
  title: string;
  startTimeMs: number;
  endTimeMs: number;
}

/** Every method rejects without the calendar permission. */
export interface Calendar {
  listCalendars(): Promise<DeviceCalendar[]>;
}
