import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';

export function DeletedStudentState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="students"
      title={t('students.missingTitle')}
      message={t('students.missingMessage')}
      action={{ label: t('students.openBackups'), onPress: () => navigation.navigate('Backups') }}
    />
  );
}
