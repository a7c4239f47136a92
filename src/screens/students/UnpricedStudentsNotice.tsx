import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listUnpricedStudents } from '../../database/unpricedStudents';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Notice } from '../../ui/Notice';

/** Opens the form that sets the first price of several students at once. */
export const UnpricedStudentsNotice = observer(function UnpricedStudentsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { todayDate } = useStores().clock;
  const count = useLiveQuery(listUnpricedStudents, { todayDate }).data?.length ?? 0;
  if (count === 0) return null;

  return (
    <Notice
      icon={Tag}
      label={t('students.unpriced', { count })}
      onPress={() => navigation.navigate('FirstPrices')}
    />
  );
});
