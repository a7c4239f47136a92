import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { useExportNotes } from '../notesExport/useExportNotes';
import { SettingRow } from './SettingRows';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportNotes = useExportNotes();

  return (
    <ListCard>
      <SettingRow
        icon={CloudUpload}
        title={t('settings.backups')}
        subtitle={t('settings.backupsSubtitle')}
        onPress={() => navigation.navigate('Backups')}
      />
      <SettingRow
        icon={Share}
        title={t('settings.exportNotes')}
        subtitle={t('settings.exportNotesSubtitle')}
        onPress={exportNotes.run}
      />
      <SettingRow
        icon={FileSpreadsheet}
        title={t('settings.importStudents')}
        subtitle={t('settings.importStudentsSubtitle')}
        onPress={() => navigation.navigate('StudentImport')}
      />
      <SettingRow
        icon={ShieldCheck}
        title={t('settings.privacy.title')}
        subtitle={t('settings.privacy.subtitle')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListCard>
  );
}
