import { useNavigation } from '@react-navigation/native';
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
                onPress={() => navigation.navigate('StudentUnpaid', { studentId: debtor.id })}
              />
            </View>
          )}
        />
      )}
    </QueryView>
  );
}

export function UnpaidScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={{ title: t('unpaid.title') }}>
      <DebtorList />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
