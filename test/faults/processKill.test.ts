import Sqlite from 'better-sqlite3';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { DATABASE_FILE_NAME, openDatabase } from '../../src/database/openDatabase';
import { listBackups } from '../../src/stores/backups/backupFiles';
import { getBackupPath } from '../backupHelpers';
import { insertStudent } from '../builders';
import { createTestContext } from '../createTestContext';

const BUNDLE_PATH = 'build/killedProcess.cjs';
const SEED = 20270112;
const KILL_COUNT = 200;
const INSTALLATION_COUNT = 4;

/** `callCount` spans about two repetitions. A note precedes each restore, so that the restore changes the data. */
const WORKLOADS = [
  { operationNames: ['note'], callCount: 50 },
  { operationNames: ['sync'], callCount: 60 },
  { operationNames: ['import'], callCount: 20 },
  { operationNames: ['backup'], callCount: 80 },
  { operationNames: ['note', 'restore'], callCount: 160 },
];

/** A write counts only when all of its rows exist, and a partial one yields -1. */
const WRITE_IDS_STATEMENT = `
  SELECT iif(status = 'held' AND homework.lesson_id NOT NULL, CAST(covered_text AS integer), -1) FROM lessons
    LEFT JOIN notes ON notes.lesson_id = lessons.id LEFT JOIN homework ON homework.lesson_id = lessons.id
    WHERE source = 'app'
  UNION ALL SELECT CAST(calendar_event_id AS integer) FROM lessons WHERE source = 'calendar'
  UNION ALL SELECT iif(count(*) = 50, CAST(goal AS integer), -1) FROM students WHERE goal <> '' GROUP BY goal
  ORDER BY 1`;

function readVerifiedWriteIds(path: string) {
  const connection = new Sqlite(path, { fileMustExist: true });
  expect(connection.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(connection.pragma('foreign_key_check')).toEqual([]);
  const writeIds = connection.prepare(WRITE_IDS_STATEMENT).pluck().all();
  connection.close();
  return [...writeIds];
}

function applyOperation(writeIds: number[], { name, writeId }) {
  if (name === 'restore') return [];
  return name === 'backup' ? writeIds : [...writeIds, writeId];
}

/** A kill by the child lands between two storage calls. A kill by the parent lands anywhere soon after one. */
async function runUntilKilled(options: object) {
  const child = spawn(process.execPath, [BUNDLE_PATH, JSON.stringify(options)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closing = once(child, 'close');
  const events = [];
  for await (const line of createInterface({ input: child.stdout })) {
    const event = JSON.parse(line);
    if (event.type === 'killPoint') child.kill('SIGKILL');
    else events.push(event);
  }
  const [, signal] = await closing;
  expect(signal).toBe('SIGKILL');
  return events;
}

async function killRepeatedly(killPoints: number[]) {
  const context = await createTestContext();
  const { services, rootDirectory } = context;
  await insertStudent(context.database, { id: 'ana', name: 'Ana' });
  const baseline = await context.stores.backups.createManualBackup();
  await context.database.close();
  let writeIds = [];
  let firstWriteId = 1;

  for (const [runIndex, killPoint] of killPoints.entries()) {
    const { operationNames, callCount } = WORKLOADS[runIndex % WORKLOADS.length];
    const events = await runUntilKilled({
      rootDirectory,
      baseline,
      operationNames,
      firstWriteId,
      startTimeMs: services.clock.getNowMs(),
      killCallIndex: killPoint % callCount,
      isKilledByParent: runIndex % 2 === 1,
    });

    await (await openDatabase(services.databaseFiles)).close();
    const acknowledgedEvents = events.filter(({ type }) => type === 'acknowledged');
    const acknowledgedIds = acknowledgedEvents.reduce(applyOperation, writeIds);
    const lastEvent = events.at(-1);
    const completedIds =
      lastEvent.type === 'started' ? applyOperation(acknowledgedIds, lastEvent) : acknowledgedIds;
    writeIds = readVerifiedWriteIds(join(rootDirectory, DATABASE_FILE_NAME));
    expect([acknowledgedIds, completedIds]).toContainEqual(writeIds);

    const { backups } = await listBackups(services);
    const newestBackupIds = readVerifiedWriteIds(getBackupPath(context, backups[0]));
    if (writeIds.length < acknowledgedIds.length) expect(newestBackupIds).toEqual(acknowledgedIds);
    for (const { result: fileName } of acknowledgedEvents.filter(({ name }) => name === 'backup')) {
      const backup = backups.find((candidate) => candidate.fileName === fileName);
      expect(readVerifiedWriteIds(getBackupPath(context, backup))).toEqual(writeIds);
    }
    firstWriteId = lastEvent.writeId + 1;
  }
}

test('the database opens whole with every acknowledged write after each of 200 kills', async () => {
  buildSync({
    entryPoints: ['test/faults/killedProcess.ts'],
    outfile: BUNDLE_PATH,
    bundle: true,
    minify: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
  const killPointLists = fc.sample(
    fc.array(fc.nat(), {
      minLength: KILL_COUNT / INSTALLATION_COUNT,
      maxLength: KILL_COUNT / INSTALLATION_COUNT,
    }),
    { seed: SEED, numRuns: INSTALLATION_COUNT, unbiased: true },
  );

  const results = await Promise.allSettled(killPointLists.map(killRepeatedly));

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
}, 600_000);
