import type { UnpaidItem } from '../database/unpaid';
import type { Translate } from '../i18n/translator';

export function describeUnpaidItem(item: UnpaidItem, t: Translate): string {
  if (item.kind === 'package') return t('statement.package', { count: item.lessonCount });
  if (item.status === 'cancelled') return t('statement.cancelledLesson');
  return item.status === 'noShow' ? t('statement.missedLesson') : t('statement.lesson');
}
