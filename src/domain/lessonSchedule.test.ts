import { formatStart } from '../../test/calendarContext';
import { listRescheduledSpans, listWeeklySpans } from './lessonSchedule';

const FIRST_TIME = { date: '2027-10-26', minuteOfDay: 18 * 60, durationMinutes: 50 };

function listStartTimes(spans) {
  return spans.map((span) => formatStart(span.startTimeMs));
}

test('includes the end date and keeps the wall-clock time across a daylight-saving change', () => {
  expect(listStartTimes(listWeeklySpans(FIRST_TIME, '2027-11-02'))).toEqual([
    '2027-10-26T18:00',
    '2027-11-02T18:00',
  ]);
});

test('accepts a series of two years', () => {
  expect(listWeeklySpans(FIRST_TIME, '2029-10-26')).toHaveLength(105);
});

test('refuses a series of more than two years', () => {
  expect(() => listWeeklySpans(FIRST_TIME, '2029-10-27')).toThrow('exceeds maxEndDate 2029-10-26');
});

test('moves the following lessons by the same number of days', () => {
  const spans = listRescheduledSpans(['2027-10-25', '2027-11-08'], FIRST_TIME);

  expect(listStartTimes(spans)).toEqual(['2027-10-26T18:00', '2027-11-09T18:00']);
});
