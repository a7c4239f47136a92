import { act, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { setImmediate } from 'node:timers/promises';
import { acquireRootStore } from '../../src/stores/acquireRootStore';
import { insertPriceRecord } from '../builders';
import { createLessonInProgress } from '../lessonScreenHelpers';
import { silenceWarnings } from '../silenceWarnings';

// Jest fails a test during which a promise rejects unhandled, so these tests need no assertion for that.

export const STORAGE_FULL_MESSAGE = 'Your phone’s storage is full. Free up some space and try again.';
export const ACTION_FAILED_MESSAGE = 'That didn’t work. Please try again.';

const MAX_PAGE_COUNT = 1_000_000;

/** A private student with a meeting link, an unpaid lesson last week and a lesson in progress. */
export async function createFaultContext() {
  silenceWarnings();
  const context = await createLessonInProgress({ meetingUrl: 'https://meet.example.com/lucia' });
  await insertPriceRecord(context.database, { studentId: context.student.id });
  return { ...context, studentId: context.student.id, lessonId: context.lesson.id };
}

/** Returns the stores of the rendered app, which has its own connection. */
async function getAppStores({ services }) {
  const { rootStore, releaseRootStore } = await acquireRootStore(services);
  await releaseRootStore();
  return rootStore;
}

/**
 * Makes every write of the rendered app fail with SQLITE_FULL, and returns a function that ends that. A short row
 * fits in a page that is already allocated, so triggers make each change need new pages.
 */
export async function fillDisk(context) {
  const { database } = await getAppStores(context);
  const runStatements = (statements) =>
    database.read(async (handle) => {
      for (const statement of statements) await handle.run(sql.raw(statement));
    });
  const tableNames = await database.read((handle) =>
    handle.values(sql`
      select name from pragma_table_list where schema = 'main' and type = 'table' and name not like 'sqlite%'`),
  );
  const triggers = tableNames.flatMap(([tableName]) =>
    ['insert', 'update', 'delete'].map((event) => ({ name: `${tableName}_${event}`, tableName, event })),
  );

  await runStatements([
    'create table padding (bytes)',
    ...triggers.map(
      ({ name, tableName, event }) => `create temp trigger ${name} after ${event} on ${tableName}
        begin insert into padding values (zeroblob(1000000)); end`,
    ),
    // SQLite raises a lower limit to the current page count.
    'pragma max_page_count = 1',
  ]);
  return () =>
    runStatements([
      `pragma max_page_count = ${MAX_PAGE_COUNT}`,
      ...triggers.map(({ name }) => `drop trigger temp.${name}`),
      'drop table padding',
    ]);
}

/** Commits a write in the rendered app, and fails the live queries that it triggers. */
export async function failNextRefresh(context, statementSpy) {
  const { database } = await getAppStores(context);
  statementSpy.failingPattern = /^executeStatement\s+select /;
  await act(async () => {
    await database.write((handle) => handle.run(sql`update settings set id = id`));
    await setImmediate();
  });
  statementSpy.failingPattern = null;
}

/** Makes a method of a fake reject, and returns a function that ends that. */
export function failMethod(service, methodName) {
  const methodSpy = jest.spyOn(service, methodName).mockRejectedValue(new Error(`${methodName} failed`));
  return () => methodSpy.mockRestore();
}

export function waitUntilNotBusy() {
  return waitFor(() => expect(screen.queryAllByRole('button', { busy: true })).toEqual([]));
}
