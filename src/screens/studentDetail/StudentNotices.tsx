import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentOverview } from '../../database/studentOverview';
import { listUnpaidGroups } from '../../database/unpaid';
import { sumByCurrency } from '../../domain/sumByCurrency';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Notice } from '../../ui/Notice';

/** Links to what the student owes, and to the price form while their lessons have no price. */
export function StudentNotices({ overview }: { overview: StudentOverview }): ReactElement {
  const { student, price, packageBalance } = overview;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const studentId = student.id;
  const unpaidGroups = useLiveQuery(listUnpaidGroups, { studentId }).data ?? [];
  const unpaidAmounts = sumByCurrency(unpaidGroups.flatMap(({ amount }) => amount ?? []));
  const hasPrice = !!price && price.priceMinorUnits !== null;
  const needsPrice = !hasPrice && !packageBalance && student.archivedAtMs === null;

  return (
    <>
      {unpaidAmounts.length > 0 && (
        <Notice
          icon={Wallet}
          label={t('students.owesBadge', { amount: unpaidAmounts.map(formatMoney).join(' + ') })}
          onPress={() => navigation.navigate('StudentUnpaid', { studentId })}
        />
      )}
      {needsPrice && (
        <Notice
          icon={Tag}
          label={t('studentDetail.setPrice')}
          onPress={() => navigation.navigate('PriceForm', { studentId })}
        />
      )}
    </>
  );
}
