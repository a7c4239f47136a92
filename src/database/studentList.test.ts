import { insertLesson, insertPackage, insertPriceRecord, insertStudent } from '../../test/builders';
import { createTestContext, TEST_TIME } from '../../test/createTestContext';
import { getStudentList } from './studentList';

const nowMs = Date.parse(TEST_TIME);

function readStudentList(database, filter = 'active') {
  return database.read((handle) => getStudentList(handle, { filter, nowMs, thresholdDays: 21 }));
}

test('sorts names ignoring case and accents', async () => {
  const { database } = await createTestContext();
  for (const name of ['Zoe', 'Łukasz', 'Émile', 'ana']) await insertStudent(database, { name });

  const { items } = await readStudentList(database);

  expect(items.map(({ name }) => name)).toEqual(['ana', 'Émile', 'Łukasz', 'Zoe']);
});

test.each([
  ['active', ['Ana', 'Marco']],
  ['atRisk', ['Marco']],
  ['archived', ['Hana']],
])('lists the %s students with the counts of every filter', async (filter, expectedNames) => {
  const { database } = await createTestContext();
  await insertStudent(database, { name: 'Ana' });
  await insertStudent(database, { name: 'Hana', archivedAtMs: 1 });
  const { id: studentId } = await insertStudent(database, { name: 'Marco' });
  await insertLesson(database, { studentId, start: '2026-12-06T10:00', status: 'held' });
  await insertLesson(database, { studentId, start: '2026-12-13T10:00', status: 'held' });

  const { items, counts } = await readStudentList(database, filter);

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
  expect(counts).toEqual({ active: 2, atRisk: 1, archived: 1 });
});

test('skips a cancelled lesson when finding the next one', async () => {
  const { database } = await createTestContext();
  const { id: studentId } = await insertStudent(database);
  await insertLesson(database, { studentId, start: '2027-01-13T10:00', status: 'cancelled' });
  await insertLesson(database, { studentId, start: '2027-01-20T10:00' });

  const { items } = await readStudentList(database);

  expect(items).toMatchObject([{ nextLessonStartMs: Date.parse('2027-01-20T10:00') }]);
});

test('reports the package credit of a student', async () => {
  const { database } = await createTestContext();
  const { id: studentId } = await insertStudent(database);
  await insertPackage(database, { studentId, initialUsedCount: 7 });

  const { items } = await readStudentList(database);

  expect(items).toMatchObject([{ packageBalance: { remainingLessonCount: 3 } }]);
});

test('reports what a student owes', async () => {
  const { database } = await createTestContext();
  const { id: studentId } = await insertStudent(database);
  await insertPriceRecord(database, { studentId });
  await insertLesson(database, { studentId, start: '2027-01-05T10:00', status: 'held' });

  const { items } = await readStudentList(database);

  expect(items).toMatchObject([{ unpaidAmounts: [{ amountMinorUnits: 3000, currencyCode: 'EUR' }] }]);
});
