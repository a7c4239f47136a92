import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Debtor } from '../../database/debtors';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';
import { useShareStatement } from '../message/useShareStatement';
import { useMarkPaid } from './useMarkPaid';
import { useUnpaidSummary } from './useUnpaidSummary';

/** What one student owes, with the actions that collect it. */
export function DebtorCard({ debtor, onPress }: { debtor: Debtor; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: studentId, name, groups } = debtor;
  const { totalTexts, countText } = useUnpaidSummary(groups);
  const markPaid = useMarkPaid();
  const shareStatement = useShareStatement(studentId);

  return (
    <ListCard>
      <Column>
        <ListRow
          title={name}
          subtitle={`${totalTexts.join(' + ')} · ${countText}`}
          leading={<Avatar student={debtor} />}
          hasChevron
          onPress={onPress}
        />
        <Row shouldWrap style={styles.actions}>
          {groups.some((group) => group.amount) && (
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
              onPress={() => markPaid.run({ studentId })}
            />
          </Column>
        </Row>
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.lg },
  primaryAction: { flexGrow: 1, maxWidth: '100%' },
});
