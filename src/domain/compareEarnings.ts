import type { EarningsLesson } from './calculateEarnings';
import type { LocalDate } from './localDate';

export interface MonthChange {
  monthStartDate: LocalDate;
  currencyCode: string;
  previousNetMinorUnits: number;
  nextNetMinorUnits: number;
}

export interface EarningsChange {
  changedLessonCount: number;
  /** The part of `changedLessonCount` that had no price. */
  newlyPricedLessonCount: number;
  /** Newest first. */
  months: MonthChange[];
}

function hasSamePricing(first: EarningsLesson, second: EarningsLesson | undefined): boolean {
  return (
    first.platform === second?.platform &&
    first.amount?.currencyCode === second.amount?.currencyCode &&
    first.amount?.grossMinorUnits === second.amount?.grossMinorUnits &&
    first.amount?.netMinorUnits === second.amount?.netMinorUnits
  );
}

/** Compares the same lessons before and after an edit. */
export function compareEarnings(
  previousLessons: EarningsLesson[],
  nextLessons: EarningsLesson[],
): EarningsChange {
  const months = new Map<string, MonthChange>();
  function addToMonths(
    lessons: EarningsLesson[],
    field: 'previousNetMinorUnits' | 'nextNetMinorUnits',
  ): void {
    for (const { localDate, amount } of lessons) {
      if (!amount) continue;
      const { currencyCode, netMinorUnits } = amount;
      const monthStartDate = `${localDate.slice(0, 7)}-01`;
      const key = monthStartDate + currencyCode;
      const month = months.get(key) ?? {
        monthStartDate,
        currencyCode,
        previousNetMinorUnits: 0,
        nextNetMinorUnits: 0,
      };
      month[field] += netMinorUnits;
      months.set(key, month);
    }
  }
  addToMonths(previousLessons, 'previousNetMinorUnits');
  addToMonths(nextLessons, 'nextNetMinorUnits');

  const nextLessonsById = new Map(nextLessons.map((lesson) => [lesson.id, lesson]));
  const changedLessons = previousLessons.filter(
    (lesson) => !hasSamePricing(lesson, nextLessonsById.get(lesson.id)),
  );
  return {
    changedLessonCount: changedLessons.length,
    newlyPricedLessonCount: changedLessons.filter((lesson) => lesson.amount === null).length,
    months: [...months.values()]
      .filter((month) => month.previousNetMinorUnits !== month.nextNetMinorUnits)
      .sort((first, second) => second.monthStartDate.localeCompare(first.monthStartDate)),
  };
}
