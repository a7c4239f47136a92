import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findPackageOverview } from '../../database/packageOverview';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CreditMeter } from './CreditMeter';
import { RenewalButtons } from './RenewalButtons';

/** Shows no amount, because a student may see it. Renders nothing for a student who does not use packages. */
export function PackageStatusCard({ studentId }: { studentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const overview = useLiveQuery(findPackageOverview, { studentId }).data;
  if (!overview || overview.isPayingPerLesson) return null;

  const { balance, currentPackages } = overview;
  const lessonCount = currentPackages.reduce((sum, usage) => sum + usage.lessonCount, 0);
  const isPaid = currentPackages.every((usage) => usage.paidAtMs !== null);
  return (
    <Card>
      <Row shouldWrap style={styles.header}>
        <Text variant="bodyStrong" color={balance.isRenewalDue ? 'warning' : 'text'}>
          {t('packages.remainingOfTotal', { count: balance.remainingLessonCount, total: lessonCount })}
        </Text>
        <Badge label={t(isPaid ? 'packages.paid' : 'unpaid.notPaid')} tone={isPaid ? 'accent' : 'warning'} />
      </Row>
      <CreditMeter {...balance} lessonCount={lessonCount} />
      {balance.isRenewalDue && <RenewalButtons balance={balance} isSmall />}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
