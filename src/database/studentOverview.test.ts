import { insertLesson, insertPriceRecord, insertStudent } from '../../test/builders';
import { createTestContext, TEST_TIME } from '../../test/createTestContext';
import { findStudentOverview } from './studentOverview';

const nowMs = Date.parse(TEST_TIME);

let database;
let studentId;

beforeEach(async () => {
  ({ database } = await createTestContext());
  studentId = (await insertStudent(database, { createdAtMs: nowMs })).id;
});

function readOverview() {
  return database.read((handle) => findStudentOverview(handle, { studentId, nowMs }));
}

test('counts the confirmed lessons that have started', async () => {
  const statusByDay = {
    '04': 'held',
    '05': 'held',
    '06': 'noShow',
    '07': 'cancelled',
    '08': 'scheduled',
    '20': 'cancelled',
  };
  for (const [day, status] of Object.entries(statusByDay))
    await insertLesson(database, { studentId, start: `2027-01-${day}T10:00`, status });

  expect(await readOverview()).toMatchObject({
    heldLessonCount: 2,
    missedLessonCount: 2,
    taughtMinutes: 100,
  });
});

test('starts at the first lesson when it precedes the creation of the student', async () => {
  await insertLesson(database, { studentId, start: '2026-06-02T10:00', status: 'held' });

  expect(await readOverview()).toMatchObject({ startDate: '2026-06-02' });
});

test('uses the price in force today', async () => {
  await insertPriceRecord(database, { studentId, priceMinorUnits: 3000 });
  await insertPriceRecord(database, { studentId, priceMinorUnits: 3500, effectiveFromDate: '2027-02-01' });

  expect(await readOverview()).toMatchObject({ price: { priceMinorUnits: 3000 } });
});
