import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentOverview } from '../../database/studentOverview';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useIsNarrowerThan } from '../../ui/useIsNarrowerThan';
import { useExportNotes } from '../notesExport/useExportNotes';
import { useArchiveStudent } from '../students/useArchiveStudent';

/** The window width, divided by the font scale, below which the Report button loses its label. */
const MIN_LABELLED_WIDTH = 300;

interface StudentActionsProps {
  overview: StudentOverview;
  hasNextLesson: boolean;
}

function useMenuActions({ overview, hasNextLesson }: StudentActionsProps): SheetAction[] {
  const { student, heldLessonCount, latestNoteLessonId } = overview;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const archiveAction = useArchiveStudent();
  const exportAction = useExportNotes();
  const studentId = student.id;
  const isArchived = student.archivedAtMs !== null;

  const actions: (SheetAction | false)[] = [
    !isArchived && {
      label: t('studentDetail.addLesson'),
      icon: Plus,
      onPress: () => navigation.navigate('LessonForm', { studentId }),
    },
    latestNoteLessonId !== null && {
      label: t('studentDetail.followUp'),
      subtitle: t('studentDetail.followUpHint'),
      icon: Send,
      onPress: () =>
        navigation.navigate('MessagePreview', { kind: 'followUp', lessonId: latestNoteLessonId }),
    },
    heldLessonCount > 0 &&
      !hasNextLesson && {
        label: t('studentDetail.winBack'),
        icon: MessageCircle,
        onPress: () => navigation.navigate('MessagePreview', { kind: 'winBack', studentId }),
      },
    { label: t('studentDetail.exportNotes'), icon: Share, onPress: () => exportAction.run(studentId) },
    {
      label: t(isArchived ? 'students.unarchive' : 'students.archive'),
      subtitle: isArchived ? undefined : t('students.archiveHint'),
      icon: isArchived ? ArchiveRestore : Archive,
      onPress: () => archiveAction.run({ studentId, isArchived: !isArchived }),
    },
  ];
  return actions.filter((action) => action !== false);
}

/** The header buttons of Student Detail, and its menu. */
export function StudentActions(props: StudentActionsProps): ReactElement {
  const { id: studentId, name } = props.overview.student;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsNarrowerThan(MIN_LABELLED_WIDTH);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuActions = useMenuActions(props);
  const reportProps = {
    label: t('studentDetail.report'),
    icon: FileText,
    variant: 'secondary',
    onPress: () => navigation.navigate('Report', { studentId }),
  } as const;

  return (
    <>
      {isCompact ? <IconButton {...reportProps} /> : <Button {...reportProps} size="medium" />}
      <IconButton
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('StudentForm', { studentId })}
      />
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <ActionSheet title={name} actions={menuActions} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
