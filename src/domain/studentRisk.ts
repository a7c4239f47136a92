const MIN_REGULAR_LESSON_COUNT = 2;
export const SNOOZE_DURATION_DAYS = 30;

/** The sections of the At Risk screen, in display order. Only "atRisk" counts in badges and filters. */
export const RISK_CATEGORIES = ['atRisk', 'singleLesson', 'snoozed'] as const;
export type RiskCategory = (typeof RISK_CATEGORIES)[number];

/** Categorizes a student who has at least one held lesson and has stopped booking. */
export function getRiskCategory(
  { heldLessonCount, snoozedUntilMs }: { heldLessonCount: number; snoozedUntilMs: number | null },
  nowMs: number,
): RiskCategory {
  if (snoozedUntilMs !== null && snoozedUntilMs > nowMs) return 'snoozed';
  return heldLessonCount >= MIN_REGULAR_LESSON_COUNT ? 'atRisk' : 'singleLesson';
}
