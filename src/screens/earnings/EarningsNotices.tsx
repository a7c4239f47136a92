import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EarningsOverview } from '../../database/earningsOverview';
import { listUnpricedStudents } from '../../database/unpricedStudents';
import type { DateRange } from '../../domain/localDate';
import { sumByCurrency } from '../../domain/sumByCurrency';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Notice } from '../../ui/Notice';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { formatUnpaidCounts } from '../unpaid/formatUnpaidCounts';

/** Opens the form for students who have never had a price, or else the lessons that no price covers. */
const UnpricedNotice = observer(function UnpricedNotice({
  range,
  lessonCount,
}: {
  range: DateRange;
  lessonCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { todayDate } = useStores().clock;
  const hasUnpricedStudents = !!useLiveQuery(listUnpricedStudents, { todayDate, range }).data?.length;
  return (
    <Notice
      icon={Tag}
      label={t('earnings.unpriced', { count: lessonCount })}
      onPress={() =>
        hasUnpricedStudents
          ? navigation.navigate('FirstPrices')
          : navigation.navigate('EarningsLessons', { ...range, filter: 'unpriced' })
      }
    />
  );
});

/** What needs the tutor's attention, in every currency. */
export function EarningsNotices({ overview }: { overview: EarningsOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { currencies, unpaidBalances, toConfirmLessonCount, unpricedLessonCount } = overview;
  const { startDate, endDate } = overview.period;
  const separator = useIsCompactLayout() ? '\n' : ' · ';

  const toConfirmText = currencies
    .filter(({ toConfirm }) => toConfirm.lessonCount > 0)
    .map(({ toConfirm, currencyCode }) =>
      formatMoney({ amountMinorUnits: toConfirm.netMinorUnits, currencyCode }),
    )
    .join(' + ');
  const toConfirmLabel = toConfirmText
    ? t('earnings.toConfirmAmount', { amount: toConfirmText })
    : t('earnings.categories.toConfirm');
  const unpaidText = sumByCurrency(unpaidBalances).map(formatMoney).join(' + ');

  return (
    <>
      {toConfirmLessonCount > 0 && (
        <Notice
          icon={CircleCheck}
          label={toConfirmLabel + separator + t('common.lessonCount', { count: toConfirmLessonCount })}
          onPress={() => navigation.navigate('EarningsLessons', { startDate, endDate, filter: 'toConfirm' })}
        />
      )}
      {unpaidBalances.length > 0 && (
        <Notice
          icon={Wallet}
          label={
            t('earnings.unpaidAmount', { amount: unpaidText }) +
            separator +
            formatUnpaidCounts(t, unpaidBalances)
          }
          onPress={() => navigation.navigate('Unpaid')}
        />
      )}
      {unpricedLessonCount > 0 && (
        <UnpricedNotice range={{ startDate, endDate }} lessonCount={unpricedLessonCount} />
      )}
    </>
  );
}
