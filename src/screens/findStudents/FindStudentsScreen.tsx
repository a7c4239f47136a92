import { StackActions, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { StudentFinder } from './StudentFinder';

export const FindStudentsScreen = observer(function FindStudentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useStores();
  const requestAccess = useAsyncAction(() => permissions.requestOrOpenSettings('calendar'));
  const header = { title: t('findStudents.title') };
  const status = permissions.statuses.calendar;

  if (status === 'granted') {
    return (
      <StudentFinder
        header={header}
        emptyAction={{
          label: t('findStudents.addManually'),
          onPress: () => navigation.dispatch(StackActions.replace('StudentForm', {})),
        }}
        onAdded={navigation.goBack}
      />
    );
  }

  return (
    <Screen header={header}>
      <ScreenScrollView>
        <EmptyState
          illustration="calendar"
          title={t('findStudents.deniedTitle')}
          message={t('findStudents.deniedMessage')}
          action={{
            label: status === 'blocked' ? t('common.openSettings') : t('findStudents.allow'),
            onPress: requestAccess.run,
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
});
