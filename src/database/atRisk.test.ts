import { insertLesson, insertStudent } from '../../test/builders';
import { createTestContext, TEST_TIME } from '../../test/createTestContext';
import { countAtRiskStudents, listLapsedStudents } from './atRisk';

const nowMs = Date.parse(TEST_TIME);
const TWO_OLD_LESSONS = { '2026-12-06': 'held', '2026-12-13': 'held' };

let database;

beforeEach(async () => {
  ({ database } = await createTestContext());
});

async function insertStudentWithLessons(statusByDate, studentOverrides = {}) {
  const student = await insertStudent(database, studentOverrides);
  for (const [date, status] of Object.entries(statusByDate))
    await insertLesson(database, { studentId: student.id, start: `${date}T09:00`, status });
}

function readLapsedStudents(thresholdDays = 21) {
  return database.read((handle) => listLapsedStudents(handle, { nowMs, thresholdDays }));
}

test.each([
  ['a last lesson 22 days ago', { ...TWO_OLD_LESSONS, '2026-12-21': 'held' }],
  ['a cancelled future lesson', { ...TWO_OLD_LESSONS, '2027-01-20': 'cancelled' }],
  ['a recent no-show', { ...TWO_OLD_LESSONS, '2027-01-10': 'noShow' }],
])('a student with %s is at risk', async (_description, statusByDate) => {
  await insertStudentWithLessons(statusByDate);

  expect(await readLapsedStudents()).toMatchObject([{ category: 'atRisk' }]);
});

test.each([
  ['a last lesson exactly 21 days ago', { ...TWO_OLD_LESSONS, '2026-12-22': 'held' }],
  ['a future lesson', { ...TWO_OLD_LESSONS, '2027-03-01': 'scheduled' }],
  ['a recent unconfirmed lesson', { ...TWO_OLD_LESSONS, '2027-01-10': 'scheduled' }],
  ['no held lesson', { '2026-12-06': 'scheduled' }],
  ['no lessons', {}],
])('a student with %s is not listed', async (_description, statusByDate) => {
  await insertStudentWithLessons(statusByDate);

  expect(await readLapsedStudents()).toEqual([]);
});

test('omits an archived student', async () => {
  await insertStudentWithLessons(TWO_OLD_LESSONS, { archivedAtMs: 1 });

  expect(await readLapsedStudents()).toEqual([]);
});

test('follows the threshold', async () => {
  await insertStudentWithLessons(TWO_OLD_LESSONS);

  expect(await readLapsedStudents(30)).toEqual([]);
});

test('separates a student who left after one lesson', async () => {
  await insertStudentWithLessons({ '2026-12-13': 'held' });

  expect(await readLapsedStudents()).toMatchObject([{ category: 'singleLesson' }]);
});

test('lists a student as at risk again when the snooze ends', async () => {
  await insertStudentWithLessons(TWO_OLD_LESSONS, { snoozedUntilMs: nowMs });

  expect(await readLapsedStudents()).toMatchObject([{ category: 'atRisk' }]);
});

test('lists the most recent lapse first', async () => {
  await insertStudentWithLessons({ '2026-11-01': 'held' }, { name: 'Ana' });
  await insertStudentWithLessons({ '2026-12-01': 'held' }, { name: 'Zoe' });

  expect(await readLapsedStudents()).toMatchObject([{ name: 'Zoe' }, { name: 'Ana' }]);
});

test('counts neither snoozed nor single-lesson students', async () => {
  await insertStudentWithLessons(TWO_OLD_LESSONS);
  await insertStudentWithLessons(TWO_OLD_LESSONS, { snoozedUntilMs: nowMs + 1 });
  await insertStudentWithLessons({ '2026-12-13': 'held' });

  expect(await database.read((handle) => countAtRiskStudents(handle, { nowMs, thresholdDays: 21 }))).toBe(1);
});
