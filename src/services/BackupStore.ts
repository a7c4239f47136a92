import type { StoredFile } from './DatabaseFiles';

export const BACKUP_MIME_TYPE = 'application/vnd.sqlite3';

export type BackupStoreErrorCode = 'signedOut' | 'full' | 'downloadFailed' | 'noDirectory' | 'unreachable';

export class BackupStoreError extends Error {
  constructor(
    readonly code: BackupStoreErrorCode,
    cause?: unknown,
  ) {
    super(`backup store failed with code ${code}`, { cause });
  }
}

/** Only iCloud reports uploads. It accepts a copy at once, and reports a full account when the upload fails. */
export type UploadState = 'uploaded' | 'pending' | 'quotaExceeded';

export interface BackupStoreFile extends StoredFile {
  uploadState?: UploadState;
}

export interface PickedBackupFile {
  sizeBytes: number;
  saveTo(targetPath: string): Promise<void>;
}

/**
 * Backup storage outside the app: the iCloud container on iOS, and a directory that the tutor chooses on Android.
 * Each path is relative to DatabaseFiles. A failure with a known cause is a BackupStoreError.
 */
export interface BackupStorage {
  readonly location: 'cloud' | 'directory';
  listBackups(): Promise<BackupStoreFile[]>;
  /** Copies the file under its own name. */
  saveBackup(sourcePath: string): Promise<void>;
  /** Copies a backup to `targetPath`, downloading it first when necessary. */
  restoreBackup(fileName: string, targetPath: string): Promise<void>;
  deleteBackup(fileName: string): Promise<void>;
  /** Defined when `location` is "directory". Resolves to false on cancel. */
  chooseDirectory?(): Promise<boolean>;
}

/** Unlike Sharing and FilePicker, export and import pass a path, so a large file never enters JavaScript memory. */
export interface BackupStore extends BackupStorage {
  shareFile(path: string): Promise<void>;
  /** Resolves to null on cancel. */
  pickFile(): Promise<PickedBackupFile | null>;
}
