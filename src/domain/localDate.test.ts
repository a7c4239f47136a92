import { addLocalDays, getWeekRange, listDates, toLocalDate, toTimeMs } from './localDate';

test('uses the local date of an instant that is still the previous day in UTC', () => {
  expect(toLocalDate(Date.parse('2027-01-31T23:30:00Z'))).toBe('2027-02-01');
});

test('keeps the wall-clock time on the day that daylight saving ends', () => {
  expect(toTimeMs('2026-10-25', 18 * 60)).toBe(Date.parse('2026-10-25T18:00:00+01:00'));
});

test('adds calendar days across a daylight-saving change', () => {
  expect(addLocalDays('2026-10-24', 2)).toBe('2026-10-26');
});

test.each([
  [1, '2027-01-04', '2027-01-10'],
  [0, '2027-01-10', '2027-01-16'],
])('starts the week on weekday index %i', (firstWeekdayIndex, startDate, endDate) => {
  expect(getWeekRange('2027-01-10', firstWeekdayIndex)).toEqual({ startDate, endDate });
});

test('lists both ends of a date range', () => {
  expect(listDates({ startDate: '2027-01-31', endDate: '2027-02-01' })).toEqual(['2027-01-31', '2027-02-01']);
});
