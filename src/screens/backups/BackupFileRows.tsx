import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BACKUP_SIZE_BYTES } from '../../domain/backupFile';
import { useFormatters } from '../../stores/useFormatters';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { formatFileSize } from './backupText';

export function ImportBackupRow({ onPress }: { onPress: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const size = formatFileSize(useFormatters(), MAX_BACKUP_SIZE_BYTES);
  return (
    <ListRow
      title={t('backups.importFile')}
      subtitle={t('backups.importHint', { size })}
      leading={<IconTile icon={FileDown} />}
      onPress={onPress}
    />
  );
}

export function BackupDirectoryRow({
  isChosen,
  onPress,
}: {
  isChosen: boolean;
  onPress: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(isChosen ? 'backups.changeDirectory' : 'backups.chooseDirectory')}
      subtitle={t(isChosen ? 'backups.directoryChosenHint' : 'backups.directoryHint')}
      leading={<IconTile icon={FolderOpen} />}
      onPress={onPress}
    />
  );
}
