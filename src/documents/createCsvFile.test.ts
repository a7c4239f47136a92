import { createCsvFile, formatCsvRows } from './createCsvFile';

test.each(['=1+1', '+34 600', '-ing forms', '@home', '=A1\nB2'])('keeps %j as text', (text) => {
  expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
});

test('starts the file with a byte order mark', () => {
  expect(createCsvFile('notes.csv', formatCsvRows([['Lucía', 3]])).contents).toBe('\ufeffLucía,3\r\n');
});
