export type ErrorTrend = 'rising' | 'falling' | 'steady';

interface ErrorCounts {
  count: number;
  lessonCount: number;
  previousCount: number;
  previousLessonCount: number;
}

/** Compares rates, because the earlier period can have fewer lessons. Returns null when it has none. */
export function getErrorTrend({
  count,
  lessonCount,
  previousCount,
  previousLessonCount,
}: ErrorCounts): ErrorTrend | null {
  if (previousLessonCount === 0) return null;
  const rateDifference = count * previousLessonCount - previousCount * lessonCount;
  if (rateDifference === 0) return 'steady';
  return rateDifference > 0 ? 'rising' : 'falling';
}
