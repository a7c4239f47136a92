import { insertPriceRecord, insertStudent } from '../../test/builders';
import { createMoneyContext, DECEMBER, JANUARY } from '../../test/createMoneyContext';
import { createTestContext } from '../../test/createTestContext';
import { setTimeZone } from '../../test/setTimeZone';
import { calculateHourlyNet } from '../domain/calculateEarnings';
import { getEarnings } from './earnings';
import { updateSettings } from './settings';

test('separates earned, to confirm and upcoming', async () => {
  const { addLesson, holdLesson, getTotals } = await createMoneyContext();
  await holdLesson('2027-01-04T10:00');
  await addLesson('2027-01-11T10:00');
  await addLesson('2027-01-18T10:00');
  await addLesson('2027-01-25T10:00');

  expect(await getTotals()).toMatchObject({
    earned: { netMinorUnits: 3000 },
    toConfirm: { netMinorUnits: 3000 },
    upcoming: { netMinorUnits: 6000 },
  });
});

test('keeps 20 USD and 30 EUR as two totals', async () => {
  const { database, addLesson, holdLesson, read } = await createMoneyContext();
  const { id: studentId } = await insertStudent(database, { name: 'Kenji Sato' });
  await insertPriceRecord(database, { studentId, priceMinorUnits: 2000, currencyCode: 'USD' });
  await holdLesson('2027-01-04T10:00');
  await addLesson('2027-01-05T10:00', { studentId, status: 'held' });

  expect((await read(getEarnings, JANUARY)).currencies).toMatchObject([
    { currencyCode: 'EUR', earned: { netMinorUnits: 3000 } },
    { currencyCode: 'USD', earned: { netMinorUnits: 2000 } },
  ]);
});

test('counts a package lesson in the currency of its package', async () => {
  const { buyPackage, holdLesson, getTotals } = await createMoneyContext();
  await buyPackage({ currencyCode: 'GBP' });

  await holdLesson('2027-01-04T10:00');

  expect((await getTotals()).currencyCode).toBe('GBP');
});

test('relabels nothing when the default currency changes', async () => {
  const { database, holdLesson, getTotals } = await createMoneyContext();
  await holdLesson('2027-01-04T10:00');

  await database.write((handle) => updateSettings(handle, { currencyCode: 'JPY' }));

  expect((await getTotals()).currencyCode).toBe('EUR');
});

test('keeps a lesson at 23:30 on the 31st in its month after a time zone change', async () => {
  const { holdLesson, setStatus, getTotals } = await createMoneyContext();
  const lessonId = await holdLesson('2026-12-31T23:30');

  setTimeZone('Asia/Tokyo');
  await setStatus(lessonId, 'held');

  expect((await getTotals(DECEMBER)).earned.netMinorUnits).toBe(3000);
});

test('counts a lesson with no price apart from every total', async () => {
  const { holdLesson, read } = await createMoneyContext({ priceMinorUnits: null });

  await holdLesson('2027-01-04T10:00');

  expect(await read(getEarnings, JANUARY)).toMatchObject({ currencies: [], unpricedLessonCount: 1 });
});

test('estimates upcoming lessons at the package rate while credit lasts', async () => {
  const { buyPackage, addLesson, getTotals } = await createMoneyContext();
  await buyPackage({ lessonCount: 2, priceMinorUnits: 4000 });

  for (const day of [13, 20, 27]) await addLesson(`2027-01-${day}T10:00`);

  expect((await getTotals()).upcoming.netMinorUnits).toBe(7000);
});

test('reserves credit for scheduled lessons before the period', async () => {
  const { buyPackage, addLesson, getTotals } = await createMoneyContext();
  await buyPackage({ lessonCount: 1, priceMinorUnits: 2000 });
  await addLesson('2026-12-28T10:00');

  await addLesson('2027-01-20T10:00');

  expect((await getTotals()).upcoming.netMinorUnits).toBe(3000);
});

test('keeps the stored share and applies the commission of each lesson’s date', async () => {
  const { database, studentId, buyPackage, holdLesson, getTotals } = await createMoneyContext();
  await buyPackage();
  await holdLesson('2027-01-04T10:00');
  await holdLesson('2027-01-06T10:00');

  await insertPriceRecord(database, {
    studentId,
    effectiveFromDate: '2027-01-05',
    priceMinorUnits: 9900,
    commissionBasisPoints: 2000,
  });

  expect((await getTotals()).days.map((day) => day.earned.netMinorUnits)).toEqual([2500, 2000]);
});

test('includes the lessons of an archived student', async () => {
  const { database, addLesson, getTotals } = await createMoneyContext();
  const { id: studentId } = await insertStudent(database, { archivedAtMs: 1 });
  await insertPriceRecord(database, { studentId });

  await addLesson('2027-01-04T10:00', { studentId, status: 'held' });

  expect((await getTotals()).earned.netMinorUnits).toBe(3000);
});

test('gives 36.00 an hour for 30.00 in 50 minutes', async () => {
  const { holdLesson, getTotals } = await createMoneyContext();

  await holdLesson('2027-01-04T10:00');

  expect(calculateHourlyNet((await getTotals()).earned)).toBe(3600);
});

test('runs as many statements for a year of 30 students as for none', async () => {
  async function countStatements(scenario) {
    const { database } = await createTestContext({ scenario });
    const executeStatement = jest.spyOn(database.driver, 'executeStatement');
    await database.read((handle) => getEarnings(handle, { ...JANUARY, nowMs: 0 }));
    return executeStatement.mock.calls.length;
  }

  expect(await countStatements('one-year')).toBe(await countStatements('empty'));
});
