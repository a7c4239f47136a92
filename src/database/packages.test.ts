import { createMoneyContext, PACKAGE_TERMS } from '../../test/createMoneyContext';
import { deletePackage, savePackage } from './packages';
import { previewEarningsChange } from './previewEarningsChange';
import { listUnpaidItems } from './unpaid';

test('two unpaid lessons covered by a new ten-lesson package leave eight, owed once', async () => {
  const { holdLesson, buyPackage, read, getCreditCount } = await createMoneyContext();
  await holdLesson('2027-01-04T10:00');
  await holdLesson('2027-01-05T10:00');

  await buyPackage({ purchaseDate: '2027-01-12', paidAtMs: null }, { shouldCoverUnpaid: true });

  expect(await getCreditCount()).toBe(8);
  expect(await read(listUnpaidItems)).toMatchObject([
    { kind: 'package', amount: { amountMinorUnits: 25_000 } },
  ]);
});

test('covers only the oldest lessons when the credit is insufficient', async () => {
  const { holdLesson, buyPackage, read } = await createMoneyContext();
  await holdLesson('2027-01-05T10:00');
  await holdLesson('2027-01-04T10:00');

  await buyPackage({ lessonCount: 1 }, { shouldCoverUnpaid: true });

  expect(await read(listUnpaidItems)).toMatchObject([{ date: '2027-01-05' }]);
});

test('does not cover a lesson with its own price', async () => {
  const { addLesson, buyPackage, getCreditCount } = await createMoneyContext();
  await addLesson('2027-01-04T10:00', { status: 'held', overridePriceMinorUnits: 1000 });

  await buyPackage({}, { shouldCoverUnpaid: true });

  expect(await getCreditCount()).toBe(10);
});

test('counts no income at purchase', async () => {
  const { buyPackage, getTotals } = await createMoneyContext();

  await buyPackage({ purchaseDate: '2027-01-04' });

  expect(await getTotals()).toBeUndefined();
});

test('recalculates the shares when the price is edited', async () => {
  const { holdLesson, buyPackage, getTotals } = await createMoneyContext();
  const packageId = await buyPackage();
  await holdLesson('2027-01-04T10:00');

  await buyPackage({ priceMinorUnits: 20_000 }, { packageId });

  expect((await getTotals()).earned.netMinorUnits).toBe(2000);
});

test('rejects a lesson count below the used credit', async () => {
  const { holdLesson, buyPackage } = await createMoneyContext();
  const packageId = await buyPackage();
  await holdLesson('2027-01-04T10:00');
  await holdLesson('2027-01-05T10:00');

  await expect(buyPackage({ lessonCount: 1 }, { packageId })).rejects.toThrow(RangeError);
});

test('makes the lessons of a deleted package unpaid', async () => {
  const { holdLesson, buyPackage, write, read } = await createMoneyContext();
  const packageId = await buyPackage();
  await holdLesson('2027-01-04T10:00');

  await write(deletePackage, { packageId });

  expect(await read(listUnpaidItems)).toMatchObject([{ kind: 'lesson', amount: { amountMinorUnits: 3000 } }]);
});

test('moves the lessons of a deleted package to another package', async () => {
  const { holdLesson, buyPackage, write, getCreditCount } = await createMoneyContext();
  const packageId = await buyPackage();
  await buyPackage();
  await holdLesson('2027-01-04T10:00');

  await write(deletePackage, { packageId });

  expect(await getCreditCount()).toBe(9);
});

describe('previewing a package that covers earlier lessons', () => {
  const mutationFor = (studentId) => (handle) =>
    savePackage(handle, { studentId, terms: PACKAGE_TERMS, shouldCoverUnpaid: true, nowMs: 0 });

  test('names the past totals that change', async () => {
    const { holdLesson, write, studentId } = await createMoneyContext();
    await holdLesson('2026-12-28T10:00');
    await holdLesson('2027-01-04T10:00');

    const change = await write(previewEarningsChange, { mutation: mutationFor(studentId) });

    expect(change.months).toEqual([
      {
        monthStartDate: '2027-01-01',
        currencyCode: 'EUR',
        previousNetMinorUnits: 3000,
        nextNetMinorUnits: 2500,
      },
      {
        monthStartDate: '2026-12-01',
        currencyCode: 'EUR',
        previousNetMinorUnits: 3000,
        nextNetMinorUnits: 2500,
      },
    ]);
  });

  test('stores nothing', async () => {
    const { holdLesson, write, studentId, getCreditCount } = await createMoneyContext();
    await holdLesson('2027-01-04T10:00');

    await write(previewEarningsChange, { mutation: mutationFor(studentId) });

    expect(await getCreditCount()).toBeUndefined();
  });
});
