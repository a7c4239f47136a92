import { insertLesson, insertStudent } from '../../test/builders';
import { registerCleanup } from '../../test/cleanup';
import { createTestContext } from '../../test/createTestContext';
import { waitUntil } from '../../test/waitUntil';
import { confirmLesson } from '../database/confirmLessons';
import { getRemainingMs } from '../domain/lessonTimer';
import { MINUTE_MS } from '../domain/localDate';
import { LessonTimerStore } from './LessonTimerStore';

/** Starts the timer of a lesson from 10:00 to 10:50. */
async function startTimerAt(time) {
  const { database, stores, services } = await createTestContext({ now: `2027-01-12T${time}` });
  registerCleanup(stores.clock.start());
  registerCleanup(stores.lessonTimer.start());
  const student = await insertStudent(database);
  const lesson = await insertLesson(database, { studentId: student.id, start: '2027-01-12T10:00' });
  const { lessonTimer } = stores;
  await lessonTimer.startTimer(lesson);
  return {
    stores,
    lessonTimer,
    lesson,
    advanceMinutes: (minutes) => services.clock.advanceTime(minutes * MINUTE_MS),
    getRemainingMinutes: () => getRemainingMs(lessonTimer.activeTimer, stores.clock.nowMs) / MINUTE_MS,
  };
}

test('counts down to the scheduled end of a lesson in progress', async () => {
  expect((await startTimerAt('10:18')).getRemainingMinutes()).toBe(32);
});

test('gives an early start the full duration', async () => {
  expect((await startTimerAt('09:55')).getRemainingMinutes()).toBe(50);
});

test('does not start for a lesson that is long over', async () => {
  expect((await startTimerAt('12:00')).lessonTimer.activeTimer).toBeNull();
});

test('excludes a pause from the countdown', async () => {
  const { lessonTimer, advanceMinutes, getRemainingMinutes } = await startTimerAt('10:18');

  await lessonTimer.pauseTimer();
  advanceMinutes(10);
  await lessonTimer.resumeTimer();
  advanceMinutes(2);

  expect(getRemainingMinutes()).toBe(30);
});

test('keeps a paused timer when it is started again', async () => {
  const { lessonTimer, lesson, advanceMinutes, getRemainingMinutes } = await startTimerAt('10:18');
  await lessonTimer.pauseTimer();
  advanceMinutes(10);

  await lessonTimer.startTimer(lesson);

  expect(getRemainingMinutes()).toBe(32);
});

test('loads the stored timer after a restart', async () => {
  const { stores, lesson } = await startTimerAt('10:18');
  const restartedStore = new LessonTimerStore(stores);

  registerCleanup(restartedStore.start());

  await waitUntil(() =>
    expect(restartedStore.activeTimer).toMatchObject({
      studentName: 'Lucía Ortega',
      endTimeMs: lesson.endTimeMs,
    }),
  );
});

test('expires after 30 minutes of overtime', async () => {
  const { lessonTimer, advanceMinutes, getRemainingMinutes } = await startTimerAt('10:18');

  advanceMinutes(61);
  expect(getRemainingMinutes()).toBe(-29);
  advanceMinutes(1);
  expect(lessonTimer.activeTimer).toBeNull();
});

test('expires after an hour of pause', async () => {
  const { lessonTimer, advanceMinutes } = await startTimerAt('10:18');
  await lessonTimer.pauseTimer();

  advanceMinutes(60);

  expect(lessonTimer.activeTimer).toBeNull();
});

test('ends when the lesson becomes a no-show', async () => {
  const { stores, lessonTimer, lesson } = await startTimerAt('10:18');

  await stores.database.write((handle) =>
    confirmLesson(handle, { lessonId: lesson.id, status: 'noShow', isCharged: false, nowMs: 0 }),
  );

  await waitUntil(() => expect(lessonTimer.activeTimer).toBeNull());
});

test('replaces the timer of another lesson', async () => {
  const { stores, lessonTimer, lesson } = await startTimerAt('10:52');
  const nextLesson = await insertLesson(stores.database, {
    studentId: lesson.studentId,
    start: '2027-01-12T10:50',
  });

  await lessonTimer.startTimer(nextLesson);

  expect(lessonTimer.activeTimer.lessonId).toBe(nextLesson.id);
});
