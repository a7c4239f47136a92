import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findDebtorDetail } from '../../database/debtors';
import type { UnpaidItem } from '../../database/unpaid';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { ListCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { ScreenList, ScreenScrollView } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { AmountRow } from '../earnings/AmountRow';
import { DebtorCard } from './DebtorCard';
import { useMarkPaid } from './useMarkPaid';

const PAGE_SIZE = 30;

function UnpaidItemRow({ item }: { item: UnpaidItem }): ReactElement {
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
          label={t('unpaid.markItemPaid', { item: `${dateText}, ${subtitle}` })}
          variant="secondary"
          isSmall
          onPress={() => markPaid.run({ item })}
        />
      }
    />
  );
}

/** One student's unpaid lessons and packages, oldest first, loaded a page at a time. */
export function UnpaidItemList({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLiveQuery(findDebtorDetail, { studentId, limit });

  return (
    <QueryView query={query}>
      {(debtor) =>
        debtor ? (
          <ScreenList
            data={debtor.items}
            keyExtractor={(item) => item.id}
            onEndReached={() => debtor.items.length === limit && setLimit(limit + PAGE_SIZE)}
            ListHeaderComponent={
              <>
                <DebtorCard
                  debtor={debtor}
                  onPress={() => navigation.navigate('StudentDetail', { studentId }, { pop: true })}
                />
                <SectionHeading title={t('unpaid.itemsHeading')} />
              </>
            }
            renderItem={({ item, index }) => (
              <ListCardItem index={index} itemCount={debtor.items.length}>
                <UnpaidItemRow item={item} />
              </ListCardItem>
            )}
          />
        ) : (
          <ScreenScrollView>
            <EmptyState
              illustration="wallet"
              title={t('unpaid.settledTitle')}
              message={t('unpaid.emptyMessage')}
            />
          </ScreenScrollView>
        )
      }
    </QueryView>
  );
}
