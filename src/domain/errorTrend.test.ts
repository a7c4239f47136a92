import { getErrorTrend } from './errorTrend';

test.each([
  [3, 1, 5, 'rising'],
  [0, 2, 5, 'falling'],
  [2, 2, 5, 'steady'],
  [2, 1, 1, 'falling'],
  [2, 0, 0, null],
])('%i of 5 after %i of %i is %s', (count, previousCount, previousLessonCount, expectedTrend) => {
  expect(getErrorTrend({ count, lessonCount: 5, previousCount, previousLessonCount })).toBe(expectedTrend);
});
