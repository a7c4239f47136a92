import { findLinkTarget, saveEventChoice, undoEventChoice } from '../../src/database/eventRules';
import { getNotificationPlan } from '../../src/database/notificationPlan';
import { deletePackage } from '../../src/database/packages';
import { setItemsPaid } from '../../src/database/payments';
import { getSettings } from '../../src/database/settings';
import { DAY_MS } from '../../src/domain/localDate';
import { insertStudent } from '../builders';
import { createCalendarContext, createEvent, createSpan } from '../calendarContext';
import { createMoneyContext, NOW_MS } from '../createMoneyContext';

// The shortest forms of sequences that model.test.ts reaches only in a long run.

describe('undoing a change of student', () => {
  async function createHeldLesson() {
    const context = await createMoneyContext();
    const lessonId = await context.addLesson('2027-01-05T10:00', {
      status: 'held',
      source: 'calendar',
      calendarEventId: 'event',
    });

    async function changeStudentAndUndo() {
      const { id: studentId } = await insertStudent(context.database, { name: 'Tom' });
      const target = await context.read(findLinkTarget, { lessonId });
      const savedChoice = await context.write(saveEventChoice, { target, scope: 'occurrence', studentId });
      await context.write(undoEventChoice, savedChoice);
    }
    return { ...context, changeStudentAndUndo };
  }

  test('returns a covered lesson to the package that was bought after it', async () => {
    const context = await createHeldLesson();
    const packageId = await context.buyPackage({ purchaseDate: '2027-01-12' }, { shouldCoverUnpaid: true });

    await context.changeStudentAndUndo();

    expect(await context.listLessons()).toMatchObject([{ packageId, packageShareMinorUnits: 2500 }]);
  });

  test('takes no credit for a lesson that used none', async () => {
    const context = await createHeldLesson();
    await context.buyPackage();

    await context.changeStudentAndUndo();

    expect(await context.getCreditCount()).toBe(10);
  });
});

test('deleting a used-up package does not repeat a renewal reminder', async () => {
  const context = await createMoneyContext();
  const packageId = await context.buyPackage({ lessonCount: 2 });
  await context.buyPackage({ lessonCount: 1 });
  await context.holdLesson('2027-01-04T10:00');
  await context.holdLesson('2027-01-05T10:00');
  const expectedTimeMs = await context.getReminderTime();

  await context.write(deletePackage, { packageId, nowMs: NOW_MS + 3 * DAY_MS });

  expect(await context.getReminderTime()).toBe(expectedTimeMs);
});

test('a pending renewal reminder is dropped once the student pays per lesson', async () => {
  const context = await createMoneyContext();
  await context.buyPackage({ lessonCount: 1 });
  await context.holdLesson('2027-01-11T10:00');
  const lessonId = await context.holdLesson('2027-01-12T09:00');
  const parameters = { preferences: await context.read(getSettings), pendingLimit: 64 };
  const listEntryTypes = async () =>
    (await context.read(getNotificationPlan, parameters)).upcomingEntries.map(({ type }) => type);
  expect(await listEntryTypes()).toContain('renewal');

  await context.write(setItemsPaid, { items: [{ kind: 'lesson', id: lessonId }], paidAtMs: NOW_MS });

  expect(await listEntryTypes()).not.toContain('renewal');
});

test('a series link outlasts a move of the last regular occurrence on iOS', async () => {
  const context = await createCalendarContext('ios');
  context.fakeCalendar.addWeeklySeries(createEvent('2027-01-13T09:00', { title: 'Spanish class' }), 1);
  await context.syncLessons();
  await context.saveChoice({ unmatchedEventId: (await context.listUnmatched())[0].id }, 'series', 'tom');
  await context.syncLessons();

  context.fakeCalendar.editEvent('event-0', createSpan('2027-01-14T11:00'));

  expect(await context.syncLessons()).toMatchObject([{ studentId: 'tom', start: '2027-01-14T11:00' }]);
});

test('"Not a lesson" applies to an occurrence that has moved since the last sync', async () => {
  const context = await createCalendarContext('android');
  context.fakeCalendar.addWeeklySeries(createEvent('2027-01-13T09:00'), 1);
  const [lesson] = await context.syncLessons();
  context.fakeCalendar.editEvent('event-0', createSpan('2027-01-14T11:00'));

  await context.saveChoice({ lessonId: lesson.id }, 'occurrence', null);

  expect(await context.syncLessons()).toEqual([]);
});
