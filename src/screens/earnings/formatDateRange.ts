import { addLocalDays, countDaysBetween, type DateRange } from '../../domain/localDate';
import { capitalizeText, type Formatters } from '../../i18n/Formatters';

/** Names a day, a whole month or a whole year, and gives both ends of any other range. */
export function formatDateRange({ startDate, endDate }: DateRange, { formatDate }: Formatters): string {
  if (startDate === endDate) return capitalizeText(formatDate(startDate, 'long'));
  const hasWholeMonths = startDate.endsWith('-01') && addLocalDays(endDate, 1).endsWith('-01');
  if (!hasWholeMonths) return `${formatDate(startDate, 'dayMonth')} – ${formatDate(endDate, 'dayMonthYear')}`;
  return countDaysBetween(startDate, endDate) > 31
    ? startDate.slice(0, 4)
    : capitalizeText(formatDate(startDate, 'monthYear'));
}
