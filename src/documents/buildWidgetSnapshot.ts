import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Money } from '../domain/currency';
import { toLocalDate } from '../domain/localDate';
import type { Formatters } from '../i18n/Formatters';
import { getTranslator } from '../i18n/translator';
import type { AccentColor, SpokenEarnings, WidgetSnapshot } from '../services/WidgetBridge';
import { buildWidgetEntries, listRemainingLessons, type WidgetSchedule } from './buildWidgetEntries';

interface SnapshotInput extends WidgetSchedule {
  /** This month's net earnings so far, one amount per currency. */
  netAmounts: Money[];
  accentColor: AccentColor;
}

function formatEarnings(netAmounts: Money[], month: string, formatters: Formatters): string {
  const t = getTranslator(formatters.language);
  const amountTexts = netAmounts
    .filter((money) => money.amountMinorUnits !== 0)
    .map(formatters.formatShortMoney);
  const last = amountTexts.pop();
  if (last === undefined) return t('widgets.noEarnings', { month });
  const amounts =
    amountTexts.length === 0 ? last : t('widgets.amountList', { others: amountTexts.join(', '), last });
  return t('widgets.earnings', { month, amounts });
}

function buildSpokenEarnings({ netAmounts, nowMs, formatters }: SnapshotInput): SpokenEarnings {
  return {
    text: formatEarnings(netAmounts, formatters.formatDate(toLocalDate(nowMs), 'month'), formatters),
    expiryTimeMs: addMonths(startOfMonth(nowMs), 1).getTime(),
    expiredText: getTranslator(formatters.language)('widgets.earningsExpired'),
  };
}

export function buildWidgetSnapshot(input: SnapshotInput): WidgetSnapshot {
  const entries = buildWidgetEntries(input);
  const [nextLesson] = listRemainingLessons(input.lessons, input.nowMs);
  return {
    nextLesson: nextLesson
      ? {
          student: nextLesson.studentName,
          start: new Date(nextLesson.startTimeMs).toISOString(),
          end: new Date(nextLesson.endTimeMs).toISOString(),
        }
      : null,
    todayCount: entries[0]?.todayCount ?? 0,
    entries,
    accentColor: input.accentColor,
    earnings: buildSpokenEarnings(input),
  };
}
