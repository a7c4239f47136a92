import { findLabelError } from './errorTagRules';

test.each([
  ['  ', 'empty'],
  ['x'.repeat(41), 'tooLong'],
  [' ser  Y ESTÁR ', 'duplicate'],
  ['x'.repeat(40), null],
])('the label "%s" has the error %s', (label, expectedError) => {
  expect(findLabelError(label, ['Ser y estar'])).toBe(expectedError);
});
