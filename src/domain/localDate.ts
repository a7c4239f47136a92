import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** A calendar date without a time zone, as YYYY-MM-DD. String order equals date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** 0 is Sunday. */
export type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toLocalDate(time: number | Date): LocalDate {
  const date = new Date(time);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns the instant of a wall-clock time on `date` in the device's time zone. */
export function toTimeMs(date: LocalDate, minuteOfDay = 0): number {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const day = Number(date.slice(8, 10));
  return new Date(year, monthIndex, day, 0, minuteOfDay).getTime();
}

export function getMinuteOfDay(time: number | Date): number {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toTimeMs(date), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(toTimeMs(endDate), toTimeMs(startDate));
}

export function getWeekRange(date: LocalDate, firstWeekdayIndex: WeekdayIndex): DateRange {
  const daysSinceWeekStart = (new Date(toTimeMs(date)).getDay() - firstWeekdayIndex + 7) % 7;
  const startDate = addLocalDays(date, -daysSinceWeekStart);
  return { startDate, endDate: addLocalDays(startDate, 6) };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addLocalDays(startDate, dayIndex));
}
