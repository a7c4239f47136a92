import type { SqlDriver } from './SqlDriver';

export interface StoredFile {
  fileName: string;
  /** null for a cloud file that is not downloaded. */
  sizeBytes: number | null;
}

/** The app's private directory of SQLite files. Each path is relative to it, with "/" as the separator. */
export interface DatabaseFiles {
  /** Creates the file when it does not exist. */
  openDriver(path: string): Promise<SqlDriver>;
  /** The path as SQLite expects it in a statement. It can change between launches, so never store it. */
  getAbsolutePath(path: string): string;
  /** Resolves to null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Omits subdirectories. A missing directory is empty. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  /** Creates missing parent directories, and accepts an existing directory. */
  createDirectory(directoryPath: string): Promise<void>;
  /** Rejects when `targetPath` exists. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** An atomic rename. Rejects when `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Accepts a missing file. */
  deleteFile(path: string): Promise<void>;
}
