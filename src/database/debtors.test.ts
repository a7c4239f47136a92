import { createMoneyContext } from '../../test/createMoneyContext';
import { findDebtorDetail, listDebtors } from './debtors';

test('loads the oldest items up to the limit and counts all of them', async () => {
  const { holdLesson, buyPackage, read } = await createMoneyContext();
  for (const day of ['06', '04', '05']) await holdLesson(`2027-01-${day}T10:00`);
  await buyPackage({ purchaseDate: '2027-01-10', paidAtMs: null });

  expect(await read(findDebtorDetail, { limit: 2 })).toMatchObject({
    items: [{ date: '2027-01-04' }, { date: '2027-01-05' }],
    groups: [
      { lessonCount: 3, amount: { amountMinorUnits: 9000 } },
      { packageCount: 1, amount: { amountMinorUnits: 25_000 } },
    ],
  });
});

test('lists a student whose only unpaid lesson has no price', async () => {
  const { holdLesson, read } = await createMoneyContext(null);

  await holdLesson('2027-01-04T10:00');

  expect(await read(listDebtors, { studentId: undefined })).toMatchObject([
    { name: 'Lucía Ortega', groups: [{ lessonCount: 1, amount: null }] },
  ]);
});

test('omits a student whose only unpaid lesson costs nothing', async () => {
  const { addLesson, read } = await createMoneyContext();

  await addLesson('2027-01-04T10:00', { status: 'held', overridePriceMinorUnits: 0 });

  expect(await read(listDebtors, { studentId: undefined })).toEqual([]);
});
