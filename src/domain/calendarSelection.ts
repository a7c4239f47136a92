export interface DeviceCalendar {
  id: string;
  title: string;
  sourceName: string;
  color: string;
  isWritable: boolean;
  /** A hidden Android calendar returns no events. */
  isVisible: boolean;
}

/** The title and source identify the calendar after an account resync replaces its id. */
export interface CalendarChoice {
  calendarId: string;
  title: string;
  sourceName: string;
  isSelected: boolean;
}

/** Every calendar is selected until the tutor makes a choice. One that appears after that is not. */
export function isCalendarSelected(calendar: DeviceCalendar, choices: CalendarChoice[]): boolean {
  if (choices.length === 0) return true;
  const sourceChoices = choices.filter(({ sourceName }) => sourceName === calendar.sourceName);
  const titleChoices = sourceChoices.filter(({ title }) => title === calendar.title);
  const hasSameId = ({ calendarId }: CalendarChoice): boolean => calendarId === calendar.id;
  const choice =
    titleChoices.find(hasSameId) ??
    titleChoices.find(({ isSelected }) => isSelected) ??
    titleChoices[0] ??
    sourceChoices.find(hasSameId);
  return choice?.isSelected ?? false;
}

export function listReadableCalendars(
  calendars: DeviceCalendar[],
  choices: CalendarChoice[],
): DeviceCalendar[] {
  return calendars.filter((calendar) => calendar.isVisible && isCalendarSelected(calendar, choices));
}
