import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import type { TimeSpan } from '../calendarEvent';
import { addLocalDays, toLocalDate, toTimeMs, type DateRange, type LocalDate } from '../localDate';

const OVERLAP_DAY_COUNT = 7;
const MAX_QUERY_DAY_COUNT = 365;

export interface PreviousRead {
  lastReadDate: LocalDate | null;
  trackingStartDate: LocalDate | null;
  calendarIds: string[];
}

interface ReadRangeInputs {
  previousRead: PreviousRead | null;
  calendarIds: string[];
  trackingStartDate: LocalDate;
  todayDate: LocalDate;
  /** The last date on screen. */
  visibleEndDate: LocalDate | null;
}

function getStartDate({
  previousRead,
  calendarIds,
  trackingStartDate,
  todayDate,
}: ReadRangeInputs): LocalDate {
  if (!previousRead?.lastReadDate || !previousRead.trackingStartDate) return trackingStartDate;
  const hasUnreadHistory =
    trackingStartDate < previousRead.trackingStartDate ||
    calendarIds.some((id) => !previousRead.calendarIds.includes(id));
  if (hasUnreadHistory) return trackingStartDate;

  // The clock can have been set back since the last read.
  const lastReadDate = previousRead.lastReadDate < todayDate ? previousRead.lastReadDate : todayDate;
  const overlapStartDate = addLocalDays(lastReadDate, -OVERLAP_DAY_COUNT);
  return overlapStartDate > trackingStartDate ? overlapStartDate : trackingStartDate;
}

export function getReadRange(inputs: ReadRangeInputs): DateRange {
  const { todayDate, visibleEndDate } = inputs;
  const nextMonthEndDate = toLocalDate(endOfMonth(addMonths(toTimeMs(todayDate), 1)));
  const endDate =
    visibleEndDate !== null && visibleEndDate > nextMonthEndDate ? visibleEndDate : nextMonthEndDate;
  return { startDate: getStartDate(inputs), endDate };
}

/** The end of the span is exclusive. */
export function toTimeSpan({ startDate, endDate }: DateRange): TimeSpan {
  return { startTimeMs: toTimeMs(startDate), endTimeMs: toTimeMs(addLocalDays(endDate, 1)) };
}

/** Splits into spans of at most a year, because iOS silently cuts a long query. */
export function splitIntoQuerySpans(range: DateRange): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (
    let { startDate } = range;
    startDate <= range.endDate;
    startDate = addLocalDays(startDate, MAX_QUERY_DAY_COUNT)
  ) {
    const endDate = addLocalDays(startDate, MAX_QUERY_DAY_COUNT - 1);
    spans.push(toTimeSpan({ startDate, endDate: endDate < range.endDate ? endDate : range.endDate }));
  }
  return spans;
}
