import type { LessonSummary } from '../../database/lessonSummaries';
import { capitalizeText } from '../../i18n/Formatters';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';

/** "Today, 10:00–10:50". The caller must be an observer. */
export function useLessonTimeText(lesson: LessonSummary): string {
  const { formatRelativeDate, formatTimeRange } = useFormatters();
  const { clock } = useStores();
  return `${capitalizeText(formatRelativeDate(lesson.localDate, clock.todayDate))}, ${formatTimeRange(lesson)}`;
}
