import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../stores/backups/backupFiles';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { ActionSheet } from '../../ui/ActionSheet';
import { Button } from '../../ui/Button';
import { ListCard, ListCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ErrorState, LoadingState } from '../../ui/QueryView';
import { Screen, ScreenList } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { BackupDirectoryRow, ImportBackupRow } from './BackupFileRows';
import { BackupRow } from './BackupRow';
import { BackupSummary } from './BackupSummary';
import { formatBackupDetails, formatBackupTime } from './backupText';
import { BackupWarningBanner } from './BackupWarningBanner';
import {
  useChooseDirectory,
  useCreateBackup,
  useDeleteBackup,
  useExportBackup,
  useRestoreBackup,
} from './useBackupActions';

const BackupListHeader = observer(function BackupListHeader({
  onImport,
}: {
  onImport: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const { backups, services, settings } = useStores();
  const exportBackup = useExportBackup();
  const chooseDirectory = useChooseDirectory();
  const { latestBackup, listStatus } = backups;
  const { isOnboardingComplete } = settings.values;
  const { location } = services.backupStore;
  const hasBackups = backups.backups.length > 0;

  return (
    <>
      <BackupWarningBanner />
      {latestBackup && <BackupSummary latestBackup={latestBackup} />}
      {listStatus === 'failed' && <ErrorState onRetry={() => backups.refreshBackups()} />}
      {listStatus === 'ready' && !hasBackups && (
        <EmptyState
          illustration="cloud"
          title={t(isOnboardingComplete ? 'backups.emptyTitle' : 'backups.noneFound')}
          message={t(isOnboardingComplete ? 'backups.emptyMessage' : `backups.noneFoundHints.${location}`)}
        />
      )}
      <ListCard>
        {location === 'directory' && (
          <BackupDirectoryRow
            isChosen={backups.storeProblem !== 'noDirectory'}
            onPress={chooseDirectory.run}
          />
        )}
        {isOnboardingComplete && (
          <ListRow
            title={t('backups.exportFile')}
            subtitle={t('backups.exportHint')}
            leading={<IconTile icon={Share} />}
            onPress={exportBackup.run}
          />
        )}
        <ImportBackupRow onPress={onImport} />
      </ListCard>
      {hasBackups && <SectionHeading title={t('backups.listHeading')} />}
    </>
  );
});

/** During onboarding there is nothing to back up yet, so the screen only restores. */
export const BackupsScreen = observer(function BackupsScreen(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { backups, clock, settings } = useStores();
  const createBackup = useCreateBackup();
  const restoreBackup = useRestoreBackup();
  const deleteBackup = useDeleteBackup();
  const [selectedBackup, setSelectedBackup] = useState<Backup | null>(null);
  const { todayDate } = clock;
  const { isOnboardingComplete } = settings.values;
  const backupCount = backups.backups.length;

  useEffect(() => void backups.refreshBackups(), [backups]);

  return (
    <Screen
      header={{ title: t(isOnboardingComplete ? 'backups.title' : 'backups.recover') }}
      footer={
        isOnboardingComplete && (
          <Button
            label={t('backups.backUpNow')}
            isBusy={createBackup.isRunning}
            onPress={createBackup.run}
            shouldFill
          />
        )
      }
    >
      {backups.listStatus === 'loading' ? (
        <LoadingState />
      ) : (
        <ScreenList
          data={backups.backups}
          keyExtractor={({ location, fileName }) => `${location}/${fileName}`}
          ListHeaderComponent={<BackupListHeader onImport={restoreBackup.run} />}
          renderItem={({ item: backup, index }) => (
            <ListCardItem index={index} itemCount={backupCount}>
              <BackupRow
                backup={backup}
                todayDate={todayDate}
                onPress={() => (isOnboardingComplete ? setSelectedBackup(backup) : restoreBackup.run(backup))}
              />
            </ListCardItem>
          )}
        />
      )}
      {selectedBackup && (
        <ActionSheet
          title={formatBackupTime(formatters, selectedBackup, todayDate)}
          subtitle={[
            formatBackupDetails(formatters, selectedBackup),
            ...(backups.isOwnBackup(selectedBackup) ? [] : [t('backups.otherInstallation')]),
          ].join('\n')}
          actions={[
            {
              label: t('backups.restore'),
              subtitle: t('backups.restoreHint'),
              icon: ArchiveRestore,
              onPress: () => restoreBackup.run(selectedBackup),
            },
            {
              label: t('common.delete'),
              icon: Trash,
              isDestructive: true,
              onPress: () => deleteBackup.run(selectedBackup),
            },
          ]}
          onClose={() => setSelectedBackup(null)}
        />
      )}
    </Screen>
  );
});
