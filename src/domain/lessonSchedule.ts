import { addYears } from 'date-fns/addYears';
import type { TimeSpan } from './calendarEvent';
import {
  addLocalDays,
  countDaysBetween,
  MINUTE_MS,
  toLocalDate,
  toTimeMs,
  type LocalDate,
} from './localDate';

export const MIN_LESSON_MINUTES = 15;
export const MAX_LESSON_MINUTES = 240;
export const MAX_SERIES_YEARS = 2;

export interface LessonTime {
  date: LocalDate;
  minuteOfDay: number;
  durationMinutes: number;
}

function toLessonSpan({ date, minuteOfDay, durationMinutes }: LessonTime): TimeSpan {
  const startTimeMs = toTimeMs(date, minuteOfDay);
  return { startTimeMs, endTimeMs: startTimeMs + durationMinutes * MINUTE_MS };
}

export function getMaxSeriesEndDate(firstDate: LocalDate): LocalDate {
  return toLocalDate(addYears(toTimeMs(firstDate), MAX_SERIES_YEARS));
}

/** `endDate` is inclusive. Each lesson keeps the wall-clock time across a daylight-saving change. */
export function listWeeklySpans(firstTime: LessonTime, endDate: LocalDate): TimeSpan[] {
  const maxEndDate = getMaxSeriesEndDate(firstTime.date);
  if (endDate > maxEndDate) throw new RangeError(`endDate ${endDate} exceeds maxEndDate ${maxEndDate}`);
  const lessonCount = Math.floor(countDaysBetween(firstTime.date, endDate) / 7) + 1;
  return Array.from({ length: lessonCount }, (_, weekIndex) =>
    toLessonSpan({ ...firstTime, date: addLocalDays(firstTime.date, weekIndex * 7) }),
  );
}

/** Moves the first of `dates` to `firstTime`, and the others by the same number of days and to the same time. */
export function listRescheduledSpans(dates: LocalDate[], firstTime: LessonTime): TimeSpan[] {
  const dayOffset = countDaysBetween(dates[0] ?? firstTime.date, firstTime.date);
  return dates.map((date) => toLessonSpan({ ...firstTime, date: addLocalDays(date, dayOffset) }));
}
