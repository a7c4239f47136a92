import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewerSchemaError } from '../../database/applyMigrations';
import { toLocalDate } from '../../domain/localDate';
import type { Services } from '../../services/Services';
import { listBackups, type Backup, type BackupListing } from '../../stores/backups/backupFiles';
import { recoverDatabase } from '../../stores/backups/restoreBackup';
import type { StartupAttempt } from '../../stores/useAppStartup';
import { useFormatters } from '../../stores/useFormatters';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { formatRestoreFailure } from '../backups/backupText';
import { useBackupProgress } from '../backups/useBackupProgress';
import { FailureScreen } from './FailureScreen';
import { RecoverySheet } from './RecoverySheet';

interface DatabaseErrorScreenProps {
  services: Services;
  error: unknown;
  onRetry: (attempt: StartupAttempt) => void;
}

/** Works without the stores, so it shows a failure inline and not as a toast. */
export function DatabaseErrorScreen({ services, error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const runWithProgress = useBackupProgress();
  const [listing, setListing] = useState<BackupListing | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { backupStore, clock, dialogs } = services;

  function showFailure(cause: unknown): void {
    console.warn(cause);
    setFailureMessage(formatRestoreFailure(formatters, cause));
  }

  async function showBackups(): Promise<void> {
    setFailureMessage(null);
    setListing(await listBackups(services));
  }

  async function chooseDirectory(): Promise<void> {
    await backupStore.chooseDirectory?.();
    await showBackups();
  }

  async function restoreBackup(backup?: Backup): Promise<void> {
    const source = backup ?? (await backupStore.pickFile());
    if (!source) return;
    const result = await runWithProgress(({ onStep, createConfirmation }) =>
      recoverDatabase(services, {
        source,
        onStep,
        confirmRestore: createConfirmation(dialogs, t('backups.unreadableNotice')),
      }),
    );
    if (result) onRetry({ isAfterRestore: true });
  }

  return (
    <FailureScreen
      title={t('common.databaseFailedTitle')}
      message={t(
        error instanceof NewerSchemaError ? 'common.newerDatabaseMessage' : 'common.databaseFailedMessage',
      )}
      onRetry={() => onRetry({ isAfterRestore: false })}
    >
      <Button
        label={t('backups.recover')}
        variant="secondary"
        onPress={() => showBackups().catch(showFailure)}
      />
      {failureMessage && (
        <Text role="alert" variant="secondary" color="danger" isCentered>
          {failureMessage}
        </Text>
      )}
      {listing && (
        <RecoverySheet
          listing={listing}
          todayDate={toLocalDate(clock.getNowMs())}
          onRestore={(backup) => restoreBackup(backup).catch(showFailure)}
          onChooseDirectory={
            backupStore.location === 'directory' ? () => chooseDirectory().catch(showFailure) : undefined
          }
          onClose={() => setListing(null)}
        />
      )}
    </FailureScreen>
  );
}
