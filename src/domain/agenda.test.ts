import { groupDayAgenda } from './agenda';

function createLesson(startTimeMs, endTimeMs, overrides = {}) {
  return { startTimeMs, endTimeMs, status: 'scheduled', isNoteResolved: false, ...overrides };
}

test('makes the second of two back-to-back lessons current at their boundary', () => {
  const lessons = [createLesson(0, 10), createLesson(10, 20)];

  expect(groupDayAgenda(lessons, [], 10).currentLessons).toEqual([lessons[1]]);
});

test('keeps a lesson current after its note is saved', () => {
  const lesson = createLesson(0, 10, { status: 'held', isNoteResolved: true });

  expect(groupDayAgenda([lesson], [], 5).currentLessons).toEqual([lesson]);
});

test('skips a cancelled lesson when choosing the next one', () => {
  const lessons = [createLesson(10, 20, { status: 'cancelled' }), createLesson(30, 40)];

  expect(groupDayAgenda(lessons, [], 0)).toMatchObject({ nextLesson: lessons[1], laterItems: [lessons[0]] });
});

test('orders unmatched events among the later lessons', () => {
  const lessons = [createLesson(10, 20), createLesson(50, 60)];
  const event = { startTimeMs: 30, endTimeMs: 40 };

  expect(groupDayAgenda(lessons, [event], 0).laterItems).toEqual([event, lessons[1]]);
});

test('omits a lesson that needs a note from the earlier items', () => {
  const lessons = [createLesson(0, 10), createLesson(10, 20, { status: 'held', isNoteResolved: true })];

  expect(groupDayAgenda(lessons, [], 30).earlierItems).toEqual([lessons[1]]);
});
