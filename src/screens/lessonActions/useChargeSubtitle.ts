import { useTranslation } from 'react-i18next';
import { findLessonCharge, type LessonCharge } from '../../database/lessonCharges';
import type { Translate } from '../../i18n/translator';
import { useLiveQuery } from '../../stores/useLiveQuery';

/** Says how the lesson is paid. It names no amount, because a student may see it. */
export function formatChargeSubtitle(t: Translate, charge: LessonCharge, isCharged: boolean): string {
  const { remainingCreditCount, platform } = charge;
  if (!isCharged)
    return t(remainingCreditCount === null ? 'lessonActions.notCounted' : 'lessonActions.noCreditUsed');
  if (remainingCreditCount !== null) return t('lessonActions.fromPackage', { count: remainingCreditCount });
  if (charge.overridePriceMinorUnits !== null)
    return t(charge.isTrial ? 'lessonActions.atTrialPrice' : 'lessonActions.atOwnPrice');
  if (charge.priceMinorUnits === null) return t('lessonActions.noPriceYet');
  if (platform === 'private' || platform === 'other') return t('lessonActions.atUsualPrice');
  return t('lessonActions.throughPlatform', { platform: t(`common.platforms.${platform}`) });
}

/** The subtitle of a "Charged" switch, such as "From package · 2 left after this". undefined while loading. */
export function useChargeSubtitle({
  lessonId,
  isCharged,
}: {
  lessonId: string;
  isCharged: boolean;
}): string | undefined {
  const { t } = useTranslation();
  const charge = useLiveQuery(findLessonCharge, { lessonId }).data;
  return charge ? formatChargeSubtitle(t, charge, isCharged) : undefined;
}
