import { indexByKey } from './indexByKey';
import type { LessonAmount } from './lessonAmount';
import type { EarningsCategory } from './lessonCharge';
import type { LessonStatus } from './lessonStatus';
import { HOUR_MS, type LocalDate } from './localDate';
import type { TeachingPlatform } from './platform';

/** A scheduled or charged lesson. */
export interface EarningsLesson {
  id: string;
  studentId: string;
  studentName: string;
  platform: TeachingPlatform;
  startTimeMs: number;
  endTimeMs: number;
  localDate: LocalDate;
  status: LessonStatus;
  category: EarningsCategory;
  amount: LessonAmount | null;
}

export interface Total {
  lessonCount: number;
  netMinorUnits: number;
  commissionMinorUnits: number;
  durationMs: number;
}

export type CategoryTotals = Record<EarningsCategory, Total>;

export interface StudentEarnings extends CategoryTotals {
  studentId: string;
  studentName: string;
  /** Of the latest earned lesson, or of the first lesson when none is earned. */
  representativeAmount: LessonAmount;
}

export interface PlatformEarnings extends CategoryTotals {
  platform: TeachingPlatform;
}

export interface DayEarnings extends CategoryTotals {
  date: LocalDate;
}

export interface CurrencyEarnings extends CategoryTotals {
  currencyCode: string;
  days: DayEarnings[];
  students: StudentEarnings[];
  platforms: PlatformEarnings[];
}

export interface Earnings {
  /** Ordered by lesson count, descending. Empty when no lesson of the period has a price. */
  currencies: CurrencyEarnings[];
  unpricedLessonCount: number;
  /** Includes lessons with no price. */
  toConfirmLessonCount: number;
}

type PricedLesson = EarningsLesson & { amount: LessonAmount };
type LessonGroup = [PricedLesson, ...PricedLesson[]];

function createTotal(): Total {
  return { lessonCount: 0, netMinorUnits: 0, commissionMinorUnits: 0, durationMs: 0 };
}

function sumLessons(lessons: PricedLesson[]): CategoryTotals {
  const totals = { earned: createTotal(), toConfirm: createTotal(), upcoming: createTotal() };
  for (const { category, amount, startTimeMs, endTimeMs } of lessons) {
    const total = totals[category];
    total.lessonCount += 1;
    total.netMinorUnits += amount.netMinorUnits;
    total.commissionMinorUnits += amount.commissionMinorUnits;
    total.durationMs += endTimeMs - startTimeMs;
  }
  return totals;
}

function groupLessons(lessons: PricedLesson[], getKey: (lesson: PricedLesson) => string): LessonGroup[] {
  return [...indexByKey(lessons, getKey).values()];
}

/** The net amount and lesson count that are not earned yet. */
export function sumPending({
  toConfirm,
  upcoming,
}: CategoryTotals): Pick<Total, 'lessonCount' | 'netMinorUnits'> {
  return {
    lessonCount: toConfirm.lessonCount + upcoming.lessonCount,
    netMinorUnits: toConfirm.netMinorUnits + upcoming.netMinorUnits,
  };
}

function compareByNetAmount(first: CategoryTotals, second: CategoryTotals): number {
  return (
    second.earned.netMinorUnits - first.earned.netMinorUnits ||
    sumPending(second).netMinorUnits - sumPending(first).netMinorUnits
  );
}

function calculateStudentEarnings(lessons: LessonGroup): StudentEarnings {
  const lesson = lessons.filter(({ category }) => category === 'earned').pop() ?? lessons[0];
  const { studentId, studentName, amount } = lesson;
  return { studentId, studentName, representativeAmount: amount, ...sumLessons(lessons) };
}

function calculateCurrencyEarnings(lessons: LessonGroup): CurrencyEarnings {
  return {
    currencyCode: lessons[0].amount.currencyCode,
    ...sumLessons(lessons),
    days: groupLessons(lessons, (lesson) => lesson.localDate).map((group) => ({
      date: group[0].localDate,
      ...sumLessons(group),
    })),
    students: groupLessons(lessons, (lesson) => lesson.studentId)
      .map(calculateStudentEarnings)
      .sort(compareByNetAmount),
    platforms: groupLessons(lessons, (lesson) => lesson.platform)
      .map((group) => ({ platform: group[0].platform, ...sumLessons(group) }))
      .sort(compareByNetAmount),
  };
}

/** `lessons` must be in chronological order. Currencies are never added together. */
export function calculateEarnings(lessons: EarningsLesson[]): Earnings {
  const pricedLessons = lessons.filter((lesson): lesson is PricedLesson => lesson.amount !== null);
  return {
    currencies: groupLessons(pricedLessons, (lesson) => lesson.amount.currencyCode)
      .sort((first, second) => second.length - first.length)
      .map(calculateCurrencyEarnings),
    unpricedLessonCount: lessons.length - pricedLessons.length,
    toConfirmLessonCount: lessons.filter((lesson) => lesson.category === 'toConfirm').length,
  };
}

/** Returns null when `total` has no duration. */
export function calculateHourlyNet({ netMinorUnits, durationMs }: Total): number | null {
  return durationMs > 0 ? Math.round((netMinorUnits * HOUR_MS) / durationMs) : null;
}
