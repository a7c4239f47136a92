import type { CalendarChoice } from '../domain/calendarSelection';
import type { DatabaseHandle } from './Database';
import { insertRows } from './insertRows';
import { calendarChoices } from './schema/calendar';

export function listCalendarChoices(handle: DatabaseHandle): Promise<CalendarChoice[]> {
  return handle.select().from(calendarChoices);
}

/** Keeps the stored choices of an account that is absent from `choices`, such as one that is signed out. */
export async function saveCalendarChoices(
  handle: DatabaseHandle,
  { choices }: { choices: CalendarChoice[] },
): Promise<void> {
  const previousChoices = await handle.delete(calendarChoices).returning();
  const absentChoices = previousChoices.filter((previous) =>
    choices.every(({ sourceName }) => sourceName !== previous.sourceName),
  );
  await insertRows(handle, calendarChoices, [...choices, ...absentChoices]);
}
