import { createMoneyContext } from '../../test/createMoneyContext';
import { createLessonSnapshot, restoreLessonSnapshot } from './lessonSnapshots';
import { deletePackage } from './packages';

test('restores the status, the package link and the exact share', async () => {
  const { buyPackage, holdLesson, setStatus, read, write, listLessons } = await createMoneyContext();
  await buyPackage({ lessonCount: 3, priceMinorUnits: 10_000 });
  const lessonId = await holdLesson('2027-01-04T10:00');
  await holdLesson('2027-01-05T10:00');
  const previousLessons = await listLessons();
  const snapshot = await read(createLessonSnapshot, { lessonIds: [lessonId] });
  await setStatus(lessonId, 'cancelled');

  await write(restoreLessonSnapshot, { snapshot });

  expect(await listLessons()).toEqual(previousLessons);
});

test('restores a paid lesson without moving it into a later package', async () => {
  const { buyPackage, addLesson, setStatus, read, write, listLessons } = await createMoneyContext();
  const lessonId = await addLesson('2027-01-04T10:00', { status: 'held', paidAtMs: 5 });
  await buyPackage();
  const snapshot = await read(createLessonSnapshot, { lessonIds: [lessonId] });
  await setStatus(lessonId, 'noShow');

  await write(restoreLessonSnapshot, { snapshot });

  expect(await listLessons()).toMatchObject([{ status: 'held', paidAtMs: 5, packageId: null }]);
});

test('withdraws the renewal reminder that the change stored', async () => {
  const { buyPackage, addLesson, setStatus, read, write, getReminderTime } = await createMoneyContext();
  await buyPackage({ lessonCount: 2 });
  const lessonId = await addLesson('2027-01-04T10:00');
  const snapshot = await read(createLessonSnapshot, { lessonIds: [lessonId] });
  await setStatus(lessonId, 'held');

  await write(restoreLessonSnapshot, { snapshot });

  expect(await getReminderTime()).toBeNull();
});

test('restores the time of a reminder that has already fired', async () => {
  const { buyPackage, holdLesson, setStatus, read, write, getReminderTime } = await createMoneyContext();
  await buyPackage({ lessonCount: 2 });
  const lessonId = await holdLesson('2027-01-04T10:00');
  const snapshot = await read(createLessonSnapshot, { lessonIds: [lessonId] });
  await setStatus(lessonId, 'cancelled');

  await write(restoreLessonSnapshot, { snapshot, nowMs: Date.parse('2027-01-20T10:00') });

  expect(await getReminderTime()).toBe(Date.parse('2027-01-13T09:00'));
});

test('does not take back a credit that another lesson has used since', async () => {
  const { buyPackage, holdLesson, setStatus, read, write, listLessons } = await createMoneyContext();
  const packageId = await buyPackage({ lessonCount: 1 });
  const lessonId = await holdLesson('2027-01-04T10:00');
  const snapshot = await read(createLessonSnapshot, { lessonIds: [lessonId] });
  await setStatus(lessonId, 'cancelled');
  await holdLesson('2027-01-05T10:00');

  await write(restoreLessonSnapshot, { snapshot });

  expect((await listLessons()).map((lesson) => lesson.packageId)).toEqual([null, packageId]);
});

test('restores a lesson whose package has been deleted since', async () => {
  const { buyPackage, holdLesson, setStatus, read, write, listLessons } = await createMoneyContext();
  const packageId = await buyPackage();
  const lessonId = await holdLesson('2027-01-04T10:00');
  const snapshot = await read(createLessonSnapshot, { lessonIds: [lessonId] });
  await setStatus(lessonId, 'cancelled');
  await write(deletePackage, { packageId });

  await write(restoreLessonSnapshot, { snapshot });

  expect(await listLessons()).toMatchObject([{ status: 'held', packageId: null }]);
});
