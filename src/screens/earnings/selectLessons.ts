import type { EarningsLesson } from '../../domain/calculateEarnings';
import type { DateRange } from '../../domain/localDate';
import type { TeachingPlatform } from '../../domain/platform';

/** The lessons behind one figure of the Earnings screen. */
export interface LessonSelection extends DateRange {
  studentId?: string;
  platform?: TeachingPlatform;
  currencyCode?: string;
  filter?: 'toConfirm' | 'unpriced';
}

export function selectLessons(lessons: EarningsLesson[], selection: LessonSelection): EarningsLesson[] {
  const { studentId, platform, currencyCode, filter } = selection;
  return lessons.filter(
    (lesson) =>
      (!studentId || lesson.studentId === studentId) &&
      (!platform || lesson.platform === platform) &&
      (!currencyCode || !lesson.amount || lesson.amount.currencyCode === currencyCode) &&
      (filter !== 'toConfirm' || lesson.category === 'toConfirm') &&
      (filter !== 'unpriced' || lesson.amount === null),
  );
}
