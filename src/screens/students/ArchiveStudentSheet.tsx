import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listStudentNames } from '../../database/students';
import { sortByName } from '../../domain/sortByName';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Avatar } from '../../ui/Avatar';
import { OptionSheet } from '../../ui/OptionSheet';
import { useArchiveStudent } from './useArchiveStudent';

export function ArchiveStudentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const archiveAction = useArchiveStudent();
  const allStudents = useLiveQuery(listStudentNames).data ?? [];
  const activeStudents = sortByName(allStudents.filter(({ isArchived }) => !isArchived));

  return (
    <OptionSheet
      title={t('students.archiveOne')}
      subtitle={t('students.archiveHint')}
      options={activeStudents.map((student) => ({
        value: student.id,
        label: student.name,
        leading: <Avatar student={student} size={32} />,
      }))}
      value={undefined}
      onChange={(studentId) => archiveAction.run({ studentId, isArchived: true })}
      onClose={onClose}
    />
  );
}
