import { insertStudent } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { TEACHING_CALENDAR_ID } from '../../dev/fakes/FakeCalendar';
import { acquireRootStore } from './acquireRootStore';
import { runDailyTask } from './runDailyTask';

async function createCalendarContext() {
  const context = await createTestContext();
  await insertStudent(context.database);
  context.services.calendar.addEvent({
    id: 'event',
    calendarId: TEACHING_CALENDAR_ID,
    title: 'Lesson with Lucía Ortega',
    startTimeMs: Date.parse('2027-01-12T15:00'),
    endTimeMs: Date.parse('2027-01-12T16:00'),
  });
  await context.services.backgroundTasks.registerDailyTask(() => runDailyTask(context.services));
  return context;
}

test('schedules the reminder of a new calendar event while the app is closed', async () => {
  const { services } = await createCalendarContext();

  await services.backgroundTasks.runDailyTask();

  expect(services.notifications.state.pendingNotifications[0].title).toBe('Lucía Ortega at 15:00');
});

test('writes the widget file with the synced lesson', async () => {
  const { services } = await createCalendarContext();
  const writeSpy = jest.spyOn(services.widgetBridge, 'writeSnapshot');

  await services.backgroundTasks.runDailyTask();

  expect(writeSpy).toHaveBeenCalledWith(expect.objectContaining({ todayCount: 1 }));
});

test('makes the daily backup', async () => {
  const { services, stores } = await createCalendarContext();

  await services.backgroundTasks.runDailyTask();

  await stores.backups.refreshBackups();
  expect(stores.backups.backups).toMatchObject([{ kind: 'automatic' }]);
});

test('uses the connection of the running app and leaves it open', async () => {
  const { services } = await createCalendarContext();
  const { rootStore, releaseRootStore } = await acquireRootStore(services);

  await services.backgroundTasks.runDailyTask();

  expect(rootStore.database.databaseRevision).toBe(1);
  await expect(insertStudent(rootStore.database)).resolves.toBeDefined();
  await releaseRootStore();
});
