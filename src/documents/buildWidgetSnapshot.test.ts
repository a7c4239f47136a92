import { toLocalDate } from '../domain/localDate';
import { Formatters } from '../i18n/Formatters';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

function createLesson(studentName, start, end, isScheduled = true) {
  const startTimeMs = Date.parse(start);
  const localDate = toLocalDate(startTimeMs);
  return { id: studentName, studentName, startTimeMs, endTimeMs: Date.parse(end), localDate, isScheduled };
}

const kenji = createLesson('Kenji', '2027-01-12T11:30', '2027-01-12T12:20');
const tom = createLesson('Tom', '2027-01-12T15:00', '2027-01-12T16:00');
const priya = createLesson('Priya', '2027-01-13T09:00', '2027-01-13T09:50');

function buildSnapshot({ lessons = [], now = '2027-01-12T10:18', netAmounts = [], language = 'en' } = {}) {
  return buildWidgetSnapshot({
    lessons,
    netAmounts,
    nowMs: Date.parse(now),
    formatters: new Formatters(language, { regionCode: 'GB', uses24HourClock: true }),
    accentColor: { light: '#17614F', dark: '#7FD1B4' },
  });
}

function getEntryAt(snapshot, time) {
  return snapshot.entries.findLast((entry) => entry.startTimeMs <= Date.parse(time));
}

describe('the summary fields', () => {
  test('hold the next lesson and the count of today', () => {
    expect(buildSnapshot({ lessons: [kenji, tom, priya] })).toMatchObject({
      nextLesson: { student: 'Kenji', start: '2027-01-12T10:30:00.000Z', end: '2027-01-12T11:20:00.000Z' },
      todayCount: 2,
    });
  });

  test('count a confirmed lesson without offering it as the next one', () => {
    expect(buildSnapshot({ lessons: [{ ...kenji, isScheduled: false }, tom] })).toMatchObject({
      nextLesson: { student: 'Tom' },
      todayCount: 2,
    });
  });
});

describe('the entries', () => {
  test('show the next lesson and link to its briefing', () => {
    expect(buildSnapshot({ lessons: [kenji] }).entries[0]).toMatchObject({
      heading: 'Next',
      lesson: { studentName: 'Kenji', scheduleText: '11:30–12:20' },
      shortText: 'Next lesson 11:30',
      todayTimeText: '11:30',
      todayCountText: '1 lesson today',
      url: 'lessonnotes://briefing/Kenji',
    });
  });

  test('mark a lesson as in progress from its start', () => {
    const entry = getEntryAt(buildSnapshot({ lessons: [kenji] }), '2027-01-12T11:30');

    expect(entry).toMatchObject({ heading: 'Now', shortText: 'Lesson until 12:20' });
  });

  test('advance to the following lesson at the end of one', () => {
    const entry = getEntryAt(buildSnapshot({ lessons: [kenji, tom] }), '2027-01-12T12:20');

    expect(entry.lesson.studentName).toBe('Tom');
  });

  test('name the day of a lesson that is not today', () => {
    const entry = getEntryAt(buildSnapshot({ lessons: [kenji, priya] }), '2027-01-12T23:59');

    expect(entry).toMatchObject({ heading: 'Tomorrow', shortText: 'Tomorrow 09:00', todayTimeText: null });
  });

  test('switch to the count of the new day at midnight', () => {
    const entry = getEntryAt(buildSnapshot({ lessons: [kenji, tom, priya] }), '2027-01-13T00:00');

    expect(entry).toMatchObject({ heading: 'Next', todayCount: 1 });
  });

  test('keep a lesson that runs past midnight', () => {
    const lessons = [createLesson('Marco', '2027-01-11T23:30', '2027-01-12T00:30')];

    const [entry] = buildSnapshot({ lessons, now: '2027-01-12T00:10' }).entries;

    expect(entry).toMatchObject({ heading: 'Now', lesson: { studentName: 'Marco' }, todayCount: 0 });
  });

  test('start each day at local midnight across a clock change', () => {
    const { entries } = buildSnapshot({ now: '2027-03-28T12:00' });

    expect(new Date(entries[1].startTimeMs).toISOString()).toBe('2027-03-28T22:00:00.000Z');
  });

  test('list the later lessons with their day when it is not today', () => {
    const { laterLessons } = buildSnapshot({ lessons: [kenji, tom, priya] }).entries[0];

    expect(laterLessons.map((lesson) => lesson.scheduleText)).toEqual(['15:00', 'Tomorrow 09:00']);
  });

  test('show the empty state and link to Today without lessons', () => {
    expect(buildSnapshot().entries[0]).toMatchObject({
      lesson: null,
      emptyText: 'No lessons coming up',
      todayCountText: 'No lessons today',
      url: 'lessonnotes://today',
    });
  });

  test('ask for the app to be opened after seven days', () => {
    expect(getEntryAt(buildSnapshot(), '2027-01-19T00:00')).toMatchObject({
      emptyText: 'Open the app to see your lessons',
      todayCount: null,
    });
  });

  test('do not change between two boundaries', () => {
    expect(buildSnapshot({ lessons: [kenji], now: '2027-01-12T11:29' })).toEqual(
      buildSnapshot({ lessons: [kenji] }),
    );
  });

  test('use the interface language', () => {
    const [entry] = buildSnapshot({ lessons: [kenji, tom], language: 'es' }).entries;

    expect(entry.todayCountText).toBe('2 clases hoy');
  });
});

describe('the spoken earnings', () => {
  test('list each currency separately', () => {
    const netAmounts = [
      { amountMinorUnits: 55_200, currencyCode: 'EUR' },
      { amountMinorUnits: 2550, currencyCode: 'GBP' },
      { amountMinorUnits: 10_000, currencyCode: 'USD' },
    ];

    expect(buildSnapshot({ netAmounts }).earnings.text).toBe(
      'So far in January you’ve earned €552, £25.50 and US$100 after commission.',
    );
  });

  test('say that nothing is earned when every amount is zero', () => {
    const { earnings } = buildSnapshot({ netAmounts: [{ amountMinorUnits: 0, currencyCode: 'EUR' }] });

    expect(earnings.text).toBe('You haven’t earned anything yet in January.');
  });

  test('expire at the start of the next month', () => {
    expect(buildSnapshot({ now: '2027-01-31T22:00' }).earnings.expiryTimeMs).toBe(
      Date.parse('2027-02-01T00:00'),
    );
  });
});
