import { insertLesson, insertStudent, listRows } from '../../test/builders';
import { createCalendarContext, createEvent } from '../../test/calendarContext';
import { createTestContext } from '../../test/createTestContext';
import { setTimeZone } from '../../test/setTimeZone';
import { silenceWarnings } from '../../test/silenceWarnings';
import { waitUntil } from '../../test/waitUntil';
import { calendarSyncStates } from '../database/schema/calendar';
import { lessons } from '../database/schema/lessons';
import { MINUTE_MS } from '../domain/localDate';

async function createStartedContext(events = []) {
  const context = await createCalendarContext();
  context.fakeCalendar.setState({ events });
  await context.stores.permissions.refreshStatuses();
  context.startStores();
  await waitUntil(async () => expect(await listRows(context.database, calendarSyncStates)).toHaveLength(1));
  await context.syncLessons();
  return context;
}

function waitForOneLesson(context) {
  return waitUntil(async () => expect(await context.listLessons()).toHaveLength(1));
}

test.each([
  ['the app returns to the foreground', ({ services }) => services.appLifecycle.reopenApp()],
  ['five minutes pass', ({ services }) => services.clock.advanceTime(5 * MINUTE_MS)],
  ['a student is added', ({ database }) => insertStudent(database, { name: 'Noor' })],
  ['the name of the tutor changes', ({ stores }) => stores.settings.updateSettings({ tutorName: 'Elena' })],
  [
    'the tracking start date changes',
    ({ stores }) => stores.settings.updateSettings({ trackingStartDate: '2026-01-01' }),
  ],
  ['the selection changes', ({ stores }) => stores.calendar.setCalendarSelected('personal', false)],
  [
    'a later period is on screen',
    ({ stores }) => stores.calendar.setVisibleRange({ startDate: '2027-06-01', endDate: '2027-06-07' }),
  ],
  [
    'a restore replaces the rows',
    ({ database }) => database.write((handle) => handle.delete(calendarSyncStates)),
  ],
])('syncs when %s', async (_name, triggerSync) => {
  const context = await createStartedContext();
  context.fakeCalendar.addEvent(createEvent('2027-01-13T10:00'));

  await triggerSync(context);

  await waitForOneLesson(context);
});

test('syncs when the permission is granted', async () => {
  const context = await createStartedContext();
  context.services.permissions.setStatus('calendar', 'requestable');
  await context.stores.permissions.refreshStatuses();
  await context.syncLessons();
  context.fakeCalendar.addEvent(createEvent('2027-01-13T10:00'));

  await context.stores.permissions.requestPermission('calendar');

  await waitForOneLesson(context);
});

test('reports a failed read until a sync succeeds', async () => {
  silenceWarnings();
  const { fakeCalendar, stores } = await createCalendarContext();
  jest.spyOn(fakeCalendar, 'listEvents').mockRejectedValueOnce(new Error('read failed'));

  await stores.calendar.syncCalendar();
  expect(stores.calendar.hasSyncFailed).toBe(true);

  await stores.calendar.syncCalendar();
  expect(stores.calendar.hasSyncFailed).toBe(false);
});

test('does not report a denied permission as a failure', async () => {
  const { services, stores } = await createCalendarContext();
  services.permissions.setStatus('calendar', 'blocked');

  await stores.calendar.syncCalendar();

  expect(stores.calendar.hasSyncFailed).toBe(false);
});

test('reads again when the tracking start date changes during a read', async () => {
  const context = await createCalendarContext();
  context.fakeCalendar.addEvent(createEvent('2026-06-01T10:00'));
  jest.spyOn(context.fakeCalendar, 'listEvents').mockImplementationOnce(async () => {
    await context.stores.settings.updateSettings({ trackingStartDate: '2026-06-01' });
    return [];
  });

  expect(await context.syncLessons()).toHaveLength(1);
});

test.each(['working-day', 'long-names', 'one-year'])(
  'changes no lesson of the %s scenario',
  async (scenario) => {
    const { database, stores } = await createTestContext({ scenario });
    const expectedLessons = await listRows(database, lessons);

    await stores.calendar.syncCalendar();

    expect(await listRows(database, lessons)).toEqual(expectedLessons);
  },
);

test('updates the local date of only unconfirmed lessons after a change of time zone', async () => {
  const context = await createCalendarContext();
  await insertLesson(context.database, { studentId: 'tom', start: '2027-01-11T20:00', status: 'held' });
  await insertLesson(context.database, { studentId: 'tom', start: '2027-01-13T20:00' });
  context.fakeCalendar.addEvent(createEvent('2027-01-15T20:00'));
  await context.syncLessons();

  setTimeZone('Asia/Tokyo');

  expect((await context.syncLessons()).map((lesson) => lesson.localDate)).toEqual([
    '2027-01-11',
    '2027-01-14',
    '2027-01-16',
  ]);
});
