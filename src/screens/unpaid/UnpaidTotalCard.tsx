import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Debtor } from '../../database/debtors';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useUnpaidSummary } from './useUnpaidSummary';

export function UnpaidTotalCard({ debtors }: { debtors: Debtor[] }): ReactElement {
  const { t } = useTranslation();
  const { totalTexts, countText } = useUnpaidSummary(debtors.flatMap((debtor) => debtor.groups));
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
          {`${t('common.studentCount', { count: debtors.length })} · ${countText}`}
        </Text>
      </Column>
    </Card>
  );
}
