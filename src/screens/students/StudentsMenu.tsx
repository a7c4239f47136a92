import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';

interface StudentsMenuProps {
  /** Omitted when no student is active. */
  onArchive?: () => void;
  onClose: () => void;
}

export function StudentsMenu({ onArchive, onClose }: StudentsMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions: SheetAction[] = [
    {
      label: t('students.find'),
      subtitle: t('students.findHint'),
      icon: CalendarSearch,
      onPress: () => navigation.navigate('FindStudents'),
    },
    {
      label: t('students.import'),
      subtitle: t('students.importHint'),
      icon: FileSpreadsheet,
      onPress: () => navigation.navigate('StudentImport'),
    },
  ];
  if (onArchive)
    actions.push({
      label: t('students.archiveOne'),
      subtitle: t('students.archiveHint'),
      icon: Archive,
      onPress: onArchive,
    });

  return <ActionSheet title={t('common.drawer.Students')} actions={actions} onClose={onClose} />;
}
