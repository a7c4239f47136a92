import { insertLesson, insertStudent } from '../../test/builders';
import { registerCleanup } from '../../test/cleanup';
import { createTestContext } from '../../test/createTestContext';
import { silenceWarnings } from '../../test/silenceWarnings';
import { waitUntil } from '../../test/waitUntil';
import { CountdownSynchronizer } from './CountdownSynchronizer';

/** The time is 10:18, and the lesson lasts 50 minutes. */
async function createContext({ start = '2027-01-12T10:00', status = 'scheduled' } = {}) {
  const { services, stores, database } = await createTestContext();
  const student = await insertStudent(database);
  const lesson = await insertLesson(database, { studentId: student.id, start, status });
  registerCleanup(stores.clock.start());
  return {
    services,
    lesson,
    lessonTimer: stores.lessonTimer,
    startSynchronizer: () => registerCleanup(new CountdownSynchronizer(stores).start()),
    waitForCountdown: (expected) =>
      waitUntil(() =>
        expect(services.lessonCountdown.state.countdown).toEqual(
          expected && expect.objectContaining(expected),
        ),
      ),
  };
}

test('counts down to the end of the lesson when the app opens during it', async () => {
  const { lesson, startSynchronizer, waitForCountdown } = await createContext();

  startSynchronizer();

  await waitForCountdown({
    studentName: 'Lucía Ortega',
    statusText: 'Ends at 10:50',
    endTimeMs: lesson.endTimeMs,
    url: `lessonnotes://briefing/${lesson.id}`,
  });
});

test('mirrors a timer that starts before its lesson', async () => {
  const { lesson, lessonTimer, startSynchronizer, waitForCountdown } = await createContext({
    start: '2027-01-12T10:30',
  });
  startSynchronizer();

  await lessonTimer.startTimer(lesson);

  await waitForCountdown({ statusText: 'Ends at 11:08', url: `lessonnotes://timer/${lesson.id}` });
});

test('shows a fixed time while the timer is paused', async () => {
  const { lesson, lessonTimer, startSynchronizer, waitForCountdown } = await createContext();
  startSynchronizer();
  await lessonTimer.startTimer(lesson);

  await lessonTimer.pauseTimer();

  await waitForCountdown({
    statusText: 'Paused',
    pause: { remainingTimeText: '32:00', elapsedFraction: 0.36 },
  });
});

test('ends with the timer although the lesson is still in progress', async () => {
  const { lesson, lessonTimer, startSynchronizer, waitForCountdown } = await createContext();
  await lessonTimer.startTimer(lesson);
  startSynchronizer();
  await waitForCountdown({ lessonId: lesson.id });

  await lessonTimer.endTimer();

  await waitForCountdown(null);
});

test('ends when the timer runs out', async () => {
  const { services, lesson, lessonTimer, startSynchronizer, waitForCountdown } = await createContext();
  await lessonTimer.startTimer(lesson);
  startSynchronizer();
  await waitForCountdown({ lessonId: lesson.id });

  services.clock.setTime(lesson.endTimeMs);

  await waitForCountdown(null);
});

test('ends a countdown that an earlier process left for a cancelled lesson', async () => {
  const { services, lesson, startSynchronizer, waitForCountdown } = await createContext({
    status: 'cancelled',
  });
  await services.lessonCountdown.showCountdown({ lessonId: lesson.id });

  startSynchronizer();

  await waitForCountdown(null);
});

test('starts only in the foreground', async () => {
  const { services, lesson, startSynchronizer, waitForCountdown } = await createContext();
  const getValue = jest.spyOn(services.deviceStorage, 'getValue');
  services.appLifecycle.setIsInForeground(false);
  startSynchronizer();
  await waitUntil(() => expect(getValue).toHaveBeenCalled());
  expect(services.lessonCountdown.state.countdown).toBeNull();

  services.appLifecycle.setIsInForeground(true);

  await waitForCountdown({ lessonId: lesson.id });
});

test('shows a dismissed countdown again when the app is reopened', async () => {
  const { services, lesson, startSynchronizer, waitForCountdown } = await createContext();
  startSynchronizer();
  await waitForCountdown({ lessonId: lesson.id });
  await services.lessonCountdown.hideCountdown();

  services.appLifecycle.reopenApp();

  await waitForCountdown({ lessonId: lesson.id });
});

test('retries a failed start in the next minute', async () => {
  silenceWarnings();
  const { services, lesson, startSynchronizer, waitForCountdown } = await createContext();
  const showCountdown = jest.spyOn(services.lessonCountdown, 'showCountdown');
  showCountdown.mockRejectedValueOnce(new Error('targetMaximumExceeded'));
  startSynchronizer();
  await waitUntil(() => expect(showCountdown).toHaveBeenCalled());

  services.clock.advanceTime(60_000);

  await waitForCountdown({ lessonId: lesson.id });
});
