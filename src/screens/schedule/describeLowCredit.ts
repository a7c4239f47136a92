import type { AgendaLesson } from '../../database/schedule';
import type { Translate } from '../../i18n/translator';

/** "1 left", or null unless the student's package is due for renewal. */
export function describeLowCredit(t: Translate, { lowCreditCount }: AgendaLesson): string | null {
  return lowCreditCount === undefined ? null : t('schedule.creditLeft', { count: lowCreditCount });
}
