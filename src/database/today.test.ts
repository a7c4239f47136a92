import { insertLesson, insertNote, insertPackage, insertStudent } from '../../test/builders';
import { createTestContext, TEST_TIME } from '../../test/createTestContext';
import { interceptStorageCalls } from '../../test/interceptStorageCalls';
import { openDatabase } from './openDatabase';
import { resolveDeepLink } from './resolveDeepLink';
import { getTodayData } from './today';

async function createStudentContext() {
  const { database } = await createTestContext();
  const { id: studentId } = await insertStudent(database);
  const nowMs = Date.parse(TEST_TIME);
  return {
    database,
    studentId,
    addLesson: (start, overrides = {}) => insertLesson(database, { studentId, start, ...overrides }),
    readToday: (time = TEST_TIME) =>
      database.read((handle) => getTodayData(handle, { nowMs: Date.parse(time), needingNoteLimit: 2 })),
    resolveLink: (link) => database.read((handle) => resolveDeepLink(handle, { link, nowMs })),
  };
}

async function countTodayStatements(scenario) {
  const { services } = await createTestContext({ scenario });
  const statements = [];
  interceptStorageCalls(services, (statement) => statements.push(statement));
  const database = await openDatabase(services.databaseFiles);
  const initialCount = statements.length;
  await database.read((handle) =>
    getTodayData(handle, { nowMs: Date.parse(TEST_TIME), needingNoteLimit: 3 }),
  );
  await database.close();
  return statements.length - initialCount;
}

describe('getTodayData', () => {
  test('runs the same number of statements for a larger data set', async () => {
    expect(await countTodayStatements('one-year')).toBe(await countTodayStatements('working-day'));
  });

  test('includes yesterday’s lesson while it runs past midnight', async () => {
    const { addLesson, readToday } = await createStudentContext();
    await addLesson('2027-01-12T23:30', { id: 'late' });

    expect((await readToday('2027-01-13T00:10')).lessons).toMatchObject([{ id: 'late' }]);
  });

  test('lists the most recent lessons that need a note and counts all of them', async () => {
    const { addLesson, readToday } = await createStudentContext();
    await addLesson('2027-01-04T10:00');
    await addLesson('2027-01-05T10:00', { id: 'older', status: 'held' });
    await addLesson('2027-01-06T10:00', { id: 'newer' });
    await addLesson('2027-01-07T10:00', { status: 'cancelled' });

    expect(await readToday()).toMatchObject({
      lessonsNeedingNote: [{ id: 'newer' }, { id: 'older' }],
      noteBacklog: { lessonCount: 3, unconfirmedCount: 2 },
    });
  });

  test('adds the previous note’s plan to a coming lesson', async () => {
    const { database, addLesson, readToday } = await createStudentContext();
    await insertNote(database, await addLesson('2027-01-05T15:00', { status: 'held' }), {
      planText: 'Idioms',
    });
    await addLesson('2027-01-12T15:00');

    expect((await readToday()).lessons[0].planText).toBe('Idioms');
  });

  test.each([
    [9, 1],
    [8, undefined],
  ])('with %i of 10 credits used, lowCreditCount is %s', async (initialUsedCount, expectedCount) => {
    const { database, studentId, addLesson, readToday } = await createStudentContext();
    await insertPackage(database, { studentId, initialUsedCount });
    await addLesson('2027-01-12T15:00');

    expect((await readToday()).lessons[0].lowCreditCount).toBe(expectedCount);
  });

  test('leaves cancellations out of tomorrow', async () => {
    const { addLesson, readToday } = await createStudentContext();
    await addLesson('2027-01-13T09:00', { status: 'cancelled' });
    await addLesson('2027-01-13T11:00', { id: 'first' });

    expect(await readToday()).toMatchObject({
      firstLessonAfterToday: { id: 'first' },
      tomorrowLessonCount: 1,
    });
  });
});

describe('resolveDeepLink', () => {
  test('resolves next-lesson to the first lesson that has not started', async () => {
    const { addLesson, resolveLink } = await createStudentContext();
    await addLesson('2027-01-12T10:00');
    await addLesson('2027-01-14T09:00', { id: 'next' });

    expect(await resolveLink({ target: 'next-lesson' })).toEqual({ target: 'briefing', lessonId: 'next' });
  });

  test('resolves new-note to the lesson in progress', async () => {
    const { addLesson, resolveLink } = await createStudentContext();
    await addLesson('2027-01-12T09:00');
    await addLesson('2027-01-12T10:00', { id: 'current' });

    expect(await resolveLink({ target: 'new-note' })).toEqual({ target: 'note', lessonId: 'current' });
  });

  test('resolves new-note between lessons to the latest one that needs a note', async () => {
    const { addLesson, resolveLink } = await createStudentContext();
    await addLesson('2027-01-11T09:00');
    await addLesson('2027-01-12T09:00', { id: 'latest' });

    expect(await resolveLink({ target: 'new-note' })).toEqual({ target: 'note', lessonId: 'latest' });
  });

  test('returns null for a deleted student', async () => {
    const { resolveLink } = await createStudentContext();

    expect(await resolveLink({ target: 'package', studentId: 'deleted' })).toBeNull();
  });
});
