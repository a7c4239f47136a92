import { insertLesson, insertNote, insertPackage, insertStudent } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { setTimeZone } from '../../test/setTimeZone';
import { silenceWarnings } from '../../test/silenceWarnings';
import { waitUntil } from '../../test/waitUntil';
import { confirmLesson } from '../database/confirmLessons';

/** Lucía has a lesson today from 15:00 to 15:50. */
async function createLessonContext() {
  const context = await createTestContext();
  const { database, services, stores } = context;
  const student = await insertStudent(database);
  const lesson = await insertLesson(database, {
    id: 'lesson',
    studentId: student.id,
    start: '2027-01-12T15:00',
  });
  const { state } = services.notifications;
  return {
    ...context,
    student,
    lesson,
    syncNotifications: () => stores.notifications.syncNotifications(),
    listPendingIds: () => state.pendingNotifications.map(({ id }) => id),
    findPending: (notificationId) => state.pendingNotifications.find(({ id }) => id === notificationId),
    setLessonStatus: (status) =>
      database.write((handle) =>
        confirmLesson(handle, {
          lessonId: 'lesson',
          status,
          isCharged: status === 'held',
          nowMs: services.clock.getNowMs(),
        }),
      ),
  };
}

test('puts the plan and the top error in the reminder', async () => {
  const { database, student, syncNotifications, findPending } = await createLessonContext();
  const previousLesson = await insertLesson(database, {
    studentId: student.id,
    start: '2027-01-05T15:00',
    status: 'held',
  });
  await insertNote(database, previousLesson, { planText: 'Subjunctive', errorTagIds: ['articles'] });

  await syncNotifications();

  expect(findPending('reminder-lesson')).toMatchObject({
    title: 'Lucía Ortega at 15:00',
    body: 'Plan: Subjunctive\nWatch for: Articles',
    url: 'lessonnotes://briefing/lesson',
  });
});

test('lists tomorrow’s lessons in the evening summary', async () => {
  const { database, student, syncNotifications, findPending } = await createLessonContext();
  await insertLesson(database, { studentId: student.id, start: '2027-01-13T09:00' });
  await insertLesson(database, { studentId: student.id, start: '2027-01-13T11:00' });

  await syncNotifications();

  expect(findPending('evening-2027-01-13')).toMatchObject({
    title: 'Tomorrow: 2 lessons',
    body: '09:00 Lucía Ortega · 11:00 Lucía Ortega',
    url: 'lessonnotes://summary/2027-01-13',
  });
});

test('schedules the renewal alert for 09:00 after the credit reaches the threshold', async () => {
  const { database, student, setLessonStatus, syncNotifications, findPending } = await createLessonContext();
  await insertPackage(database, { studentId: student.id, initialUsedCount: 8 });
  await setLessonStatus('held');

  await syncNotifications();

  expect(findPending(`renewal-${student.id}`)).toMatchObject({
    triggerTimeMs: Date.parse('2027-01-13T09:00'),
    url: `lessonnotes://package/${student.id}`,
  });
});

test('drops the "Mark held" action once the lesson is held', async () => {
  const { setLessonStatus, syncNotifications, findPending } = await createLessonContext();
  await syncNotifications();

  await setLessonStatus('held');
  await syncNotifications();

  expect(findPending('prompt-lesson').hasMarkHeldAction).toBe(false);
});

test('withdraws the pending notifications after a cancellation', async () => {
  const { startStores, setLessonStatus, listPendingIds } = await createLessonContext();
  startStores();
  await waitUntil(() => expect(listPendingIds()).toEqual(['reminder-lesson', 'prompt-lesson']));

  await setLessonStatus('cancelled');

  await waitUntil(() => expect(listPendingIds()).toEqual([]));
});

test('dismisses a displayed prompt when its note is saved', async () => {
  const { database, services, lesson, syncNotifications } = await createLessonContext();
  await syncNotifications();
  services.clock.setTime(Date.parse('2027-01-12T16:00'));
  await syncNotifications();
  expect(services.notifications.state.displayedNotifications).toMatchObject([{ id: 'prompt-lesson' }]);

  await insertNote(database, lesson);
  await syncNotifications();

  expect(services.notifications.state.displayedNotifications).toEqual([]);
});

test('schedules nothing again when nothing changed', async () => {
  const { services, syncNotifications } = await createLessonContext();
  await syncNotifications();
  const scheduleSpy = jest.spyOn(services.notifications, 'scheduleNotification');

  await syncNotifications();

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('schedules again after a time zone change', async () => {
  const { syncNotifications, findPending } = await createLessonContext();
  await syncNotifications();

  setTimeZone('America/New_York');
  await syncNotifications();

  expect(findPending('prompt-lesson').timeZoneOffsetMinutes).toBe(300);
});

test('uses the interface language', async () => {
  const { stores, services, syncNotifications, findPending } = await createLessonContext();
  await syncNotifications();

  await stores.settings.updateSettings({ interfaceLanguage: 'es' });
  await syncNotifications();

  expect(findPending('prompt-lesson').title).toBe('¿Qué tal ha ido con Lucía Ortega?');
  expect(services.notifications.labels.channelNames.summary).toBe('Resúmenes del día');
});

test('schedules when the permission is granted, and not before', async () => {
  const { stores, services, startStores, syncNotifications, listPendingIds } = await createLessonContext();
  services.permissions.setStatus('notifications', 'requestable');
  startStores();
  await syncNotifications();
  expect(listPendingIds()).toEqual([]);

  await stores.permissions.requestPermission('notifications');

  await waitUntil(() => expect(listPendingIds()).toHaveLength(2));
});

test('schedules the later notifications when one is rejected', async () => {
  silenceWarnings();
  const { services, syncNotifications, listPendingIds } = await createLessonContext();
  jest.spyOn(services.notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('rejected'));

  await syncNotifications();

  expect(listPendingIds()).toEqual(['prompt-lesson']);
});
