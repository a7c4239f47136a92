import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findPackageOverview, type PackageOverview } from '../../database/packageOverview';
import { countRemainingCredits, type PackageUsage } from '../../domain/packageCredit';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { SectionHeading } from '../../ui/SectionHeading';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useMarkPaid } from '../unpaid/useMarkPaid';
import { CreditMeter } from './CreditMeter';
import { PackageLessons } from './PackageLessons';
import { RenewalButtons } from './RenewalButtons';

function usePackageSummary(usage: PackageUsage): {
  priceText: string;
  dateText: string;
  openForm: () => void;
} {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useNavigation();
  return {
    priceText: formatMoney({ amountMinorUnits: usage.priceMinorUnits, currencyCode: usage.currencyCode }),
    dateText: t('packages.boughtOn', { date: formatDate(usage.purchaseDate, 'dayMonthYear') }),
    openForm: () => navigation.navigate('PackageForm', { studentId: usage.studentId, packageId: usage.id }),
  };
}

function CurrentPackageCard({
  usage,
  isRenewalDue,
}: {
  usage: PackageUsage;
  isRenewalDue: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { priceText, dateText, openForm } = usePackageSummary(usage);
  const markPaid = useMarkPaid();
  const remainingLessonCount = countRemainingCredits(usage);

  return (
    <Card>
      <Row>
        <Column shouldFill>
          <Text
            role="heading"
            variant="title"
            color={isRenewalDue ? 'warning' : 'text'}
            maxFontSizeMultiplier={1.5}
          >
            {t('packages.remainingOfTotal', { count: remainingLessonCount, total: usage.lessonCount })}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {`${priceText} · ${dateText}`}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          label={t('packages.editTitle')}
          variant="secondary"
          isSmall
          onPress={openForm}
        />
      </Row>
      <CreditMeter
        lessonCount={usage.lessonCount}
        remainingLessonCount={remainingLessonCount}
        isRenewalDue={isRenewalDue}
      />
      <PackageLessons usage={usage} />
      {usage.paidAtMs === null && (
        <Row shouldWrap>
          <Badge label={t('unpaid.notPaid')} tone="warning" />
          <Button
            label={t('unpaid.markPaid')}
            variant="plain"
            size="small"
            onPress={() => markPaid.run({ item: { kind: 'package', id: usage.id } })}
          />
        </Row>
      )}
    </Card>
  );
}

function PastPackageRow({ usage }: { usage: PackageUsage }): ReactElement {
  const { t } = useTranslation();
  const { priceText, dateText, openForm } = usePackageSummary(usage);
  return (
    <ListRow
      title={`${t('common.lessonCount', { count: usage.lessonCount })} · ${priceText}`}
      subtitle={dateText}
      trailing={usage.paidAtMs === null && <Badge label={t('unpaid.notPaid')} tone="warning" />}
      hasChevron
      onPress={openForm}
    />
  );
}

function PackageList({ status, onAdd }: { status: PackageOverview; onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const { balance, currentPackages, isPayingPerLesson } = status;
  const pastPackages = isPayingPerLesson ? [...currentPackages, ...status.pastPackages] : status.pastPackages;
  return (
    <Column gap="md">
      {isPayingPerLesson ? (
        <Banner
          icon={Ticket}
          tone="neutral"
          title={t('packages.perLessonTitle')}
          message={t('packages.perLessonMessage')}
          action={{ label: t('packages.addPackage'), onPress: onAdd }}
        />
      ) : (
        <>
          {currentPackages.map((usage) => (
            <CurrentPackageCard key={usage.id} usage={usage} isRenewalDue={balance.isRenewalDue} />
          ))}
          <RenewalButtons balance={balance} />
        </>
      )}
      {pastPackages.length > 0 && (
        <>
          <SectionHeading title={t('packages.pastPackages')} />
          <ListCard>
            {pastPackages.map((usage) => (
              <PastPackageRow key={usage.id} usage={usage} />
            ))}
          </ListCard>
        </>
      )}
    </Column>
  );
}

export function PackageTab({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLiveQuery(findPackageOverview, { studentId });
  const openNewPackage = (): void => navigation.navigate('PackageForm', { studentId });

  return (
    <QueryView query={query}>
      {(status) =>
        status ? (
          <PackageList status={status} onAdd={openNewPackage} />
        ) : (
          <EmptyState
            illustration="ticket"
            title={t('packages.emptyTitle')}
            message={t('packages.emptyMessage')}
            action={{
              label: t('packages.addPackage'),
              icon: Plus,
              onPress: openNewPackage,
            }}
          />
        )
      }
    </QueryView>
  );
}
