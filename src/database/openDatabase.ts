import type { DatabaseFiles } from '../services/DatabaseFiles';
import type { SqlDriver } from '../services/SqlDriver';
import { applyMigrations } from './applyMigrations';
import { Database } from './Database';

export const DATABASE_FILE_NAME = 'lesson-notes.sqlite';
export const JOURNAL_FILE_NAME = `${DATABASE_FILE_NAME}-journal`;
const REPLACEMENT_FILE_NAME = 'lesson-notes-replacement.sqlite';

/**
 * The commit point of a restore: one atomic rename, after which the next connection opens `verifiedPath`'s data.
 * expo-file-system cannot rename over an existing file atomically, so the exchange itself happens on open.
 */
export function commitReplacement(databaseFiles: DatabaseFiles, verifiedPath: string): Promise<void> {
  return databaseFiles.moveFile(verifiedPath, REPLACEMENT_FILE_NAME);
}

/** Idempotent, so a launch after a kill at any step completes it. */
export async function applyReplacement(databaseFiles: DatabaseFiles): Promise<void> {
  if ((await databaseFiles.getFileSize(REPLACEMENT_FILE_NAME)) === null) return;
  // SQLite would roll the previous file's journal back into the replacement.
  await databaseFiles.deleteFile(JOURNAL_FILE_NAME);
  await databaseFiles.deleteFile(DATABASE_FILE_NAME);
  await databaseFiles.moveFile(REPLACEMENT_FILE_NAME, DATABASE_FILE_NAME);
}

/** Sets the durability options and applies the pending migrations. */
export async function prepareConnection(driver: SqlDriver): Promise<void> {
  await driver.executeStatement('PRAGMA journal_mode = DELETE');
  await driver.executeStatement('PRAGMA synchronous = FULL');
  // Android gives SQLite no default directory for temporary files.
  await driver.executeStatement('PRAGMA temp_store = MEMORY');
  await applyMigrations(driver);
}

async function openConnection(databaseFiles: DatabaseFiles): Promise<SqlDriver> {
  await applyReplacement(databaseFiles);
  const driver = await databaseFiles.openDriver(DATABASE_FILE_NAME);
  try {
    await prepareConnection(driver);
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

export async function openDatabase(databaseFiles: DatabaseFiles): Promise<Database> {
  return new Database(await openConnection(databaseFiles), () => openConnection(databaseFiles));
}
