import { parseBackupFileName, RETAINED_BACKUP_COUNTS, type BackupFile } from '../../domain/backupFile';
import {
  BackupStoreError,
  type BackupStore,
  type BackupStoreErrorCode,
  type BackupStoreFile,
  type UploadState,
} from '../../services/BackupStore';
import type { DatabaseFiles } from '../../services/DatabaseFiles';
import type { Services } from '../../services/Services';

export type BackupServices = Pick<Services, 'databaseFiles' | 'backupStore' | 'deviceStorage' | 'clock'>;

export type BackupLocation = 'local' | BackupStore['location'];

export interface Backup extends BackupFile {
  fileName: string;
  location: BackupLocation;
  uploadState?: UploadState;
}

export interface BackupListing {
  /** Newest first. */
  backups: Backup[];
  /** Copies that were interrupted, which a directory on Android cannot prevent. */
  incompleteBackups: Backup[];
  /** Why the backup store cannot take a new backup. */
  storeProblem: BackupStoreErrorCode | null;
}

/** Android's Auto Backup rules exclude this directory by name. */
export const LOCAL_BACKUP_DIRECTORY = 'backups';

export function getStoreErrorCode(error: unknown): BackupStoreErrorCode {
  if (error instanceof BackupStoreError) return error.code;
  console.warn(error);
  return 'unreachable';
}

export async function deleteFilesIn(databaseFiles: DatabaseFiles, directoryPath: string): Promise<void> {
  for (const { fileName } of await databaseFiles.listFiles(directoryPath)) {
    await databaseFiles.deleteFile(`${directoryPath}/${fileName}`);
  }
}

/** Reads the list from the file names, so that a restore cannot rewind it. */
export async function listBackups({ databaseFiles, backupStore }: BackupServices): Promise<BackupListing> {
  const listing: BackupListing = { backups: [], incompleteBackups: [], storeProblem: null };

  function addFiles(files: BackupStoreFile[], location: BackupLocation): void {
    for (const { fileName, sizeBytes, uploadState } of files) {
      const backupFile = parseBackupFileName(fileName);
      if (!backupFile) continue;
      const isComplete = sizeBytes === null || sizeBytes >= backupFile.sizeBytes;
      const list = isComplete ? listing.backups : listing.incompleteBackups;
      list.push({ ...backupFile, fileName, location, uploadState });
      if (uploadState === 'quotaExceeded') listing.storeProblem = 'full';
    }
  }

  addFiles(await databaseFiles.listFiles(LOCAL_BACKUP_DIRECTORY), 'local');
  try {
    addFiles(await backupStore.listBackups(), backupStore.location);
  } catch (error) {
    listing.storeProblem = getStoreErrorCode(error);
  }
  listing.backups.sort((first, second) => second.createdAtMs - first.createdAtMs);
  return listing;
}

export function copyBackup(services: BackupServices, backup: Backup, targetPath: string): Promise<void> {
  return backup.location === 'local'
    ? services.databaseFiles.copyFile(`${LOCAL_BACKUP_DIRECTORY}/${backup.fileName}`, targetPath)
    : services.backupStore.restoreBackup(backup.fileName, targetPath);
}

export function deleteBackup(services: BackupServices, backup: Backup): Promise<void> {
  return backup.location === 'local'
    ? services.databaseFiles.deleteFile(`${LOCAL_BACKUP_DIRECTORY}/${backup.fileName}`)
    : services.backupStore.deleteBackup(backup.fileName);
}

/**
 * Deletes what `newBackup` supersedes, given the `previousListing` from before it was published. A local copy
 * never evicts one in the backup store, which is the only kind that survives a lost phone.
 */
export async function pruneBackups(
  services: BackupServices,
  newBackup: Backup,
  previousListing: BackupListing,
): Promise<void> {
  const isSuperseded = ({ installationId, kind, location }: Backup): boolean =>
    installationId === newBackup.installationId &&
    kind === newBackup.kind &&
    (location === 'local' || newBackup.location !== 'local');

  const expiredBackups = [
    ...previousListing.backups.filter(isSuperseded).slice(RETAINED_BACKUP_COUNTS[newBackup.kind] - 1),
    ...previousListing.incompleteBackups.filter(isSuperseded),
  ];
  for (const backup of expiredBackups) await deleteBackup(services, backup);
}
