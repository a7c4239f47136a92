import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listUnpaidItems, type UnpaidItem } from '../../database/unpaid';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { ListCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenList } from '../../ui/Screen';
import { spacing } from '../../ui/theme/tokens';
import { DebtorActions, DebtorRow, UnpaidItemRow, UnpaidTotalCard, type Debtor } from './UnpaidRows';

function groupByStudent(items: UnpaidItem[]): Debtor[] {
  const debtors = new Map<string, Debtor>();
  for (const item of items) {
    const debtor = debtors.get(item.studentId) ?? { id: item.studentId, name: item.studentName, items: [] };
    debtor.items.push(item);
    debtors.set(debtor.id, debtor);
  }
  return [...debtors.values()];
}

function UnpaidList({ items }: { items: UnpaidItem[] }): ReactElement {
  const { t } = useTranslation();
  // Sorted by name, so that a card does not move when one of its lessons is paid.
  const debtors = groupByStudent(items).sort((first, second) => first.name.localeCompare(second.name));
  const rows = debtors.flatMap((debtor) =>
    [
      <DebtorRow key={`${debtor.id}-student`} debtor={debtor} />,
      ...debtor.items.map((item) => <UnpaidItemRow key={item.id} item={item} />),
      <DebtorActions key={`${debtor.id}-actions`} debtor={debtor} />,
    ].map((element, index, elements) => ({
      key: String(element.key),
      element,
      index,
      itemCount: elements.length,
    })),
  );

  return (
    <ScreenList
      data={rows}
      ListHeaderComponent={
        items.length > 0 ? <UnpaidTotalCard items={items} studentCount={debtors.length} /> : null
      }
      ListEmptyComponent={
        <EmptyState illustration="wallet" title={t('unpaid.emptyTitle')} message={t('unpaid.emptyMessage')} />
      }
      renderItem={({ item: { element, index, itemCount } }) => (
        <View style={index === itemCount - 1 && styles.lastRow}>
          <ListCardItem index={index} itemCount={itemCount}>
            {element}
          </ListCardItem>
        </View>
      )}
    />
  );
}

export function UnpaidScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useLiveQuery(listUnpaidItems, {});
  return (
    <Screen header={{ title: t('unpaid.title') }}>
      <QueryView query={query}>{(items) => <UnpaidList items={items} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ lastRow: { marginBottom: spacing.md } });
