import { getInvalidBackupReason } from '../../database/verifyBackup';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_SIZE_BYTES } from '../../domain/backupFile';
import { countDaysBetween, toLocalDate, type LocalDate } from '../../domain/localDate';
import { capitalizeText, type Formatters } from '../../i18n/Formatters';
import { getTranslator } from '../../i18n/translator';
import { BackupStoreError } from '../../services/BackupStore';
import type { Backup, BackupLocation } from '../../stores/backups/backupFiles';
import { isStorageFullError } from '../../stores/isStorageFullError';

/** A copy that iCloud has not uploaded is never described as being in iCloud. */
export function getDisplayedLocation({ location, uploadState }: Backup): BackupLocation | 'uploading' {
  if (uploadState === 'quotaExceeded') return 'local';
  return uploadState === 'pending' ? 'uploading' : location;
}

export function formatFileSize({ language, formatNumber }: Formatters, sizeBytes: number): string {
  const size = formatNumber(Math.max(sizeBytes / BYTES_PER_MEGABYTE, 0.1));
  return getTranslator(language)('backups.megabytes', { size });
}

export function formatBackupTime(
  formatters: Formatters,
  { createdAtMs }: Backup,
  todayDate: LocalDate,
): string {
  return getTranslator(formatters.language)('backups.dateTime', {
    date: capitalizeText(formatters.formatRelativeDate(toLocalDate(createdAtMs), todayDate)),
    time: formatters.formatTime(createdAtMs),
  });
}

export function formatBackupDetails(formatters: Formatters, backup: Backup): string {
  const t = getTranslator(formatters.language);
  return [
    t(`backups.kinds.${backup.kind}`),
    formatFileSize(formatters, backup.sizeBytes),
    t(`backups.locations.${getDisplayedLocation(backup)}`),
  ].join('\u00a0· ');
}

export function formatBackupStatus(
  { language, formatTime, formatRelativeDate }: Formatters,
  latestBackup: Backup | undefined,
  todayDate: LocalDate,
): { title: string; detail: string } {
  const t = getTranslator(language);
  if (!latestBackup) return { title: t('backups.status.none'), detail: t('backups.status.noneDetail') };

  const date = toLocalDate(latestBackup.createdAtMs);
  const ageDays = countDaysBetween(date, todayDate);
  const ageKey = (['today', 'yesterday'] as const)[ageDays] ?? 'earlier';
  return {
    title: t(`backups.status.${ageKey}`, {
      time: formatTime(latestBackup.createdAtMs),
      date: formatRelativeDate(date, todayDate),
    }),
    detail: t(`backups.status.${getDisplayedLocation(latestBackup)}`),
  };
}

export function formatRestoreFailure(formatters: Formatters, error: unknown): string {
  const t = getTranslator(formatters.language);
  const reason = getInvalidBackupReason(error);
  if (reason)
    return t(`backups.invalid.${reason}`, { size: formatFileSize(formatters, MAX_BACKUP_SIZE_BYTES) });
  if (error instanceof BackupStoreError && error.code === 'downloadFailed')
    return t('backups.downloadFailed');
  return t(isStorageFullError(error) ? 'common.storageFull' : 'backups.restoreFailed');
}
