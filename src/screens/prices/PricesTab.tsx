import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listPriceRecords } from '../../database/prices';
import type { PriceRecord } from '../../database/schema/money';
import { calculateNetAmount } from '../../domain/lessonAmount';
import { findEffectivePrice } from '../../domain/priceHistory';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function PriceRow({ price, isCurrent }: { price: PriceRecord; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPercent } = useFormatters();
  const navigation = useNavigation();
  const { id, studentId, effectiveFromDate, priceMinorUnits, currencyCode, commissionBasisPoints } = price;

  const priceText =
    priceMinorUnits === null
      ? t('prices.noPrice')
      : formatMoney({ amountMinorUnits: priceMinorUnits, currencyCode });
  const lines = [
    effectiveFromDate === null
      ? t('prices.fromFirstLesson')
      : t('prices.fromDate', { date: formatDate(effectiveFromDate, 'dayMonthYear') }),
  ];
  if (priceMinorUnits !== null && commissionBasisPoints > 0) {
    const amountMinorUnits = calculateNetAmount({ priceMinorUnits, commissionBasisPoints });
    lines.push(
      t('prices.netAfterCommission', {
        amount: formatMoney({ amountMinorUnits, currencyCode }),
        percent: formatPercent(commissionBasisPoints),
      }),
    );
  }

  return (
    <ListRow
      title={`${priceText} · ${t(`common.platforms.${price.platform}`)}`}
      subtitle={lines.join('\n')}
      trailing={isCurrent && <Badge label={t('prices.current')} tone="accent" />}
      hasChevron
      onPress={() => navigation.navigate('PriceForm', { studentId, priceRecordId: id })}
    />
  );
}

export const PricesTab = observer(function PricesTab({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const { todayDate } = useStores().clock;
  const navigation = useNavigation();
  const query = useLiveQuery(listPriceRecords, { studentId });
  const addAction = {
    label: t('prices.addPrice'),
    icon: Plus,
    onPress: () => navigation.navigate('PriceForm', { studentId }),
  };

  return (
    <QueryView query={query}>
      {(history) =>
        history.length === 0 ? (
          <EmptyState
            illustration="wallet"
            title={t('prices.emptyTitle')}
            message={t('prices.emptyMessage')}
            action={addAction}
          />
        ) : (
          <Column gap="md">
            <ListCard>
              {history.map((price) => (
                <PriceRow
                  key={price.id}
                  price={price}
                  isCurrent={price === findEffectivePrice(history, todayDate)}
                />
              ))}
            </ListCard>
            <Button {...addAction} variant="secondary" />
            <Text variant="secondary" color="textSecondary" isCentered>
              {t('prices.historyHint')}
            </Text>
          </Column>
        )
      }
    </QueryView>
  );
});
