import type { FollowUpContent, MessageContent, MessageData, RenewalContent } from '../database/messageData';
import type { UnpaidStatement } from '../database/unpaid';
import { countDaysBetween, type LocalDate } from '../domain/localDate';
import { getErrorTagLabel } from '../i18n/getErrorTagLabel';
import { describeUnpaidItem } from './describeUnpaidItem';
import type { DocumentContext } from './DocumentContext';

/** A longer list belongs in the PDF statement. */
const MAX_LISTED_ITEM_COUNT = 10;

/** "Lucía" for "Lucía Ortega" and for "Ortega, Lucía". A name that starts with a title or an initial stays whole. */
function getGivenName(name: string): string {
  const [firstWord = ''] = name
    .slice(name.indexOf(',') + 1)
    .trim()
    .split(/\s+/);
  return firstWord === '' || firstWord.endsWith('.') ? name : firstWord;
}

// Note text is concatenated and never interpolated, so that i18next cannot read placeholders in it.
function formatSection(heading: string, texts: string[]): string {
  const lines = texts.map((text) => text.trim()).filter(Boolean);
  return lines.length > 0 ? [heading, ...lines].join('\n') : '';
}

function composeFollowUpOpening(
  content: FollowUpContent,
  todayDate: LocalDate,
  { t, formatters }: DocumentContext,
): string {
  const date = formatters.formatDate(content.lessonDate, 'long');
  if (content.status === 'cancelled' || content.status === 'noShow')
    return t('messages.followUp.missed', { date });
  const elapsedDayCount = countDaysBetween(content.lessonDate, todayDate);
  if (elapsedDayCount === 0) return t('messages.followUp.thanksToday');
  return elapsedDayCount === 1
    ? t('messages.followUp.thanksYesterday')
    : t('messages.followUp.thanksOnDate', { date });
}

function composeFollowUp(content: FollowUpContent, todayDate: LocalDate, context: DocumentContext): string[] {
  const { t, formatters } = context;
  const tagLines = content.errorTags.map((errorTag) => `• ${getErrorTagLabel(t, errorTag)}`);
  return [
    composeFollowUpOpening(content, todayDate, context),
    formatSection(t('messages.followUp.covered'), [content.coveredText]),
    formatSection(t('messages.followUp.errors'), [...tagLines, content.errorsText]),
    formatSection(t('messages.followUp.homework'), [content.homeworkText]),
    formatSection(t('messages.followUp.plan'), [content.planText]),
    content.nextLessonDate
      ? t('messages.followUp.closingWithDate', {
          date: formatters.formatDate(content.nextLessonDate, 'long'),
        })
      : t('messages.followUp.closing'),
  ];
}

function composeRenewal(
  { remainingLessonCount, latestPackage }: RenewalContent,
  { t, formatters }: DocumentContext,
): string[] {
  return [
    remainingLessonCount === 0
      ? t('messages.renewal.finished')
      : t('messages.renewal.remaining', { count: remainingLessonCount }),
    latestPackage && latestPackage.price.amountMinorUnits > 0
      ? t('messages.renewal.offer', {
          count: latestPackage.lessonCount,
          price: formatters.formatShortMoney(latestPackage.price),
        })
      : t('messages.renewal.question'),
    t('messages.renewal.closing'),
  ];
}

function composePaymentReminder(
  { items, totals }: UnpaidStatement,
  { t, formatters }: DocumentContext,
): string[] {
  const itemLines = (items.length > MAX_LISTED_ITEM_COUNT ? [] : items).map(
    (item) =>
      `• ${formatters.formatDate(item.date, 'dayMonth')} · ${describeUnpaidItem(item, t)} · ${formatters.formatMoney(item.amount)}`,
  );
  return [
    t('messages.paymentReminder.opening', { total: totals.map(formatters.formatMoney).join(' + ') }),
    itemLines.join('\n'),
    t('messages.paymentReminder.closing'),
  ];
}

function composeParagraphs(
  content: MessageContent,
  todayDate: LocalDate,
  context: DocumentContext,
): string[] {
  const { t } = context;
  switch (content.kind) {
    case 'followUp':
      return composeFollowUp(content, todayDate, context);
    case 'winBack':
      return [
        t('messages.winBack.opening'),
        formatSection(t('messages.winBack.plan'), [content.planText]),
        t('messages.winBack.closing'),
      ];
    case 'renewal':
      return composeRenewal(content, context);
    case 'paymentReminder':
      return composePaymentReminder(content.statement, context);
  }
}

export function composeMessage(
  { student, content }: MessageData,
  todayDate: LocalDate,
  context: DocumentContext,
): string {
  return [
    context.t('messages.greeting', { name: getGivenName(student.name) }),
    ...composeParagraphs(content, todayDate, context),
    getGivenName(context.tutorName),
  ]
    .filter(Boolean)
    .join('\n\n');
}
