import { useTranslation } from 'react-i18next';
import type { Dialogs } from '../../services/Dialogs';
import { BACKUP_STEP_FRACTIONS, type BackupStepListener } from '../../stores/backups/backupProgress';
import type { RestoreRequest } from '../../stores/backups/restoreBackup';
import { useRunWithProgress } from '../../ui/ProgressOverlay';

interface BackupProgress {
  onStep: BackupStepListener;
  /** Hides the progress and shows the backup's counts. `notice` says what happens to the current data. */
  createConfirmation: (dialogs: Dialogs, notice: string) => RestoreRequest['confirmRestore'];
}

/** Returns a function that runs a backup, an export or a restore behind the progress overlay. It needs no stores. */
export function useBackupProgress(): <Result>(
  operation: (progress: BackupProgress) => Promise<Result>,
) => Promise<Result> {
  const { t } = useTranslation();
  const runWithProgress = useRunWithProgress();

  return (operation) =>
    runWithProgress((showProgress) =>
      operation({
        onStep: (step) =>
          showProgress({ label: t(`backups.steps.${step}`), fraction: BACKUP_STEP_FRACTIONS[step] }),
        createConfirmation:
          (dialogs, notice) =>
          ({ studentCount, noteCount }) => {
            showProgress(null);
            const message = t('backups.restoreMessage', {
              students: t('common.studentCount', { count: studentCount }),
              notes: t('common.noteCount', { count: noteCount }),
            });
            return dialogs.requestConfirmation({
              title: t('backups.restoreTitle'),
              message: `${message} ${notice}`.trim(),
              confirmLabel: t('backups.restore'),
              cancelLabel: t('common.cancel'),
              isDestructive: true,
            });
          },
      }),
    );
}
