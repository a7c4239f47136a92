import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { UnpaidItem } from '../../database/unpaid';
import { sumByCurrency } from '../../domain/sumByCurrency';
import { useFormatters } from '../../stores/useFormatters';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { AmountRow } from '../earnings/AmountRow';
import { useShareStatement } from '../message/useShareStatement';
import { formatUnpaidCounts } from './formatUnpaidCounts';
import { useMarkPaid } from './useMarkPaid';

export interface Debtor {
  id: string;
  name: string;
  items: UnpaidItem[];
}

function useItemSummary(items: UnpaidItem[]): { totalTexts: string[]; countText: string } {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const totals = sumByCurrency(items.flatMap((item) => item.amount ?? []));
  const packageCount = items.filter((item) => item.kind === 'package').length;
  return {
    totalTexts: totals.length > 0 ? totals.map(formatMoney) : [t('prices.noPrice')],
    countText: formatUnpaidCounts(t, { packageCount, lessonCount: items.length - packageCount }),
  };
}

export function UnpaidTotalCard({
  items,
  studentCount,
}: {
  items: UnpaidItem[];
  studentCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { totalTexts, countText } = useItemSummary(items);
  return (
    <Card accessible>
      <Column>
        <Text variant="secondary" color="textSecondary">
          {t('unpaid.totalOwed')}
        </Text>
        {totalTexts.map((totalText) => (
          <Text
            key={totalText}
            variant={totalTexts.length > 1 ? 'nameTitle' : 'figure'}
            maxFontSizeMultiplier={1.3}
          >
            {totalText}
          </Text>
        ))}
        <Text variant="secondary" color="textSecondary">
          {`${t('common.studentCount', { count: studentCount })} · ${countText}`}
        </Text>
      </Column>
    </Card>
  );
}

export function DebtorRow({ debtor }: { debtor: Debtor }): ReactElement {
  const navigation = useNavigation();
  const { totalTexts, countText } = useItemSummary(debtor.items);
  return (
    <ListRow
      title={debtor.name}
      subtitle={`${totalTexts.join(' + ')} · ${countText}`}
      leading={<Avatar student={debtor} />}
      hasChevron
      onPress={() => navigation.navigate('StudentDetail', { studentId: debtor.id })}
    />
  );
}

export function UnpaidItemRow({ item }: { item: UnpaidItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatTime } = useFormatters();
  const markPaid = useMarkPaid();
  const dateText = formatDate(item.date, 'dayMonthYear');
  const subtitle =
    item.kind === 'package'
      ? t('unpaid.packageItem', { count: item.lessonCount })
      : `${formatTime(item.startTimeMs)} · ${t(`common.lessonStatus.${item.status}`)}`;

  return (
    <AmountRow
      title={dateText}
      subtitle={subtitle}
      amountText={item.amount ? formatMoney(item.amount) : t('prices.noPrice')}
      isMuted={!item.amount}
      actions={
        <IconButton
          icon={Check}
          label={t('unpaid.markItemPaid', { item: `${item.studentName}, ${dateText}, ${subtitle}` })}
          variant="secondary"
          isSmall
          onPress={() => markPaid.run([item])}
        />
      }
    />
  );
}

export function DebtorActions({ debtor: { id: studentId, name, items } }: { debtor: Debtor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markPaid = useMarkPaid();
  const shareStatement = useShareStatement(studentId);

  return (
    <Row shouldWrap style={styles.actions}>
      {items.some((item) => item.amount) && (
        <>
          <Button
            label={t('unpaid.remind')}
            accessibilityLabel={t('unpaid.remindLabel', { name })}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('MessagePreview', { kind: 'paymentReminder', studentId })}
          />
          <Button
            label={t('unpaid.statement')}
            accessibilityLabel={t('unpaid.statementLabel', { name })}
            variant="secondary"
            size="small"
            isBusy={shareStatement.isRunning}
            onPress={shareStatement.run}
          />
        </>
      )}
      <Column style={styles.primaryAction}>
        <Button
          label={t('unpaid.markAllPaid')}
          accessibilityLabel={t('unpaid.markAllPaidLabel', { name })}
          size="small"
          onPress={() => markPaid.run(items)}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  primaryAction: { flexGrow: 1, maxWidth: '100%' },
});
