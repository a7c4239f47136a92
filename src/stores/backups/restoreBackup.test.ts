import { sql } from 'drizzle-orm';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createBackupBytes,
  createContextWithStudent,
  importBackupBytes,
  readStudentNames,
} from '../../../test/backupHelpers';
import { insertStudent } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { DATABASE_FILE_NAME, openDatabase } from '../../database/openDatabase';
import { students } from '../../database/schema/students';
import { getInvalidBackupReason } from '../../database/verifyBackup';
import { recoverDatabase } from './restoreBackup';

/** The backup holds Ana, and the database holds Ana and Leo. */
async function createChangedContext() {
  const context = await createContextWithStudent('Ana');
  const source = await context.backups.createManualBackup();
  await insertStudent(context.database, { name: 'Leo' });
  return { ...context, source };
}

function readUnreadableFiles({ rootDirectory }) {
  const directory = join(rootDirectory, 'backups/unreadable');
  return readdirSync(directory).map((fileName) => readFileSync(join(directory, fileName)));
}

test('replaces all data', async () => {
  const { backups, database, source } = await createChangedContext();

  await backups.restoreBackup({ source });

  expect(await readStudentNames(database)).toEqual(['Ana']);
});

test('is undone by its safety backup', async () => {
  const { backups, database, source } = await createChangedContext();
  const { safetyBackup } = await backups.restoreBackup({ source });

  await backups.restoreBackup({ source: safetyBackup });

  expect(await readStudentNames(database)).toEqual(['Ana', 'Leo']);
});

test('changes nothing when the confirmation is declined', async () => {
  const { backups, database, source } = await createChangedContext();

  await backups.restoreBackup({ source, confirmRestore: async () => false });

  expect(await readStudentNames(database)).toEqual(['Ana', 'Leo']);
});

test('changes nothing when the safety backup fails', async () => {
  const { backups, database, source } = await createChangedContext();
  jest.spyOn(database, 'writeSnapshot').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(backups.restoreBackup({ source })).rejects.toThrow('disk is full');

  expect(await readStudentNames(database)).toEqual(['Ana', 'Leo']);
});

test('updates the settings store before it resolves', async () => {
  const { backups, stores, source, startStores } = await createChangedContext();
  startStores();
  await stores.settings.updateSettings({ interfaceLanguage: 'fr' });

  await backups.restoreBackup({ source });

  expect(stores.settings.language).toBe('en');
});

test('keeps newer backups in the list', async () => {
  const { backups, source } = await createChangedContext();
  const newerBackup = await backups.createManualBackup();

  await backups.restoreBackup({ source });

  expect(backups.backups.map(({ fileName }) => fileName)).toContain(newerBackup.fileName);
});

test('enforces foreign keys on the restored database', async () => {
  const { backups, database, source } = await createChangedContext();

  await backups.restoreBackup({ source });

  expect(await database.read((handle) => handle.values(sql`PRAGMA foreign_keys`))).toEqual([[1]]);
});

test.each([
  ['keeps the purchase', 'empty', 'working-day', 'true'],
  ['does not grant the purchase', 'working-day', 'empty', null],
])('%s', async (_title, sourceScenario, targetScenario, expectedValue) => {
  const bytes = await createBackupBytes(await createTestContext({ scenario: sourceScenario }));
  const context = await createTestContext({ scenario: targetScenario });

  await importBackupBytes(context, bytes);

  expect(context.services.deviceStorage.getValue('isUnlocked')).toBe(expectedValue);
});

test('carries the cover photo in the one file', async () => {
  const sourceContext = await createContextWithStudent();
  await sourceContext.database.write((handle) =>
    handle.run(sql`INSERT INTO cover_photos (id, data_uri) VALUES ('cover', 'data:image/jpeg;base64,AA==')`),
  );
  const context = await createTestContext();

  await importBackupBytes(context, await createBackupBytes(sourceContext));

  expect(
    await context.database.read((handle) => handle.values(sql`SELECT data_uri FROM cover_photos`)),
  ).toEqual([['data:image/jpeg;base64,AA==']]);
});

describe('an invalid file', () => {
  const editBackup = (statements) => (context) => createBackupBytes(context, statements);
  const truncateBackup = (endIndex) => async (context) =>
    (await createBackupBytes(context)).subarray(0, endIndex);

  test.each([
    ['a zero-byte file', 'empty', async () => new Uint8Array()],
    ['a text file', 'foreign', async () => Buffer.from('name,price\n'.repeat(100))],
    ['another app’s database', 'foreign', editBackup('PRAGMA application_id = 7')],
    ['a file without its later pages', 'damaged', truncateBackup(16_384)],
    ['a file without its last byte', 'damaged', truncateBackup(-1)],
    [
      'an overwritten page',
      'damaged',
      async (context) => (await createBackupBytes(context)).fill(255, 4096, 8192),
    ],
    [
      'a broken foreign key',
      'damaged',
      editBackup(`PRAGMA foreign_keys = OFF; INSERT INTO homework (lesson_id, student_id) VALUES ('x', 'y')`),
    ],
    ['a missing settings row', 'damaged', editBackup('DELETE FROM settings')],
    ['a newer version', 'newer', editBackup('PRAGMA user_version = 1000')],
    ['a missing table', 'schemaMismatch', editBackup('DROP TABLE cover_photos')],
    ['an extra table', 'schemaMismatch', editBackup('CREATE TABLE invoices (id)')],
    ['a missing column', 'schemaMismatch', editBackup('ALTER TABLE settings DROP COLUMN tutor_name')],
    ['an extra column', 'schemaMismatch', editBackup('ALTER TABLE students ADD COLUMN age')],
  ])('%s is refused as %s and changes nothing', async (_title, expectedReason, createBytes) => {
    const context = await createContextWithStudent('Ana');
    const bytes = await createBytes(context);
    await insertStudent(context.database, { name: 'Leo' });

    const reason = await importBackupBytes(context, bytes).catch(getInvalidBackupReason);

    expect(reason).toBe(expectedReason);
    expect(await readStudentNames(context.database)).toEqual(['Ana', 'Leo']);
  });

  test('over 500 MB is refused without being read', async () => {
    const { backups } = await createContextWithStudent();
    const source = { sizeBytes: 500_000_001, saveTo: jest.fn() };

    await expect(backups.restoreBackup({ source })).rejects.toMatchObject({ reason: 'tooLarge' });

    expect(source.saveTo).not.toHaveBeenCalled();
  });
});

describe('over a database that is damaged', () => {
  test('succeeds while it is open, and keeps the damaged file', async () => {
    const context = await createChangedContext();
    const databasePath = join(context.rootDirectory, DATABASE_FILE_NAME);
    const damagedBytes = readFileSync(databasePath).fill(255, 4096);
    // A changed file change counter makes the open connection discard its page cache.
    damagedBytes[27] ^= 1;
    writeFileSync(databasePath, damagedBytes);
    await expect(context.database.read((handle) => handle.select().from(students))).rejects.toThrow(
      'malformed',
    );

    await context.backups.restoreBackup({ source: context.source });

    expect(await readStudentNames(context.database)).toEqual(['Ana']);
    expect(readUnreadableFiles(context).map((bytes) => bytes.equals(damagedBytes))).toEqual([true]);
  });

  test('succeeds when it cannot open, and keeps the unreadable file', async () => {
    const context = await createChangedContext();
    await context.database.close();
    writeFileSync(join(context.rootDirectory, DATABASE_FILE_NAME), 'unreadable contents');

    await recoverDatabase(context.services, { source: context.source });

    const database = await openDatabase(context.services.databaseFiles);
    expect(await readStudentNames(database)).toEqual(['Ana']);
    expect(readUnreadableFiles(context).map(String)).toEqual(['unreadable contents']);
    await database.close();
  });
});
