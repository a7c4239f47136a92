import { createMoneyContext, NOW_MS } from '../../test/createMoneyContext';
import { confirmLessons, unconfirmLesson } from './confirmLessons';
import { findLessonCharge, setLessonPrice } from './lessonCharges';

const THREE_FOR_100 = { lessonCount: 3, priceMinorUnits: 10_000 };
const OVERRIDE = { isTrial: true, priceMinorUnits: 1000, currencyCode: 'EUR', commissionBasisPoints: 0 };

test('splits 100.00 over three lessons as 33.34, 33.33 and 33.33', async () => {
  const { buyPackage, holdLesson, listLessons } = await createMoneyContext();
  await buyPackage(THREE_FOR_100);

  for (const day of ['04', '05', '06']) await holdLesson(`2027-01-${day}T10:00`);

  expect((await listLessons()).map((lesson) => lesson.packageShareMinorUnits)).toEqual([3334, 3333, 3333]);
});

test('sums to the price after a credit is returned and used again', async () => {
  const { buyPackage, holdLesson, setStatus, getTotals } = await createMoneyContext();
  await buyPackage(THREE_FOR_100);
  const firstLessonId = await holdLesson('2027-01-04T10:00');
  await holdLesson('2027-01-05T10:00');

  await setStatus(firstLessonId, 'cancelled');
  await holdLesson('2027-01-06T10:00');
  await holdLesson('2027-01-07T10:00');

  expect((await getTotals()).earned).toMatchObject({ lessonCount: 3, netMinorUnits: 10_000 });
});

test('uses two open packages oldest first', async () => {
  const { buyPackage, addLesson, write, listLessons } = await createMoneyContext();
  const newerPackageId = await buyPackage({ purchaseDate: '2026-12-20' });
  const olderPackageId = await buyPackage({ purchaseDate: '2026-12-01', lessonCount: 1 });
  const lessonIds = [await addLesson('2027-01-05T10:00'), await addLesson('2027-01-04T10:00')];

  await write(confirmLessons, { lessonIds, status: 'held', isCharged: true });

  expect((await listLessons()).map((lesson) => lesson.packageId)).toEqual([olderPackageId, newerPackageId]);
});

test('does not use a package that was bought after the lesson', async () => {
  const { buyPackage, holdLesson, getCreditCount } = await createMoneyContext();
  await buyPackage({ purchaseDate: '2027-01-05' });

  await holdLesson('2027-01-04T10:00');

  expect(await getCreditCount()).toBe(10);
});

test('returns the credit when a held lesson becomes an uncharged cancellation', async () => {
  const { buyPackage, holdLesson, setStatus, getCreditCount } = await createMoneyContext();
  await buyPackage();
  const lessonId = await holdLesson('2027-01-04T10:00');

  await setStatus(lessonId, 'cancelled');

  expect(await getCreditCount()).toBe(10);
});

test('returns the credit when a charged cancellation is reinstated', async () => {
  const { buyPackage, addLesson, setStatus, write, getCreditCount } = await createMoneyContext();
  await buyPackage();
  const lessonId = await addLesson('2027-01-20T10:00');
  await setStatus(lessonId, 'cancelled', true);

  await write(unconfirmLesson, { lessonId });

  expect(await getCreditCount()).toBe(10);
});

test('changes nothing when a lesson is confirmed twice', async () => {
  const { buyPackage, holdLesson, write, listLessons } = await createMoneyContext();
  const lessonId = await holdLesson('2027-01-04T10:00');
  await buyPackage();
  const previousLessons = await listLessons();

  await write(confirmLessons, { lessonIds: [lessonId], status: 'held', isCharged: true, nowMs: NOW_MS + 1 });

  expect(await listLessons()).toEqual(previousLessons);
});

test('charges the usual price once the credit is used up', async () => {
  const { buyPackage, holdLesson, getTotals } = await createMoneyContext();
  await buyPackage({ lessonCount: 1, priceMinorUnits: 2000 });

  await holdLesson('2027-01-04T10:00');
  await holdLesson('2027-01-05T10:00');

  expect((await getTotals()).earned.netMinorUnits).toBe(5000);
});

test('gives the first shares of a partly used package to its earlier lessons', async () => {
  const { buyPackage, holdLesson, listLessons } = await createMoneyContext();
  await buyPackage({ ...THREE_FOR_100, initialUsedCount: 2 });

  await holdLesson('2027-01-04T10:00');
  await holdLesson('2027-01-05T10:00');

  expect((await listLessons()).map((lesson) => lesson.packageShareMinorUnits)).toEqual([3333, null]);
});

test('uses no credit for a lesson that was paid separately', async () => {
  const { buyPackage, addLesson, setStatus, getCreditCount } = await createMoneyContext();
  await buyPackage();

  await setStatus(await addLesson('2027-01-04T10:00', { status: 'cancelled', paidAtMs: 1 }), 'held');

  expect(await getCreditCount()).toBe(10);
});

test('returns the credit of a lesson that gets its own price', async () => {
  const { buyPackage, holdLesson, write, getCreditCount } = await createMoneyContext();
  await buyPackage();
  const lessonId = await holdLesson('2027-01-04T10:00');

  await write(setLessonPrice, { lessonId, override: OVERRIDE });

  expect(await getCreditCount()).toBe(10);
});

test('uses a credit again when the own price is removed', async () => {
  const { buyPackage, holdLesson, write, getCreditCount } = await createMoneyContext();
  await buyPackage();
  const lessonId = await holdLesson('2027-01-04T10:00');
  await write(setLessonPrice, { lessonId, override: OVERRIDE });

  await write(setLessonPrice, { lessonId, override: null });

  expect(await getCreditCount()).toBe(9);
});

test('reports the same remaining credit before and after a lesson is charged', async () => {
  const { buyPackage, addLesson, setStatus, read } = await createMoneyContext();
  await buyPackage(THREE_FOR_100);
  const lessonId = await addLesson('2027-01-04T10:00');

  const previousCharge = await read(findLessonCharge, { lessonId });
  await setStatus(lessonId, 'held');
  const nextCharge = await read(findLessonCharge, { lessonId });

  expect([previousCharge.remainingCreditCount, nextCharge.remainingCreditCount]).toEqual([2, 2]);
});
