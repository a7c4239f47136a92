import type { DatabaseFiles } from '../services/DatabaseFiles';
import { applyMigrations } from './applyMigrations';
import { Database } from './Database';

export const DATABASE_FILE_NAME = 'lesson-notes.sqlite';

export async function openDatabase(databaseFiles: DatabaseFiles): Promise<Database> {
  const driver = await databaseFiles.openDriver(DATABASE_FILE_NAME);
  try {
    await driver.executeStatement('PRAGMA journal_mode = DELETE');
    await driver.executeStatement('PRAGMA synchronous = FULL');
    await applyMigrations(driver);
    return new Database(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }
}
