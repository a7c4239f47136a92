import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS, toLocalDate } from './localDate';
import { planNotifications } from './planNotifications';

const NOW_MS = Date.parse('2027-01-12T10:18');
const PREFERENCES = {
  isLessonReminderEnabled: true,
  reminderLeadMinutes: 15,
  isNotePromptEnabled: true,
  isEveningSummaryEnabled: true,
  eveningSummaryMinuteOfDay: 20 * 60,
  isMorningSummaryEnabled: false,
  morningSummaryMinuteOfDay: 8 * 60,
};

function createLesson(start, overrides = {}) {
  const startTimeMs = new Date(start).getTime();
  return {
    id: 'a',
    studentName: 'Lucía',
    startTimeMs,
    endTimeMs: startTimeMs + 50 * MINUTE_MS,
    localDate: toLocalDate(startTimeMs),
    status: 'scheduled',
    isNoteResolved: false,
    ...overrides,
  };
}

function createPlan(lessons, { preferences = {}, ...overrides } = {}) {
  const defaults = { renewals: [], timer: null, pendingLimit: 64, nowMs: NOW_MS };
  return planNotifications({
    ...defaults,
    lessons,
    preferences: { ...PREFERENCES, ...preferences },
    ...overrides,
  });
}

function listTriggers({ upcomingEntries }) {
  return upcomingEntries.map(({ id, triggerTimeMs }) => [
    id,
    new Date(triggerTimeMs).toLocaleString('sv').slice(5, 16),
  ]);
}

test('plans the evening summary, the reminder and the note prompt of a lesson', () => {
  const plan = createPlan([createLesson('2027-01-13T09:00')]);

  expect(listTriggers(plan)).toEqual([
    ['evening-2027-01-13', '01-12 20:00'],
    ['reminder-a', '01-13 08:45'],
    ['prompt-a', '01-13 09:50'],
  ]);
});

test('plans only the enabled types', () => {
  const preferences = {
    isLessonReminderEnabled: false,
    isNotePromptEnabled: false,
    isEveningSummaryEnabled: false,
    isMorningSummaryEnabled: true,
  };

  const plan = createPlan([createLesson('2027-01-13T09:00')], { preferences });

  expect(listTriggers(plan)).toEqual([['morning-2027-01-13', '01-13 08:00']]);
});

test('plans nothing for a cancelled lesson', () => {
  const plan = createPlan([createLesson('2027-01-13T09:00', { status: 'cancelled' })]);

  expect(plan).toEqual({ upcomingEntries: [], elapsedIds: [] });
});

test('plans no prompt once the note is saved', () => {
  const plan = createPlan([createLesson('2027-01-12T10:00', { status: 'held', isNoteResolved: true })]);

  expect(plan.upcomingEntries).toEqual([]);
});

test('keeps the summary at 20:00 across a daylight-saving change', () => {
  const lessons = [createLesson('2027-10-31T10:00'), createLesson('2027-11-01T10:00', { id: 'b' })];
  const preferences = { isLessonReminderEnabled: false, isNotePromptEnabled: false };

  const plan = createPlan(lessons, { preferences, nowMs: Date.parse('2027-10-29T12:00') });

  expect(plan.upcomingEntries.map(({ triggerTimeMs }) => new Date(triggerTimeMs).toISOString())).toEqual([
    '2027-10-30T18:00:00.000Z',
    '2027-10-31T19:00:00.000Z',
  ]);
});

test('keeps the earliest notifications of 40 lessons within the limit, and ends with the reopen prompt', () => {
  const lessons = Array.from({ length: 40 }, (_, index) =>
    createLesson(`2027-01-${13 + Math.floor(index / 8)}T${10 + (index % 8)}:00`, { id: String(index) }),
  );

  const triggers = listTriggers(createPlan(lessons, { pendingLimit: 50 }));

  expect(triggers.slice(0, 49)).toEqual(
    listTriggers(createPlan(lessons, { pendingLimit: 100 })).slice(0, 49),
  );
  expect(triggers.slice(49)).toEqual([['reopen', '01-15 16:50']]);
});

test('replaces the first notification beyond seven days with the reopen prompt', () => {
  const plan = createPlan([createLesson('2027-02-01T09:00')]);

  expect(listTriggers(plan)).toEqual([['reopen', '01-31 20:00']]);
});

test('moves the prompt to the end of a timer that was paused and resumed', () => {
  const timer = { lessonId: 'a', endTimeMs: Date.parse('2027-01-12T10:57'), pausedAtMs: null };

  const plan = createPlan([createLesson('2027-01-12T10:00')], { timer });

  expect(listTriggers(plan)).toEqual([['prompt-a', '01-12 10:57']]);
});

test('reports the prompt of an ended lesson as elapsed, and not its reminder', () => {
  const plan = createPlan([createLesson('2027-01-11T10:00')]);

  expect(plan.elapsedIds).toEqual(['prompt-a']);
});

test('never plans a past trigger or exceeds the limit', () => {
  const startTimesMs = fc.array(fc.integer({ min: NOW_MS - 3 * HOUR_MS, max: NOW_MS + 9 * DAY_MS }), {
    maxLength: 80,
    size: 'max',
  });

  fc.assert(
    fc.property(startTimesMs, (times) => {
      const { upcomingEntries } = createPlan(
        times.map((timeMs, index) => createLesson(timeMs, { id: index })),
      );

      expect(upcomingEntries.filter(({ triggerTimeMs }) => triggerTimeMs <= NOW_MS)).toEqual([]);
      expect(upcomingEntries.length).toBeLessThanOrEqual(64);
    }),
    { seed: 1 },
  );
});
