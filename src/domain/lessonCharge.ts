import type { ConfirmedLessonStatus, LessonStatus } from './lessonStatus';

export type EarningsCategory = 'earned' | 'toConfirm' | 'upcoming';

interface ChargeableLesson {
  status: LessonStatus;
  isCharged: boolean;
  startTimeMs: number;
  endTimeMs: number;
}

export function isChargedByDefault(status: ConfirmedLessonStatus): boolean {
  return status === 'held';
}

/** Returns null for a lesson that is in no total. */
export function getEarningsCategory(lesson: ChargeableLesson, nowMs: number): EarningsCategory | null {
  if (lesson.status === 'scheduled') return lesson.endTimeMs <= nowMs ? 'toConfirm' : 'upcoming';
  if (!lesson.isCharged) return null;
  // Tutors often save the note in the last minutes, so a held lesson counts from its start.
  const earnedTimeMs = lesson.status === 'held' ? lesson.startTimeMs : lesson.endTimeMs;
  return earnedTimeMs <= nowMs ? 'earned' : 'upcoming';
}

/** A lesson with its own price, or one that was paid separately, uses no package credit. */
export function canUsePackageCredit(lesson: {
  overridePriceMinorUnits: number | null;
  paidAtMs: number | null;
}): boolean {
  return lesson.overridePriceMinorUnits === null && lesson.paidAtMs === null;
}
