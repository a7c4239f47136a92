import Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { existsSync, readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContextWithStudent, getBackupPath, runDailyBackups } from '../../../test/backupHelpers';
import { insertLesson, insertNote } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { waitUntil } from '../../../test/waitUntil';
import { students } from '../../database/schema/students';
import { DAY_MS, toLocalDate } from '../../domain/localDate';

function countBackups({ backups }, filter) {
  return backups.filter((backup) => Object.entries(filter).every(([key, value]) => backup[key] === value))
    .length;
}

describe('daily backup', () => {
  test('runs when the stores start', async () => {
    const { backups, startStores } = await createContextWithStudent();

    startStores();

    await waitUntil(() => expect(backups.backups).toMatchObject([{ kind: 'automatic', location: 'cloud' }]));
  });

  test('runs again on a foreground of the next day', async () => {
    const { backups, services, startStores } = await createContextWithStudent();
    startStores();
    await waitUntil(() => expect(backups.backups).toHaveLength(1));

    services.appLifecycle.setIsInForeground(false);
    services.clock.advanceTime(DAY_MS);
    services.appLifecycle.setIsInForeground(true);

    await waitUntil(() => expect(backups.backups).toHaveLength(2));
  });

  test('runs once for concurrent calls on one day', async () => {
    const { backups } = await createContextWithStudent();

    await Promise.all([backups.runDailyBackup(), backups.runDailyBackup()]);

    expect(backups.backups).toHaveLength(1);
  });

  test('skips an empty database', async () => {
    const { stores } = await createTestContext();

    await stores.backups.runDailyBackup();

    expect(stores.backups.backups).toEqual([]);
  });
});

test('includes a note whose save began just before the backup', async () => {
  const context = await createContextWithStudent();
  const lesson = await insertLesson(context.database, {
    studentId: context.student.id,
    start: '2027-01-11T10:00',
  });

  const [, backup] = await Promise.all([
    insertNote(context.database, lesson, { coveredText: 'Past tense' }),
    context.backups.createManualBackup(),
  ]);

  const backupFile = new Sqlite(getBackupPath(context, backup));
  expect(backupFile.prepare('SELECT covered_text FROM notes').pluck().all()).toEqual(['Past tense']);
  backupFile.close();
});

test('leaves no temporary file', async () => {
  const { backups, rootDirectory } = await createContextWithStudent();

  await backups.createManualBackup();

  expect(readdirSync(join(rootDirectory, 'backups/snapshot'))).toEqual([]);
});

describe('pruning', () => {
  test('keeps the newest 14 daily backups', async () => {
    const context = await createContextWithStudent();

    await runDailyBackups(context, 16);

    const dates = context.backups.backups.map(({ createdAtMs }) => toLocalDate(createdAtMs));
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, '2027-01-28', '2027-01-15']);
  });

  test('keeps manual and safety backups', async () => {
    const context = await createContextWithStudent();
    await context.backups.createManualBackup();
    await context.backups.createSafetyBackup();

    await runDailyBackups(context, 15);

    expect(context.backups.backups.slice(14).map(({ kind }) => kind)).toEqual(['safety', 'manual']);
  });

  test('keeps 5 safety backups without evicting a daily one', async () => {
    const context = await createContextWithStudent();
    await runDailyBackups(context, 1);

    for (let index = 0; index < 7; index += 1) await context.backups.createSafetyBackup();

    expect(countBackups(context.backups, { kind: 'safety' })).toBe(5);
    expect(countBackups(context.backups, { kind: 'automatic' })).toBe(1);
  });

  test('removes none of 14 backups beside an empty reinstall', async () => {
    const context = await createContextWithStudent();
    await runDailyBackups(context, 14);
    const previousBackups = context.backups.backups;
    await context.database.write((handle) => handle.delete(students));
    await context.services.deviceStorage.setValue('installationId', '');

    await runDailyBackups(context, 15);

    expect(context.backups.backups).toEqual(previousBackups);
  });

  test('keeps the backups of another installation', async () => {
    const context = await createContextWithStudent();
    await context.services.deviceStorage.setValue('installationId', 'previous');
    await runDailyBackups(context, 3);
    await context.services.deviceStorage.setValue('installationId', 'current');

    await runDailyBackups(context, 15);

    expect(countBackups(context.backups, { installationId: 'previous' })).toBe(3);
  });

  test('keeps the uploaded backups while new ones stay on the phone', async () => {
    const context = await createContextWithStudent();
    await runDailyBackups(context, 3);
    context.services.backupStore.setCondition('full');

    await runDailyBackups(context, 16);

    expect(countBackups(context.backups, { uploadState: 'uploaded' })).toBe(3);
  });

  test('keeps the new backup after the clock moves back', async () => {
    const context = await createContextWithStudent();
    await runDailyBackups(context, 14);
    context.services.clock.setTime(Date.parse('2026-06-01T10:00'));

    await context.backups.runDailyBackup();

    expect(toLocalDate(context.backups.backups.at(-1).createdAtMs)).toBe('2026-06-01');
  });

  test('evicts nothing when the snapshot fails verification', async () => {
    silenceWarnings();
    const context = await createContextWithStudent();
    await runDailyBackups(context, 14);
    const previousBackups = context.backups.backups;
    await context.database.write((handle) => handle.run(sql`DROP TABLE note_drafts`));

    await runDailyBackups(context, 1);

    expect(context.backups.backups).toEqual(previousBackups);
  });

  test('leaves other files in the directory', async () => {
    const context = await createContextWithStudent();
    await runDailyBackups(context, 1);
    const otherPath = join(dirname(getBackupPath(context, context.backups.backups[0])), 'invoices.sqlite');
    writeFileSync(otherPath, 'other data');

    await runDailyBackups(context, 15);

    expect(existsSync(otherPath)).toBe(true);
  });

  test('replaces an interrupted copy', async () => {
    const context = await createContextWithStudent();
    await context.backups.runDailyBackup();
    const interruptedPath = getBackupPath(context, context.backups.backups[0]);
    truncateSync(interruptedPath, 8192);

    await context.backups.runDailyBackup();

    expect(context.backups.backups).toHaveLength(1);
    expect(existsSync(interruptedPath)).toBe(false);
  });
});
