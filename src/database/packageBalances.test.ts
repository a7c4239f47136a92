import { createMoneyContext } from '../../test/createMoneyContext';
import { confirmLesson } from './confirmLessons';

test.each([
  ['2027-01-12T08:59', '2027-01-12T09:00'],
  ['2027-01-12T09:00', '2027-01-13T09:00'],
  ['2027-03-27T20:00', '2027-03-28T09:00'],
])('crossing the threshold at %s stores a reminder for %s', async (now, expectedTime) => {
  const { buyPackage, addLesson, write, getReminderTime } = await createMoneyContext();
  await buyPackage({ lessonCount: 2 });
  const lessonId = await addLesson('2027-01-04T10:00');

  await write(confirmLesson, { lessonId, status: 'held', isCharged: true, nowMs: Date.parse(now) });

  expect(await getReminderTime()).toBe(Date.parse(expectedTime));
});

test('keeps the reminder time when more credit is used, so that it fires once', async () => {
  const { buyPackage, holdLesson, addLesson, write, getReminderTime } = await createMoneyContext();
  await buyPackage({ lessonCount: 2 });
  await holdLesson('2027-01-04T10:00');
  const lessonId = await addLesson('2027-01-19T10:00');

  await write(confirmLesson, {
    lessonId,
    status: 'held',
    isCharged: true,
    nowMs: Date.parse('2027-01-19T11:00'),
  });

  expect(await getReminderTime()).toBe(Date.parse('2027-01-13T09:00'));
});

test('counts the credit of all packages towards the threshold', async () => {
  const { buyPackage, holdLesson, getReminderTime } = await createMoneyContext();
  await buyPackage({ lessonCount: 2 });
  await buyPackage();

  await holdLesson('2027-01-04T10:00');

  expect(await getReminderTime()).toBeNull();
});

test('clears the reminder on renewal', async () => {
  const { buyPackage, holdLesson, getReminderTime } = await createMoneyContext();
  await buyPackage({ lessonCount: 2 });
  await holdLesson('2027-01-04T10:00');

  await buyPackage();

  expect(await getReminderTime()).toBeNull();
});

test('clears the reminder when a credit is returned', async () => {
  const { buyPackage, holdLesson, setStatus, getReminderTime } = await createMoneyContext();
  await buyPackage({ lessonCount: 2 });

  await setStatus(await holdLesson('2027-01-04T10:00'), 'cancelled');

  expect(await getReminderTime()).toBeNull();
});

const PAID_LESSON = { paidAtMs: 1 };
const PAID_LESSON_WITH_OWN_PRICE = { paidAtMs: 1, overridePriceMinorUnits: 1000 };

test.each([
  ['keeps', 'no later lesson', [], 0],
  ['keeps', 'three unpaid lessons', [{}, {}, {}], 0],
  ['keeps', 'a paid lesson with its own price', [PAID_LESSON_WITH_OWN_PRICE], 0],
  ['omits', 'four unpaid lessons', [{}, {}, {}, {}], undefined],
  ['omits', 'a lesson that was paid separately', [PAID_LESSON], undefined],
])('%s the balance of a used package after %s', async (_verb, _description, laterLessons, expectedCount) => {
  const { buyPackage, holdLesson, addLesson, getCreditCount } = await createMoneyContext();
  await addLesson('2026-11-02T10:00', { status: 'held', ...PAID_LESSON });
  await buyPackage({ lessonCount: 1 });
  await holdLesson('2026-12-07T10:00');

  for (const lesson of laterLessons) await addLesson('2027-01-04T10:00', { status: 'held', ...lesson });

  expect(await getCreditCount()).toBe(expectedCount);
});

test('gives a balance again when a student who paid per lesson buys a package', async () => {
  const { buyPackage, holdLesson, addLesson, getCreditCount } = await createMoneyContext();
  await buyPackage({ lessonCount: 1 });
  await holdLesson('2026-12-07T10:00');
  await addLesson('2027-01-04T10:00', { status: 'held', ...PAID_LESSON });

  await buyPackage({ purchaseDate: '2027-01-10' });

  expect(await getCreditCount()).toBe(10);
});
