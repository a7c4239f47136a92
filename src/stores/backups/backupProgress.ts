export type BackupStep = 'copying' | 'checking' | 'saving' | 'reading' | 'safetyBackup' | 'replacing';

export type BackupStepListener = (step: BackupStep) => void;

/** How much of a backup, an export or a restore is complete while each step runs. */
export const BACKUP_STEP_FRACTIONS: Record<BackupStep, number> = {
  copying: 0.2,
  reading: 0.2,
  checking: 0.5,
  safetyBackup: 0.7,
  saving: 0.9,
  replacing: 0.9,
};
