import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/Screen';
import { UnpaidItemList } from './UnpaidItemList';

export function StudentUnpaidScreen({ route }: StaticScreenProps<{ studentId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={{ title: t('unpaid.title') }}>
      <UnpaidItemList studentId={route.params.studentId} />
    </Screen>
  );
}
