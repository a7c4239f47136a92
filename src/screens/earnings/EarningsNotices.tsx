import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EarningsOverview } from '../../database/earningsOverview';
import { sumByCurrency } from '../../domain/sumByCurrency';
import { useFormatters } from '../../stores/useFormatters';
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
  const unpaidCounts = {
    lessonCount: unpaidBalances.reduce((sum, balance) => sum + balance.lessonCount, 0),
    packageCount: unpaidBalances.reduce((sum, balance) => sum + balance.packageCount, 0),
  };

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
          label={`${t('earnings.unpaidAmount', { amount: unpaidText })} · ${formatUnpaidCounts(t, unpaidCounts)}`}
          onPress={() => navigation.navigate('Unpaid')}
        />
      )}
      {unpricedLessonCount > 0 && (
        <Notice
          icon={Tag}
          label={t('earnings.unpriced', { count: unpricedLessonCount })}
          onPress={() => navigation.navigate('EarningsLessons', { startDate, endDate, filter: 'unpriced' })}
        />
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
