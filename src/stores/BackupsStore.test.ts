import { createContextWithStudent, runDailyBackups } from '../../test/backupHelpers';
import { insertStudent } from '../../test/builders';
import { silenceWarnings } from '../../test/silenceWarnings';
import { openRootStore } from './openRootStore';

test.each([
  ['signedOut', 'cloud', 'signedOut'],
  ['unreachable', 'cloud', 'cloudUnreachable'],
  ['unreachable', 'directory', 'directoryUnreachable'],
  ['noDirectory', 'directory', null],
])(
  'backs up to the phone when the store is %s (%s), with warning %s',
  async (condition, location, warning) => {
    const { backups, services } = await createContextWithStudent();
    services.backupStore.setCondition(condition, location);

    await backups.runDailyBackup();

    expect([backups.latestBackup.location, backups.warning]).toEqual(['local', warning]);
  },
);

test('backs up to the phone once iCloud reports that it is full', async () => {
  const context = await createContextWithStudent();
  context.services.backupStore.setCondition('full');

  await runDailyBackups(context, 2);

  expect([context.backups.latestBackup.location, context.backups.warning]).toEqual(['local', 'cloudFull']);
});

test('clears the warning once the tutor signs in', async () => {
  const { backups, services } = await createContextWithStudent();
  services.backupStore.setCondition('signedOut');
  await backups.runDailyBackup();

  services.backupStore.setCondition('available');
  await backups.runDailyBackup();

  expect(backups.warning).toBeNull();
});

test('still warns after a restart when the directory refused a copy', async () => {
  silenceWarnings();
  const { backups, services } = await createContextWithStudent();
  services.backupStore.setCondition('available', 'directory');
  jest.spyOn(services.backupStore, 'saveBackup').mockRejectedValueOnce(new Error('ENOSPC'));
  await backups.runDailyBackup();

  const restartedStores = await openRootStore(services);
  await restartedStores.backups.refreshBackups();
  await restartedStores.database.close();

  expect(restartedStores.backups.warning).toBe('directoryUnreachable');
});

test.each([
  ['noDirectory', 'autoBackupLimit'],
  ['available', null],
])('on Android with 20 MB of data and condition %s, the warning is %s', async (condition, warning) => {
  const { backups, database, services } = await createContextWithStudent();
  services.backupStore.setCondition(condition, 'directory');
  await insertStudent(database, { notes: 'x'.repeat(20_000_000) });

  await backups.refreshBackups();

  expect(backups.warning).toBe(warning);
});

test('warns when the phone has no space for the daily backup', async () => {
  silenceWarnings();
  const { backups, services } = await createContextWithStudent();
  jest.spyOn(services.databaseFiles, 'createDirectory').mockRejectedValueOnce(new Error('ENOSPC'));

  await backups.runDailyBackup();

  expect(backups.warning).toBe('storageFull');
});

test('rejects when a safety backup fails', async () => {
  const { backups, services } = await createContextWithStudent();
  jest.spyOn(services.databaseFiles, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(backups.createSafetyBackup()).rejects.toThrow('ENOSPC');
});
