import { normalizeText } from './normalizeText';

test.each([
  ['LUCÍA', 'lucia'],
  ['Łukasz', 'lukasz'],
  ['Søren Weiß', 'soren weiss'],
  ['Đặng', 'dang'],
  ['İlkay Yıldız', 'ilkay yildiz'],
  ['김민준', '김민준'],
])('normalizes %s to %s', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
