import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/localDate';
import type { Backup } from '../../stores/backups/backupFiles';
import { useFormatters } from '../../stores/useFormatters';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { getBackupIcon } from './backupIcons';
import { formatBackupDetails, formatBackupTime } from './backupText';

interface BackupRowProps {
  backup: Backup;
  todayDate: LocalDate;
  onPress: () => unknown;
}

export function BackupRow({ backup, todayDate, onPress }: BackupRowProps): ReactElement {
  const formatters = useFormatters();
  return (
    <ListRow
      title={formatBackupTime(formatters, backup, todayDate)}
      subtitle={formatBackupDetails(formatters, backup)}
      leading={
        <IconTile icon={backup.kind === 'safety' ? ShieldCheck : getBackupIcon(backup)} tone="neutral" />
      }
      hasChevron
      onPress={onPress}
    />
  );
}
