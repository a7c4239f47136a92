import type { ProgressReport } from '../database/progressReport';
import { countDaysBetween, type DateRange } from '../domain/localDate';
import type { Formatters } from '../i18n/Formatters';
import { getErrorTagLabel } from '../i18n/getErrorTagLabel';
import type { DocumentContext } from './DocumentContext';

const YEAR_DAY_COUNT = 365;

/** The text of a report in one language. The image and the PDF both render this. */
export interface FormattedReport {
  rangeText: string;
  statistics: { value: string; label: string }[];
  improvements: { id: string; label: string; changeText: string }[];
  practiceAreas: { id: string; label: string; count: number; maxCount: number }[];
  topics: { id: string; dateText: string; text: string }[];
}

function formatReportRange({ startDate, endDate }: DateRange, { formatDate }: Formatters): string {
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isOneYear ? 'dayMonth' : 'dayMonthYear')} – ${formatDate(endDate, 'dayMonthYear')}`;
}

/** The year is omitted when a day and a month identify every date of the range. */
export function getRangeDateStyle({ startDate, endDate }: DateRange): 'dayMonth' | 'dayMonthYear' {
  return countDaysBetween(startDate, endDate) < YEAR_DAY_COUNT ? 'dayMonth' : 'dayMonthYear';
}

function listStatistics(
  report: ProgressReport,
  { t, formatters }: DocumentContext,
): FormattedReport['statistics'] {
  const { lessonCount, totalMinutes, doneHomeworkCount, dueHomeworkCount } = report;
  const homeworkStatistic = {
    value: t('report.document.homeworkRatio', { done: doneHomeworkCount, total: dueHomeworkCount }),
    label: t('report.document.homeworkDone'),
  };
  return [
    {
      value: formatters.formatNumber(lessonCount),
      label: t('report.document.lessons', { count: lessonCount }),
    },
    {
      value:
        totalMinutes < 60
          ? formatters.formatDuration(totalMinutes)
          : t('common.hours', { hours: formatters.formatNumber(totalMinutes / 60) }),
      label: t('report.document.practiceTime'),
    },
    ...(dueHomeworkCount > 0 ? [homeworkStatistic] : []),
  ];
}

export function formatReport(report: ProgressReport, context: DocumentContext): FormattedReport {
  const { t, formatters } = context;
  const dateStyle = getRangeDateStyle(report.range);
  return {
    rangeText: formatReportRange(report.range, formatters),
    statistics: listStatistics(report, context),
    improvements: report.improvements.map(({ errorTag, earlierCount, laterCount }) => ({
      id: errorTag.id,
      label: getErrorTagLabel(t, errorTag),
      changeText: `${earlierCount} → ${laterCount}`,
    })),
    practiceAreas: report.practiceAreas.map(({ errorTag, totalCount }) => ({
      id: errorTag.id,
      label: getErrorTagLabel(t, errorTag),
      count: totalCount,
      maxCount: report.lessonCount,
    })),
    topics: report.topics.map(({ lessonId, date, text }) => ({
      id: lessonId,
      dateText: formatters.formatDate(date, dateStyle),
      text,
    })),
  };
}
