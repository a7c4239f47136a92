import { insertStudent, listRows } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { StudentLimitError } from '../domain/studentLimit';
import { priceRecords } from './schema/money';
import {
  countActiveStudents,
  createStudents,
  findStudent,
  listStudentNames,
  setStudentArchived,
} from './students';

let database;

beforeEach(async () => {
  ({ database } = await createTestContext());
});

function buildStudents(studentCount, overrides = {}) {
  return Array.from({ length: studentCount }, (_, index) => ({
    name: `Student ${index}`,
    language: 'en',
    ...overrides,
  }));
}

function saveStudents(students, isUnlocked = false) {
  return database.write((handle) => createStudents(handle, { students, isUnlocked, nowMs: 1000 }));
}

function saveArchivedState(studentId, isArchived) {
  return database.write((handle) =>
    setStudentArchived(handle, { studentId, isArchived, isUnlocked: false, nowMs: 2000 }),
  );
}

test('creates five active students for free', async () => {
  await saveStudents(buildStudents(5));

  expect(await database.read(countActiveStudents)).toBe(5);
});

test('creates nobody when a batch exceeds the free limit', async () => {
  await expect(saveStudents(buildStudents(6))).rejects.toThrow(StudentLimitError);

  expect(await database.read(listStudentNames)).toEqual([]);
});

test('does not count archived students against the limit', async () => {
  await saveStudents([...buildStudents(5), ...buildStudents(3, { isArchived: true })]);

  expect(await database.read(listStudentNames)).toHaveLength(8);
});

test('has no limit when unlocked', async () => {
  await saveStudents(buildStudents(1200), true);

  expect(await database.read(countActiveStudents)).toBe(1200);
});

test('attaches a price to its own student, from the first lesson', async () => {
  const price = {
    platform: 'preply',
    priceMinorUnits: 2000,
    currencyCode: 'USD',
    commissionBasisPoints: 3300,
  };

  const [, studentId] = await saveStudents([...buildStudents(1), { name: 'Kenji', language: 'en', price }]);

  expect(await listRows(database, priceRecords)).toMatchObject([
    { ...price, studentId, effectiveFromDate: null },
  ]);
  expect(await database.read((handle) => findStudent(handle, { studentId }))).toMatchObject({
    name: 'Kenji',
  });
});

test('stores every profile field as given', async () => {
  const profile = {
    name: '007 "O’Brien" \\ 健二',
    language: 'fr',
    level: 'B2',
    matchKeys: ['Kenny', '健'],
    goal: 'null',
    meetingUrl: 'https://meet.example.com/a?b=1',
    notes: 'Line one\nLine two 🙂',
  };

  const [studentId] = await saveStudents([profile]);

  expect(await database.read((handle) => findStudent(handle, { studentId }))).toMatchObject({
    ...profile,
    createdAtMs: 1000,
    archivedAtMs: null,
  });
});

test('refuses to unarchive a sixth student', async () => {
  await saveStudents(buildStudents(5));
  const student = await insertStudent(database, { archivedAtMs: 1 });

  await expect(saveArchivedState(student.id, false)).rejects.toThrow(StudentLimitError);
});

describe('with more than five active students after a restore', () => {
  let studentIds;

  beforeEach(async () => {
    studentIds = await saveStudents(buildStudents(7), true);
  });

  test('keeps an active student active', async () => {
    await saveArchivedState(studentIds[0], false);

    expect(await database.read(countActiveStudents)).toBe(7);
  });

  test('archives a student', async () => {
    await saveArchivedState(studentIds[0], true);

    expect(await database.read(countActiveStudents)).toBe(6);
  });

  test('refuses a new active student', async () => {
    await expect(saveStudents(buildStudents(1))).rejects.toThrow(StudentLimitError);
  });
});
