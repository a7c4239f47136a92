import Globe from 'lucide-react-native/icons/globe';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  sumPending,
  type CategoryTotals,
  type PlatformEarnings,
  type StudentEarnings,
} from '../../domain/calculateEarnings';
import { useFormatters } from '../../stores/useFormatters';
import { Avatar } from '../../ui/Avatar';
import { IconTile } from '../../ui/IconTile';
import { AmountRow } from './AmountRow';

interface RowProps<Totals> {
  totals: Totals;
  currencyCode: string;
  onPress: () => void;
}

/** Shows the earned amount, or the expected amount when nothing is earned yet. */
function BreakdownRow({
  totals,
  currencyCode,
  detail,
  detailSeparator = ' · ',
  ...rowProps
}: RowProps<CategoryTotals> & {
  title: string;
  detail?: string;
  detailSeparator?: string;
  leading: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isPending = totals.earned.lessonCount === 0;
  const { lessonCount, netMinorUnits } = isPending ? sumPending(totals) : totals.earned;
  const details = isPending
    ? [t('earnings.pendingLessonCount', { count: lessonCount })]
    : [t('common.lessonCount', { count: lessonCount }), detail];

  return (
    <AmountRow
      {...rowProps}
      subtitle={details.filter(Boolean).join(detailSeparator)}
      amountText={formatMoney({ amountMinorUnits: netMinorUnits, currencyCode })}
      isMuted={isPending}
    />
  );
}

export function StudentEarningsRow(props: RowProps<StudentEarnings>): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { studentId, studentName, representativeAmount } = props.totals;
  const { source, commissionBasisPoints } = representativeAmount;
  const commissionText =
    commissionBasisPoints > 0
      ? t('earnings.commission', { amount: formatPercent(commissionBasisPoints) })
      : undefined;

  return (
    <BreakdownRow
      {...props}
      title={studentName}
      detail={source === 'package' ? t('earnings.package') : commissionText}
      leading={<Avatar student={{ id: studentId, name: studentName }} />}
    />
  );
}

export function PlatformEarningsRow(props: RowProps<PlatformEarnings>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { platform, earned } = props.totals;
  const commission = { amountMinorUnits: earned.commissionMinorUnits, currencyCode: props.currencyCode };

  return (
    <BreakdownRow
      {...props}
      title={t(`common.platforms.${platform}`)}
      detail={
        commission.amountMinorUnits > 0
          ? t('earnings.commission', { amount: formatMoney(commission) })
          : undefined
      }
      detailSeparator={'\n'}
      leading={<IconTile icon={platform === 'private' ? UserRound : Globe} />}
    />
  );
}
