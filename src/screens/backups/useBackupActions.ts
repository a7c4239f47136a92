import { useTranslation } from 'react-i18next';
import { hasStudents } from '../../database/hasStudents';
import type { Backup } from '../../stores/backups/backupFiles';
import { useAsyncAction, type AsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { formatBackupTime, formatRestoreFailure } from './backupText';
import { useBackupProgress } from './useBackupProgress';

export function useCreateBackup(): AsyncAction<[]> {
  const { backups, toasts } = useStores();
  const { t } = useTranslation();
  const runWithProgress = useBackupProgress();

  return useAsyncAction(async () => {
    const { location } = await runWithProgress(({ onStep }) => backups.createManualBackup(onStep));
    toasts.showSuccess(t(location === 'local' ? 'backups.backedUpLocally' : 'backups.backedUp'));
  }, t('backups.backupFailed'));
}

/** Backs up into the chosen directory at once, unless the tutor chose it to restore into an empty app. */
export function useChooseDirectory(): AsyncAction<[]> {
  const { backups, database, services } = useStores();
  const createBackup = useCreateBackup();

  return useAsyncAction(async () => {
    if (!(await services.backupStore.chooseDirectory?.())) return;
    await ((await database.read(hasStudents)) ? createBackup.run() : backups.refreshBackups());
  });
}

export function useExportBackup(): AsyncAction<[]> {
  const { backups, services } = useStores();
  const { t } = useTranslation();
  const runWithProgress = useBackupProgress();

  return useAsyncAction(async () => {
    const exportPath = await runWithProgress(({ onStep }) => backups.createExportFile(onStep));
    await services.backupStore.shareFile(exportPath);
  }, t('backups.exportFailed'));
}

/** Restores `backup`, or a file that the tutor picks when it is omitted. */
export function useRestoreBackup(): AsyncAction<[backup?: Backup]> {
  const { backups, database, permissions, services, settings, toasts } = useStores();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const runWithProgress = useBackupProgress();

  // The messages after a restore use settings.translate, because the restore can change the language.
  async function undoRestore(safetyBackup: Backup): Promise<void> {
    await runWithProgress(({ onStep }) => backups.restoreBackup({ source: safetyBackup, onStep }));
    toasts.showSuccess(settings.translate('backups.restoreUndone'));
  }

  // A restore ends onboarding before its permission steps, and a backup holds no permissions.
  async function requestSkippedPermissions(): Promise<void> {
    await permissions.requestPermission('calendar');
    await permissions.requestPermission('notifications');
  }

  return useAsyncAction(async (backup?: Backup) => {
    const isDuringOnboarding = !settings.values.isOnboardingComplete;
    try {
      const source = backup ?? (await services.backupStore.pickFile());
      if (!source) return;
      // A damaged database fails this read, and must stay restorable.
      const notice = (await database.read(hasStudents).catch(() => false)) ? t('backups.safetyNotice') : '';
      const result = await runWithProgress(({ onStep, createConfirmation }) =>
        backups.restoreBackup({
          source,
          onStep,
          confirmRestore: createConfirmation(services.dialogs, notice),
        }),
      );
      if (!result) return;
      const { safetyBackup } = result;
      const message = settings.translate('backups.restored');
      if (safetyBackup) toasts.showUndo(message, () => undoRestore(safetyBackup));
      else toasts.showSuccess(message);
      if (isDuringOnboarding) await requestSkippedPermissions().catch(console.warn);
    } catch (error) {
      toasts.showFailure(error, formatRestoreFailure(formatters, error));
    }
  });
}

export function useDeleteBackup(): AsyncAction<[backup: Backup]> {
  const { backups, clock, services, toasts } = useStores();
  const { t } = useTranslation();
  const formatters = useFormatters();

  return useAsyncAction(async (backup: Backup) => {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t('backups.deleteTitle'),
      message: t('backups.deleteMessage', { date: formatBackupTime(formatters, backup, clock.todayDate) }),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backups.deleteBackup(backup);
    toasts.showSuccess(t('backups.deleted'));
  });
}
