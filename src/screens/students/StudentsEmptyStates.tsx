import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentFilter } from '../../database/studentList';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Stack';

export function FirstStudentState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="students"
      title={t('students.emptyTitle')}
      message={t('students.emptyMessage')}
      action={{ label: t('students.add'), icon: Plus, onPress: () => navigation.navigate('StudentForm', {}) }}
    >
      <Column>
        <Button
          label={t('students.find')}
          variant="plain"
          size="medium"
          onPress={() => navigation.navigate('FindStudents')}
        />
        <Button
          label={t('students.import')}
          variant="plain"
          size="medium"
          onPress={() => navigation.navigate('StudentImport')}
        />
      </Column>
    </EmptyState>
  );
}

/** For a filter or a search that leaves no rows. */
export function NoStudentsState({
  filter,
  searchText,
}: {
  filter: StudentFilter;
  searchText: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (searchText.trim() === '')
    return (
      <EmptyState
        illustration="students"
        title={t(`students.emptyFilters.${filter}.title`)}
        message={t(`students.emptyFilters.${filter}.message`)}
      />
    );

  // The wrapper does not grow, which keeps the message near the top and above the keyboard.
  return (
    <Column>
      <EmptyState
        illustration="search"
        title={t('common.noMatches')}
        message={t('students.noMatchesMessage')}
        action={{
          label: t('students.searchEverywhere'),
          onPress: () => navigation.navigate('Search', { initialText: searchText }),
        }}
      />
    </Column>
  );
}
