import { useTranslation } from 'react-i18next';
import type { UnpaidGroup } from '../../database/unpaid';
import { sumByCurrency } from '../../domain/sumByCurrency';
import { useFormatters } from '../../stores/useFormatters';
import { formatUnpaidCounts } from './formatUnpaidCounts';

/** `totalTexts` has one entry per currency. `countText` names the lessons that the totals omit for lack of a price. */
export function useUnpaidSummary(groups: UnpaidGroup[]): { totalTexts: string[]; countText: string } {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const totals = sumByCurrency(groups.flatMap((group) => group.amount ?? []));
  if (totals.length === 0)
    return { totalTexts: [t('prices.noPrice')], countText: formatUnpaidCounts(t, groups) };

  const unpricedCount = groups.reduce((sum, group) => sum + (group.amount ? 0 : group.lessonCount), 0);
  const countTexts = [
    formatUnpaidCounts(
      t,
      groups.filter((group) => group.amount),
    ),
  ];
  if (unpricedCount > 0) countTexts.push(t('earnings.unpriced', { count: unpricedCount }));
  return { totalTexts: totals.map(formatMoney), countText: countTexts.join(' · ') };
}
