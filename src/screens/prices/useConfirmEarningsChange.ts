import { useTranslation } from 'react-i18next';
import type { DatabaseOperation } from '../../database/Database';
import { previewEarningsChange } from '../../database/previewEarningsChange';
import type { EarningsChange, MonthChange } from '../../domain/compareEarnings';
import { capitalizeText } from '../../i18n/Formatters';
import { useFormatters } from '../../stores/useFormatters';
import { useServices, useStores } from '../../stores/useStores';

const MAX_LISTED_MONTH_COUNT = 4;

interface EarningsChangeRequest {
  studentId: string;
  /** Runs once for the preview and is rolled back. The caller writes it after confirmation. */
  mutation: DatabaseOperation<unknown>;
  /** Asks even when the only affected lessons had no price, which a student's first price does not. */
  shouldAskForUnpriced?: boolean;
  /** Asks in every case, with this text first. */
  deletion?: { title: string; message: string };
}

/** The returned function resolves to true when no past lesson changes, or when the tutor accepts the change. */
export function useConfirmEarningsChange(): (request: EarningsChangeRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { database, clock } = useStores();
  const { dialogs } = useServices();

  function formatMonthChange({ monthStartDate, currencyCode, ...amounts }: MonthChange): string {
    return t('prices.monthChange', {
      month: capitalizeText(formatDate(monthStartDate, 'monthYear')),
      previous: formatMoney({ amountMinorUnits: amounts.previousNetMinorUnits, currencyCode }),
      next: formatMoney({ amountMinorUnits: amounts.nextNetMinorUnits, currencyCode }),
    });
  }

  function formatChange({ months, changedLessonCount }: EarningsChange): string {
    if (months.length === 0) return changedLessonCount > 0 ? t('prices.sameTotals') : '';
    const omittedCount = months.length - MAX_LISTED_MONTH_COUNT;
    return [
      t('prices.changedTotals'),
      ...months.slice(0, MAX_LISTED_MONTH_COUNT).map(formatMonthChange),
      ...(omittedCount > 0 ? [t('prices.moreTotals', { count: omittedCount })] : []),
    ].join('\n');
  }

  return async function confirmEarningsChange({ studentId, mutation, shouldAskForUnpriced, deletion }) {
    const change = await database.writeWithoutRevision((handle) =>
      previewEarningsChange(handle, { studentId, mutation, nowMs: clock.nowMs }),
    );
    const ignoredLessonCount = shouldAskForUnpriced ? 0 : change.newlyPricedLessonCount;
    if (!deletion && change.changedLessonCount === ignoredLessonCount) return true;

    return dialogs.requestConfirmation({
      title: deletion?.title ?? t('prices.changeTitle', { count: change.changedLessonCount }),
      message: [deletion?.message, formatChange(change)].filter(Boolean).join('\n\n'),
      confirmLabel: t(deletion ? 'common.delete' : 'prices.applyChange'),
      cancelLabel: t('common.cancel'),
      isDestructive: !!deletion,
    });
  };
}
