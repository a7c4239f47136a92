import { formatCountdown } from './lessonTimer';

test.each([
  [1_906_000, '31:46'],
  [3_900_000, '1:05:00'],
  [1, '0:01'],
  [-999, '0:00'],
  [-130_000, '+2:10'],
])('formats %d ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
