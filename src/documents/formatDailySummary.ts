import type { BriefingPoints } from '../database/briefing';
import type { DailySummary } from '../database/dailySummary';
import type { LessonSummary } from '../database/lessonSummaries';
import { MINUTE_MS } from '../domain/localDate';
import type { NoteTextField } from '../domain/noteContent';
import { capitalizeText } from '../i18n/Formatters';
import { getErrorTagLabel } from '../i18n/getErrorTagLabel';
import type { DocumentContext } from './DocumentContext';

export interface SummaryPoint {
  field: NoteTextField;
  label: string;
  text: string;
  /** The labels that `text` joins, for a renderer that shows them as badges. */
  tagLabels?: string[];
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
  const tagLabels = topErrors.map(({ errorTag }) => getErrorTagLabel(t, errorTag));

  const summaryPoints: SummaryPoint[] = [
    { field: 'planText', label: t('dailySummary.plan'), text: planText },
    {
      field: 'coveredText',
      label: t('dailySummary.lastLesson', { date: previousDateText }),
      text: previousLesson?.coveredText ?? '',
    },
    { field: 'homeworkText', label: t('common.noteFields.homeworkText'), text: homeworkLines.join('\n') },
    {
      field: 'errorsText',
      label: t('dailySummary.errors'),
      text: tagLabels.join(', '),
      tagLabels,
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
