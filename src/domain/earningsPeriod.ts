import { addMonths } from 'date-fns/addMonths';
import { sumPending, type DayEarnings } from './calculateEarnings';
import {
  addLocalDays,
  getWeekRange,
  listDates,
  toLocalDate,
  toTimeMs,
  type DateRange,
  type LocalDate,
  type WeekdayIndex,
} from './localDate';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface EarningsPeriod extends DateRange {
  unit: PeriodUnit;
}

export interface ChartBar extends DateRange {
  earnedMinorUnits: number;
  /** To confirm and upcoming. */
  pendingMinorUnits: number;
  lessonCount: number;
}

const MONTHS_PER_YEAR = 12;

function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(toTimeMs(date), monthCount));
}

function getMonthRange(date: LocalDate): DateRange {
  const startDate = `${date.slice(0, 7)}-01`;
  return { startDate, endDate: addLocalDays(addLocalMonths(startDate, 1), -1) };
}

/** The period that contains `date`. */
export function getEarningsPeriod(
  unit: PeriodUnit,
  date: LocalDate,
  firstWeekdayIndex: WeekdayIndex,
): EarningsPeriod {
  if (unit === 'week') return { unit, ...getWeekRange(date, firstWeekdayIndex) };
  if (unit === 'month') return { unit, ...getMonthRange(date) };
  const year = date.slice(0, 4);
  return { unit, startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function containsDate({ startDate, endDate }: DateRange, date: LocalDate): boolean {
  return startDate <= date && date <= endDate;
}

/** One bar per day, or per month for a year. */
export function listChartBars(period: EarningsPeriod, days: DayEarnings[]): ChartBar[] {
  const ranges =
    period.unit === 'year'
      ? Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
          getMonthRange(addLocalMonths(period.startDate, index)),
        )
      : listDates(period).map((date) => ({ startDate: date, endDate: date }));

  return ranges.map((range) => {
    const bar = { ...range, earnedMinorUnits: 0, pendingMinorUnits: 0, lessonCount: 0 };
    for (const day of days.filter(({ date }) => containsDate(range, date))) {
      const pending = sumPending(day);
      bar.earnedMinorUnits += day.earned.netMinorUnits;
      bar.pendingMinorUnits += pending.netMinorUnits;
      bar.lessonCount += day.earned.lessonCount + pending.lessonCount;
    }
    return bar;
  });
}

/** The smallest round amount that is at least as high as every bar. */
export function getChartMaximum(bars: ChartBar[]): number {
  const highestMinorUnits = Math.max(1, ...bars.map((bar) => bar.earnedMinorUnits + bar.pendingMinorUnits));
  const stepMinorUnits = 10 ** Math.max(String(highestMinorUnits).length - 2, 0);
  return Math.ceil(highestMinorUnits / stepMinorUnits) * stepMinorUnits;
}
