import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EarningsOverview } from '../../database/earningsOverview';
import { listUnpricedStudents } from '../../database/unpricedStudents';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { ScreenScrollView } from '../../ui/Screen';
import { LargeTitle } from '../../ui/ScreenHeader';
import { EarningsNotices } from './EarningsNotices';

export const NoPricesState = observer(function NoPricesState({
  overview,
}: {
  overview: EarningsOverview;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { todayDate } = useStores().clock;
  const query = useLiveQuery(listUnpricedStudents, { todayDate });
  const setPricesAction = {
    label: t('prices.setPrices'),
    icon: Tag,
    onPress: () => navigation.navigate('FirstPrices'),
  };
  const openStudentsAction = {
    label: t('earnings.openStudents'),
    icon: Users,
    onPress: () => navigation.navigate('Main', { screen: 'Students' }, { pop: true }),
  };

  return (
    <ScreenScrollView>
      <LargeTitle title={t('common.drawer.Earnings')} />
      <EarningsNotices overview={overview} />
      <QueryView query={query}>
        {(students) => (
          <EmptyState
            illustration="chart"
            title={t('earnings.emptyTitle')}
            message={t('earnings.emptyMessage')}
            action={students.length > 0 ? setPricesAction : openStudentsAction}
          />
        )}
      </QueryView>
    </ScreenScrollView>
  );
});
