import { createNodeServices } from '../../../dev/node/createNodeServices';
import { readStudentNames } from '../../../test/backupHelpers';
import { insertStudent } from '../../../test/builders';
import { registerCleanup } from '../../../test/cleanup';
import { interceptStorageCalls } from '../../../test/interceptStorageCalls';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { openRootStore } from '../openRootStore';

/**
 * Runs `operation` once per storage call that it makes, failing that call. Before each run, one backup holds Ana
 * and the database holds Ana and Leo. Returns the number of runs.
 */
async function injectEachFailure(operation, checkOutcome) {
  silenceWarnings();
  for (let failingCallIndex = 0; ; failingCallIndex += 1) {
    const { services, deleteRootDirectory } = createNodeServices(Date.parse('2027-01-12T10:18'));
    registerCleanup(deleteRootDirectory);
    let remainingCallCount = Infinity;
    interceptStorageCalls(services, (description) => {
      if (remainingCallCount-- === 0) throw new Error(`injected failure in ${description}`);
    });
    const { backups, database } = await openRootStore(services);
    await insertStudent(database, { name: 'Ana' });
    const source = await backups.createManualBackup();
    await insertStudent(database, { name: 'Leo' });

    remainingCallCount = failingCallIndex;
    const isSuccessful = await operation(backups, source).then(
      () => true,
      () => false,
    );
    const wasInjected = remainingCallCount < 0;
    remainingCallCount = Infinity;

    await backups.refreshBackups();
    await checkOutcome({ backups, database, isSuccessful });
    await database.close();
    if (!wasInjected) return failingCallIndex;
  }
}

test('a failure at each step of a backup leaves the data whole and every listed backup restorable', async () => {
  const runCount = await injectEachFailure(
    (backups) => backups.createManualBackup(),
    async ({ backups, database, isSuccessful }) => {
      expect(await readStudentNames(database)).toEqual(['Ana', 'Leo']);
      const studentCounts = [];
      const confirmRestore = async ({ studentCount }) => void studentCounts.push(studentCount);
      for (const source of backups.backups) await backups.restoreBackup({ source, confirmRestore });
      expect(studentCounts).toEqual(isSuccessful ? [2, 1] : [1]);
    },
  );

  expect(runCount).toBeGreaterThan(20);
});

test('a failure at each step of a restore leaves the old data, or the new data and a safety backup', async () => {
  const runCount = await injectEachFailure(
    (backups, source) => backups.restoreBackup({ source }),
    async ({ backups, database, isSuccessful }) => {
      const studentNames = await readStudentNames(database);
      if (isSuccessful || studentNames.length === 1) {
        expect(studentNames).toEqual(['Ana']);
        await backups.restoreBackup({ source: backups.backups.find(({ kind }) => kind === 'safety') });
      }
      expect(await readStudentNames(database)).toEqual(['Ana', 'Leo']);
    },
  );

  expect(runCount).toBeGreaterThan(40);
});
