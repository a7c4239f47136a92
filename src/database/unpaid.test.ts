import { createMoneyContext } from '../../test/createMoneyContext';
import { setItemsPaid } from './payments';
import { getUnpaidStatement, listUnpaidBalances, listUnpaidItems } from './unpaid';

test.each([
  ['a held private lesson', {}, { status: 'held' }, 1],
  ['a charged no-show', {}, { status: 'noShow', isCharged: true }, 1],
  ['a lesson with no price', null, { status: 'held' }, 1],
  ['a scheduled lesson', {}, {}, 0],
  ['a free lesson', {}, { status: 'held', isCharged: false }, 0],
  ['a trial at no cost', {}, { status: 'held', overridePriceMinorUnits: 0 }, 0],
  ['a paid lesson', {}, { status: 'held', paidAtMs: 1 }, 0],
  ['a platform lesson', { platform: 'italki' }, { status: 'held' }, 0],
])('lists %s with price %j and fields %j %i times', async (_description, price, overrides, expectedCount) => {
  const { addLesson, read } = await createMoneyContext(price);

  await addLesson('2027-01-04T10:00', overrides);

  expect(await read(listUnpaidItems, { studentId: undefined })).toHaveLength(expectedCount);
});

test('lists an unpaid package once and none of its lessons', async () => {
  const { buyPackage, holdLesson, read } = await createMoneyContext();
  await buyPackage({ paidAtMs: null });

  await holdLesson('2027-01-04T10:00');

  expect(await read(listUnpaidItems)).toMatchObject([{ kind: 'package' }]);
});

test('keeps one gross balance per currency, equal to the statement', async () => {
  const { addLesson, buyPackage, read } = await createMoneyContext({ commissionBasisPoints: 1000 });
  await addLesson('2027-01-04T10:00', { status: 'held' });
  await addLesson('2027-01-05T10:00', { status: 'held' });
  await addLesson('2027-01-06T10:00', { status: 'held', overridePriceMinorUnits: 1000 });
  await buyPackage({ currencyCode: 'USD', purchaseDate: '2027-01-10', paidAtMs: null });
  const expectedTotals = [
    { currencyCode: 'EUR', amountMinorUnits: 7000 },
    { currencyCode: 'USD', amountMinorUnits: 25_000 },
  ];

  expect(await read(listUnpaidBalances)).toMatchObject(expectedTotals);
  expect((await read(getUnpaidStatement)).totals).toEqual(expectedTotals);
});

test('gives no balance for a lesson with no price', async () => {
  const { holdLesson, read } = await createMoneyContext(null);

  await holdLesson('2027-01-04T10:00');

  expect(await read(listUnpaidBalances)).toEqual([]);
});

test('removes paid lessons and packages from the list', async () => {
  const { holdLesson, buyPackage, read, write } = await createMoneyContext();
  await holdLesson('2027-01-04T10:00');
  await buyPackage({ paidAtMs: null });

  await write(setItemsPaid, { items: await read(listUnpaidItems), paidAtMs: 1 });

  expect(await read(listUnpaidItems)).toEqual([]);
});
