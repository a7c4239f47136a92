import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getStudentList,
  STUDENT_FILTERS,
  type StudentFilter,
  type StudentList,
} from '../../database/studentList';
import { matchesAllTerms, parseSearchTerms } from '../../domain/searchTerms';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { ListCardItem } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { SearchField } from '../../ui/form/SearchField';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenList } from '../../ui/Screen';
import { LargeTitle } from '../../ui/ScreenHeader';
import { Row } from '../../ui/Stack';
import { ArchiveStudentSheet } from './ArchiveStudentSheet';
import { StudentLimitBadge } from './StudentLimitBadge';
import { StudentRow } from './StudentRow';
import { FirstStudentState, NoStudentsState } from './StudentsEmptyStates';
import { StudentsMenu } from './StudentsMenu';
import { UnpricedStudentsNotice } from './UnpricedStudentsNotice';

interface StudentListViewProps {
  studentList: StudentList;
  onChangeFilter: (filter: StudentFilter) => void;
}

function StudentListView({ studentList, onChangeFilter }: StudentListViewProps): ReactElement {
  const { filter, counts, items } = studentList;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const terms = parseSearchTerms(searchText);
  const visibleItems = items.filter(({ name }) => matchesAllTerms(name, terms));
  const hasStudents = counts.active + counts.archived > 0;

  return (
    <ScreenList
      data={visibleItems}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          <LargeTitle title={t('common.drawer.Students')}>
            <StudentLimitBadge activeStudentCount={counts.active} />
          </LargeTitle>
          {hasStudents && (
            <>
              <SearchField value={searchText} onChangeText={setSearchText} />
              <Row shouldWrap role="radiogroup" aria-label={t('students.filterLabel')}>
                {STUDENT_FILTERS.map((option) => (
                  <Chip
                    key={option}
                    role="radio"
                    variant="surface"
                    label={t(`students.filters.${option}`, { total: counts[option] })}
                    isSelected={option === filter}
                    onPress={() => onChangeFilter(option)}
                  />
                ))}
              </Row>
              {filter === 'active' && searchText === '' && <UnpricedStudentsNotice />}
            </>
          )}
        </>
      }
      ListEmptyComponent={
        hasStudents ? <NoStudentsState filter={filter} searchText={searchText} /> : <FirstStudentState />
      }
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={visibleItems.length}>
          <StudentRow student={item} />
        </ListCardItem>
      )}
    />
  );
}

export const StudentsScreen = observer(function StudentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, settings } = useStores();
  const [filter, setFilter] = useState<StudentFilter>('active');
  const [openSheet, setOpenSheet] = useState<'menu' | 'archive' | null>(null);
  const query = useLiveQuery(getStudentList, {
    filter,
    nowMs: clock.minuteStartMs,
    thresholdDays: settings.values.atRiskThresholdDays,
  });

  const actions = (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      <IconButton
        icon={Plus}
        label={t('students.add')}
        variant="primary"
        onPress={() => navigation.navigate('StudentForm', {})}
      />
    </>
  );

  return (
    <Screen header={{ navigationButton: 'menu', actions }}>
      <QueryView query={query}>
        {(studentList) => <StudentListView studentList={studentList} onChangeFilter={setFilter} />}
      </QueryView>
      {openSheet === 'menu' && (
        <StudentsMenu
          onArchive={query.data?.counts.active ? () => setOpenSheet('archive') : undefined}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'archive' && <ArchiveStudentSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
});
