import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listDebtors } from '../../database/debtors';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenList } from '../../ui/Screen';
import { spacing } from '../../ui/theme/tokens';
import { DebtorCard } from './DebtorCard';
import { UnpaidItemList } from './UnpaidItemList';
import { UnpaidTotalCard } from './UnpaidTotalCard';

function DebtorList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLiveQuery(listDebtors, {});

  return (
    <QueryView query={query}>
      {(debtors) => (
        <ScreenList
          data={debtors}
          ListHeaderComponent={debtors.length > 0 ? <UnpaidTotalCard debtors={debtors} /> : null}
          ListEmptyComponent={
            <EmptyState
              illustration="wallet"
              title={t('unpaid.emptyTitle')}
              message={t('unpaid.emptyMessage')}
            />
          }
          renderItem={({ item: debtor }) => (
            <View style={styles.card}>
              <DebtorCard
                debtor={debtor}
                onPress={() => navigation.dispatch(StackActions.push('Unpaid', { studentId: debtor.id }))}
              />
            </View>
          )}
        />
      )}
    </QueryView>
  );
}

/** Lists the students who owe something, or with `studentId` that student's items. */
export function UnpaidScreen({ route }: StaticScreenProps<{ studentId: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={{ title: t('unpaid.title') }}>
      {route.params ? <UnpaidItemList studentId={route.params.studentId} /> : <DebtorList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
