import type { StudentListItem } from '../../database/studentList';
import { countDaysBetween, toLocalDate, type LocalDate } from '../../domain/localDate';
import { capitalizeText, type Formatters } from '../../i18n/Formatters';
import type { Translate } from '../../i18n/translator';

const MAX_RELATIVE_DAY_COUNT = 99;

interface SubtitleContext {
  t: Translate;
  formatters: Formatters;
  nowMs: number;
}

function formatNextLesson(startTimeMs: number, { t, formatters, nowMs }: SubtitleContext): string {
  if (startTimeMs <= nowMs) return t('students.inLesson');
  const date = toLocalDate(startTimeMs);
  const todayDate = toLocalDate(nowMs);
  const dayCount = countDaysBetween(todayDate, date);
  const dayText =
    dayCount >= 2 && dayCount < 7
      ? formatters.formatDate(date, 'shortWeekday')
      : formatters.formatRelativeDate(date, todayDate);
  return `${capitalizeText(dayText)} ${formatters.formatTime(startTimeMs)}`;
}

function formatLastLesson(date: LocalDate, { t, formatters, nowMs }: SubtitleContext): string {
  const dayCount = countDaysBetween(date, toLocalDate(nowMs));
  if (dayCount <= 0) return t('students.lastLessonToday');
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? t('students.lastLessonDays', { count: dayCount })
    : t('students.lastLessonDate', { date: formatters.formatDate(date, 'dayMonthYear') });
}

/** The platform and the next lesson, or the last lesson when nothing is booked. */
export function formatStudentSubtitle(
  student: Pick<StudentListItem, 'platform' | 'nextLessonStartMs' | 'latestBookingDate'>,
  context: SubtitleContext,
): string {
  const { platform, nextLessonStartMs, latestBookingDate } = student;
  if (nextLessonStartMs === null && latestBookingDate !== null)
    return formatLastLesson(latestBookingDate, context);

  const lessonText =
    nextLessonStartMs === null
      ? context.t('students.noLessons')
      : formatNextLesson(nextLessonStartMs, context);
  return platform ? `${context.t(`common.platforms.${platform}`)} · ${lessonText}` : lessonText;
}
