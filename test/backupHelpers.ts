import Sqlite from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FAKE_STORE_DIRECTORY } from '../dev/fakes/FakeBackupStore';
import type { Database } from '../src/database/Database';
import { students } from '../src/database/schema/students';
import { DAY_MS } from '../src/domain/localDate';
import { LOCAL_BACKUP_DIRECTORY, type Backup } from '../src/stores/backups/backupFiles';
import { insertStudent, listRows } from './builders';
import { createTestContext, type TestContext } from './createTestContext';

export async function createContextWithStudent(name = 'Ana') {
  const context = await createTestContext();
  const student = await insertStudent(context.database, { name });
  return { ...context, student, backups: context.stores.backups };
}

export async function readStudentNames(database: Database) {
  return (await listRows(database, students)).map(({ name }) => name).sort();
}

export function getBackupPath({ rootDirectory }: TestContext, { location, fileName }: Backup) {
  return join(rootDirectory, location === 'local' ? LOCAL_BACKUP_DIRECTORY : FAKE_STORE_DIRECTORY, fileName);
}

/** Returns the bytes of a new export, after running `statements` on it. */
export async function createBackupBytes({ stores, rootDirectory }: TestContext, statements = '') {
  const path = join(rootDirectory, await stores.backups.createExportFile());
  new Sqlite(path).exec(statements).close();
  return readFileSync(path);
}

export async function importBackupBytes({ services, stores }: TestContext, bytes: Uint8Array) {
  services.backupStore.filePicker.setSelectedFile('backup.sqlite', bytes);
  return stores.backups.restoreBackup({ source: await services.backupStore.pickFile() });
}

/** Each backup is made one day after the previous clock time. */
export async function runDailyBackups({ services, stores }: TestContext, dayCount: number) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    services.clock.advanceTime(DAY_MS);
    await stores.backups.runDailyBackup();
  }
}
