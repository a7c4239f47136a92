import { createMoneyContext, JANUARY } from '../../test/createMoneyContext';
import { listUnpricedStudents } from './unpricedStudents';

const TODAY = { todayDate: '2027-01-12' };

test.each([
  [null, [{ terms: null }]],
  [{ platform: 'preply', priceMinorUnits: null }, [{ terms: { platform: 'preply' } }]],
  [{ effectiveFromDate: '2027-02-01' }, []],
])('with the price record %j, lists %j', async (price, expectedStudents) => {
  const { read } = await createMoneyContext(price);

  expect(await read(listUnpricedStudents, TODAY)).toMatchObject(expectedStudents);
});

test('omits a student with a package, whose past totals a commission would change', async () => {
  const { buyPackage, read } = await createMoneyContext(null);

  await buyPackage();

  expect(await read(listUnpricedStudents, TODAY)).toEqual([]);
});

test('omits a student who has no lesson in the range', async () => {
  const { holdLesson, read } = await createMoneyContext(null);

  await holdLesson('2026-12-07T10:00');

  expect(await read(listUnpricedStudents, { ...TODAY, range: JANUARY })).toEqual([]);
});
