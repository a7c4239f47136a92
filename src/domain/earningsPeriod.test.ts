import { getChartMaximum, getEarningsPeriod, listChartBars } from './earningsPeriod';

test.each([
  ['week', 1, '2028-02-14', '2028-02-20'],
  ['week', 0, '2028-02-13', '2028-02-19'],
  ['month', 1, '2028-02-01', '2028-02-29'],
  ['year', 1, '2028-01-01', '2028-12-31'],
])('the %s with first weekday %i is %s to %s', (unit, firstWeekdayIndex, startDate, endDate) => {
  expect(getEarningsPeriod(unit, '2028-02-15', firstWeekdayIndex)).toEqual({ unit, startDate, endDate });
});

test.each([
  ['week', 7],
  ['month', 29],
  ['year', 12],
])('a %s has %i bars', (unit, expectedBarCount) => {
  expect(listChartBars(getEarningsPeriod(unit, '2028-02-15', 1), [])).toHaveLength(expectedBarCount);
});

test('rounds the chart maximum up to two significant digits', () => {
  expect(getChartMaximum([{ earnedMinorUnits: 6000, pendingMinorUnits: 5430 }])).toBe(12_000);
});
