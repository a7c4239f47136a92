import type { BriefingPoints } from '../database/briefing';
import type { DailySummary } from '../database/dailySummary';
import type { LessonSummary } from '../database/lessonSummaries';
import { MINUTE_MS } from '../domain/localDate';
import { capitalizeText } from '../i18n/Formatters';
import { getErrorTagLabel } from '../i18n/getErrorTagLabel';
import type { DocumentContext } from './DocumentContext';

export interface SummaryPoint {
  kind: 'plan' | 'covered' | 'homework' | 'errors';
  label: string;
  text: string;
}

/** The text of a daily summary. The screen and the PDF both render this. */
export interface FormattedDailySummary {
  dateText: string;
  totalsText: string;
  entries: { lesson: LessonSummary; detailText: string; points: SummaryPoint[] }[];
}

function listPoints(points: BriefingPoints, { t, formatters }: DocumentContext): SummaryPoint[] {
  const { planText, previousLesson, pendingHomework, pendingHomeworkCount, topErrors } = points;
  const omittedHomeworkCount = pendingHomeworkCount - pendingHomework.length;
  const homeworkLines = pendingHomework.map(({ text }) => (pendingHomework.length > 1 ? `• ${text}` : text));
  if (omittedHomeworkCount > 0)
    homeworkLines.push(t('dailySummary.moreHomework', { count: omittedHomeworkCount }));
  const previousDateText = previousLesson ? formatters.formatDate(previousLesson.localDate, 'dayMonth') : '';

  const summaryPoints: SummaryPoint[] = [
    { kind: 'plan', label: t('dailySummary.plan'), text: planText },
    {
      kind: 'covered',
      label: t('dailySummary.lastLesson', { date: previousDateText }),
      text: previousLesson?.coveredText ?? '',
    },
    { kind: 'homework', label: t('common.noteFields.homeworkText'), text: homeworkLines.join('\n') },
    {
      kind: 'errors',
      label: t('dailySummary.errors'),
      text: topErrors.map(({ errorTag }) => getErrorTagLabel(t, errorTag)).join(', '),
    },
  ];
  return summaryPoints.filter(({ text }) => text.trim() !== '');
}

export function formatDailySummary(
  { date, entries }: DailySummary,
  context: DocumentContext,
): FormattedDailySummary {
  const { t, formatters } = context;
  const totalDurationMs = entries.reduce((sum, { lesson }) => sum + lesson.endTimeMs - lesson.startTimeMs, 0);
  const durationText = formatters.formatDuration(Math.round(totalDurationMs / MINUTE_MS));
  return {
    dateText: capitalizeText(formatters.formatDate(date, 'long')),
    totalsText: `${t('common.lessonCount', { count: entries.length })} · ${durationText}`,
    entries: entries.map(({ lesson, points }) => ({
      lesson,
      detailText: [
        formatters.formatTimeRange(lesson),
        lesson.platform && t(`common.platforms.${lesson.platform}`),
      ]
        .filter(Boolean)
        .join(' · '),
      points: listPoints(points, context),
    })),
  };
}
