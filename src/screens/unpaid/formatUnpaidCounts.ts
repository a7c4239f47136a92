import type { Translate } from '../../i18n/translator';

/** "2 lessons, 1 package", without a part whose count is zero. */
export function formatUnpaidCounts(
  t: Translate,
  { lessonCount, packageCount }: { lessonCount: number; packageCount: number },
): string {
  return [
    lessonCount > 0 && t('common.lessonCount', { count: lessonCount }),
    packageCount > 0 && t('unpaid.packageCount', { count: packageCount }),
  ]
    .filter(Boolean)
    .join(', ');
}
