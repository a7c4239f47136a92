import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../domain/localDate';
import type { Backup, BackupListing } from '../../stores/backups/backupFiles';
import { ListCard } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { BackupDirectoryRow, ImportBackupRow } from '../backups/BackupFileRows';
import { BackupRow } from '../backups/BackupRow';

interface RecoverySheetProps {
  listing: BackupListing;
  todayDate: LocalDate;
  /** Called without `backup` to import a file. */
  onRestore: (backup?: Backup) => unknown;
  /** Omitted where the backup store is not a directory. */
  onChooseDirectory?: () => unknown;
  onClose: () => void;
}

export function RecoverySheet(props: RecoverySheetProps): ReactElement {
  const { listing, todayDate, onRestore, onChooseDirectory, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('backups.recover')}
      subtitle={t(listing.backups.length > 0 ? 'backups.unreadableNotice' : 'backups.noneFound')}
      onClose={onClose}
    >
      {(closeSheet) => (
        <ListCard>
          {listing.backups.map((backup) => (
            <BackupRow
              key={`${backup.location}/${backup.fileName}`}
              backup={backup}
              todayDate={todayDate}
              onPress={() => closeSheet(() => onRestore(backup))}
            />
          ))}
          {onChooseDirectory && (
            <BackupDirectoryRow
              isChosen={listing.storeProblem !== 'noDirectory'}
              onPress={() => closeSheet(onChooseDirectory)}
            />
          )}
          <ImportBackupRow onPress={() => closeSheet(() => onRestore())} />
        </ListCard>
      )}
    </Sheet>
  );
}
