import type { BriefingPoints } from '../database/briefing';
import type { NotificationPlanData } from '../database/notificationPlan';
import { formatDeepLink, type DeepLink } from '../domain/deepLinks';
import type { NotificationKind, PlannedNotification } from '../domain/notification';
import type { PlanEntry, PlanningLesson } from '../domain/planNotifications';
import type { Formatters } from '../i18n/Formatters';
import { getErrorTagLabel } from '../i18n/getErrorTagLabel';
import { getTranslator } from '../i18n/translator';

const MAX_PLAN_LENGTH = 140;
const MAX_SUMMARY_LESSON_COUNT = 6;

interface NotificationContent {
  kind: NotificationKind;
  title: string;
  body: string;
  link: DeepLink;
}

/** Cuts between code points, because a lone surrogate does not survive conversion to a native string. */
function shortenPlan(planText: string): string {
  const characters = [...planText.replace(/\s+/g, ' ').trim()];
  return characters.slice(0, MAX_PLAN_LENGTH).join('') + (characters.length > MAX_PLAN_LENGTH ? '…' : '');
}

function formatReminderBody(points: BriefingPoints | undefined, { language }: Formatters): string {
  const t = getTranslator(language);
  const topError = points?.topErrors[0];
  const lines = [
    points?.planText && t('notifications.reminderPlan', { plan: shortenPlan(points.planText) }),
    topError && t('notifications.reminderError', { error: getErrorTagLabel(t, topError.errorTag) }),
  ];
  return lines.filter(Boolean).join('\n') || t('notifications.reminderFallback');
}

function formatSummaryBody(lessons: PlanningLesson[], { language, formatTime }: Formatters): string {
  const t = getTranslator(language);
  const items = lessons
    .slice(0, MAX_SUMMARY_LESSON_COUNT)
    .map(({ startTimeMs, studentName }) => `${formatTime(startTimeMs)} ${studentName}`);
  const omittedCount = lessons.length - items.length;
  if (omittedCount > 0) items.push(t('notifications.moreLessons', { count: omittedCount }));
  return items.join(' · ');
}

function formatContent(
  entry: PlanEntry,
  pointsByLessonId: Map<string, BriefingPoints>,
  formatters: Formatters,
): NotificationContent {
  const t = getTranslator(formatters.language);
  switch (entry.type) {
    case 'lessonReminder': {
      const { id: lessonId, studentName, startTimeMs } = entry.lesson;
      return {
        kind: 'lessonReminder',
        title: t('notifications.reminderTitle', {
          name: studentName,
          time: formatters.formatTime(startTimeMs),
        }),
        body: formatReminderBody(pointsByLessonId.get(lessonId), formatters),
        link: { target: 'briefing', lessonId },
      };
    }
    case 'notePrompt':
      return {
        kind: 'notePrompt',
        title: t('notifications.promptTitle', { name: entry.lesson.studentName }),
        body: t('notifications.promptBody'),
        link: { target: 'note', lessonId: entry.lesson.id },
      };
    case 'eveningSummary':
    case 'morningSummary':
      return {
        kind: 'summary',
        title: t(
          entry.type === 'eveningSummary' ? 'notifications.eveningTitle' : 'notifications.morningTitle',
          {
            count: entry.lessons.length,
          },
        ),
        body: formatSummaryBody(entry.lessons, formatters),
        link: { target: 'summary', date: entry.date },
      };
    case 'renewal':
      return {
        kind: 'renewal',
        title: t('notifications.renewalTitle', { name: entry.renewal.studentName }),
        body: t('notifications.renewalBody'),
        link: { target: 'package', studentId: entry.renewal.studentId },
      };
    case 'reopenPrompt':
      return {
        kind: 'lessonReminder',
        title: t('notifications.reopenTitle'),
        body: t('notifications.reopenBody'),
        link: { target: 'today' },
      };
  }
}

export function formatNotifications(
  { upcomingEntries, pointsByLessonId }: NotificationPlanData,
  formatters: Formatters,
): PlannedNotification[] {
  return upcomingEntries.map((entry) => {
    const { link, ...content } = formatContent(entry, pointsByLessonId, formatters);
    return {
      id: entry.id,
      triggerTimeMs: entry.triggerTimeMs,
      timeZoneOffsetMinutes: new Date(entry.triggerTimeMs).getTimezoneOffset(),
      ...content,
      url: formatDeepLink(link),
      hasMarkHeldAction: entry.type === 'notePrompt' && entry.lesson.status === 'scheduled',
    };
  });
}
