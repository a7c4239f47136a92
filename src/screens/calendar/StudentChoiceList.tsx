import Check from 'lucide-react-native/icons/check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkOptions } from '../../database/eventRules';
import type { MatchableStudent } from '../../domain/createStudentMatcher';
import { listLikelyStudents } from '../../domain/listLikelyStudents';
import { normalizeText } from '../../domain/normalizeText';
import { sortByName } from '../../domain/sortByName';
import { MAX_STUDENT_NAME_LENGTH } from '../../domain/studentName';
import { Avatar } from '../../ui/Avatar';
import { ListCard } from '../../ui/Card';
import { SearchField } from '../../ui/form/SearchField';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';

interface StudentChoiceListProps {
  options: LinkOptions;
  /** The name that the event's title appears to hold. */
  proposedName: string | null;
  onSelect: (student: MatchableStudent) => unknown;
  onCreate: (name: string) => unknown;
}

/** The search text doubles as the name of a new student. */
export function StudentChoiceList({
  options,
  proposedName,
  onSelect,
  onCreate,
}: StudentChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { target, activeStudents, sameSlotStudentIds } = options;
  const typedName = searchText.trim();
  const students = sortByName(activeStudents).filter(({ name }) =>
    normalizeText(name).includes(normalizeText(typedName)),
  );
  const likelyStudents = listLikelyStudents(students, { title: target.title, sameSlotStudentIds });
  const otherStudents = students.filter((student) => !likelyStudents.includes(student));
  const newName = typedName || proposedName;
  const canCreate =
    !!newName &&
    newName.length <= MAX_STUDENT_NAME_LENGTH &&
    activeStudents.every(({ name }) => normalizeText(name) !== normalizeText(newName));

  function renderSection(title: string, sectionStudents: MatchableStudent[]): ReactElement | null {
    if (sectionStudents.length === 0) return null;
    return (
      <>
        <SectionHeading title={title} />
        <ListCard>
          {sectionStudents.map((student) => {
            const isCurrent = student.id === target.lesson?.studentId;
            return (
              <ListRow
                key={student.id}
                title={student.name}
                subtitle={isCurrent ? t('calendar.currentStudent') : undefined}
                leading={<Avatar student={student} size={36} />}
                trailing={isCurrent && <Icon icon={Check} color="accent" />}
                onPress={() => onSelect(student)}
              />
            );
          })}
        </ListCard>
      </>
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('calendar.searchPlaceholder')}
      />
      {renderSection(t('calendar.likelyStudents'), likelyStudents)}
      {canCreate && (
        <ListCard>
          <ListRow
            title={t('calendar.createStudent', { name: newName })}
            subtitle={t('calendar.createStudentSubtitle')}
            leading={<IconTile icon={UserRoundPlus} />}
            onPress={() => onCreate(newName)}
          />
        </ListCard>
      )}
      {renderSection(
        t(likelyStudents.length > 0 ? 'calendar.otherStudents' : 'calendar.allStudents'),
        otherStudents,
      )}
    </>
  );
}
