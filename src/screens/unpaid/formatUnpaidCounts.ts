import type { UnpaidCounts } from '../../database/unpaid';
import type { Translate } from '../../i18n/translator';

/** The sum of `counts` as "2 lessons, 1 package", without a part whose count is zero. */
export function formatUnpaidCounts(t: Translate, counts: UnpaidCounts[]): string {
  const lessonCount = counts.reduce((sum, entry) => sum + entry.lessonCount, 0);
  const packageCount = counts.reduce((sum, entry) => sum + entry.packageCount, 0);
  return [
    lessonCount > 0 && t('common.lessonCount', { count: lessonCount }),
    packageCount > 0 && t('unpaid.packageCount', { count: packageCount }),
  ]
    .filter(Boolean)
    .join(', ');
}
