import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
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
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/theme/tokens';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { formatUnpaidCounts } from '../unpaid/formatUnpaidCounts';

function Notice({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.notice}>
      <Icon icon={icon} size={19} color="warning" />
      <Text variant="bodyStrong" color="warning" style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} size={17} color="warning" />
    </Touchable>
  );
}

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
          ? navigation.navigate('PriceForm')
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
          label={`${toConfirmLabel} · ${t('common.lessonCount', { count: toConfirmLessonCount })}`}
          onPress={() => navigation.navigate('EarningsLessons', { startDate, endDate, filter: 'toConfirm' })}
        />
      )}
      {unpaidBalances.length > 0 && (
        <Notice
          icon={Wallet}
          label={`${t('earnings.unpaidAmount', { amount: unpaidText })} · ${formatUnpaidCounts(t, unpaidBalances)}`}
          onPress={() => navigation.navigate('Unpaid')}
        />
      )}
      {unpricedLessonCount > 0 && (
        <UnpricedNotice range={{ startDate, endDate }} lessonCount={unpricedLessonCount} />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.warningMuted,
  },
  label: { flex: 1, fontSize: 15 },
}));
