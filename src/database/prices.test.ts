import { createMoneyContext, DECEMBER } from '../../test/createMoneyContext';
import { previewEarningsChange } from './previewEarningsChange';
import { listPriceRecords, saveCurrentPrice, savePriceRecord } from './prices';
import { listUnpaidItems } from './unpaid';

const todayDate = '2027-01-12';
const terms = { platform: 'private', priceMinorUnits: 3500, currencyCode: 'EUR', commissionBasisPoints: 0 };

test.each([
  ['no price record', null],
  ['a platform but no price', { priceMinorUnits: null }],
])('applies the first price from the first lesson of a student with %s', async (_description, price) => {
  const { holdLesson, write, getTotals } = await createMoneyContext(price);
  await holdLesson('2026-12-07T10:00');

  await write(saveCurrentPrice, { terms, todayDate });

  expect((await getTotals(DECEMBER)).earned.netMinorUnits).toBe(3500);
});

test('starts a later price today', async () => {
  const { write, read } = await createMoneyContext();

  await write(saveCurrentPrice, { terms, todayDate });

  expect(await read(listPriceRecords)).toMatchObject([
    { effectiveFromDate: todayDate },
    { effectiveFromDate: null },
  ]);
});

test('replaces a price that starts on the same date', async () => {
  const { write, read } = await createMoneyContext();
  await write(saveCurrentPrice, { terms, todayDate });

  await write(saveCurrentPrice, { terms: { ...terms, priceMinorUnits: 4000 }, todayDate });

  expect(await read(listPriceRecords)).toMatchObject([{ priceMinorUnits: 4000 }, { priceMinorUnits: 3000 }]);
});

test('adds no record for unchanged terms', async () => {
  const { write, read } = await createMoneyContext(terms);

  await write(saveCurrentPrice, { terms, todayDate });

  expect(await read(listPriceRecords)).toHaveLength(1);
});

test('leaves past totals and the unpaid list unchanged when a student moves from Preply to private', async () => {
  const { holdLesson, write, read, getTotals } = await createMoneyContext({
    platform: 'preply',
    commissionBasisPoints: 3300,
  });
  await holdLesson('2026-12-07T10:00');
  const previousTotals = await getTotals(DECEMBER);

  await write(saveCurrentPrice, { terms, todayDate });

  expect(await getTotals(DECEMBER)).toEqual(previousTotals);
  expect(await read(listUnpaidItems)).toEqual([]);
});

test('counts the past lessons that a backdated price changes', async () => {
  const { holdLesson, addLesson, write, studentId } = await createMoneyContext();
  for (const date of ['2026-12-07', '2026-12-14', '2027-01-04']) await holdLesson(`${date}T10:00`);
  await addLesson('2027-01-20T10:00');
  const price = { ...terms, effectiveFromDate: '2026-12-14' };

  const change = await write(previewEarningsChange, {
    mutation: (handle) => savePriceRecord(handle, { studentId, price }),
  });

  expect(change.changedLessonCount).toBe(2);
});
