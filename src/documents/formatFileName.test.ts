import { formatFileName } from './formatFileName';

test.each([
  ['Informe - Lucía 佐藤', 'Informe - Lucía 佐藤.pdf'],
  ['../Ana/Tom: 100%?', 'Ana Tom 100.pdf'],
  ['Ana\n\u202eTom', 'Ana Tom.pdf'],
  ['...', '_.pdf'],
])('formats %j as %j', (baseName, expectedFileName) => {
  expect(formatFileName(baseName, 'pdf')).toBe(expectedFileName);
});

test('stays within 255 bytes without splitting a character', () => {
  expect(formatFileName('😀'.repeat(100), 'pdf')).toBe(`${'😀'.repeat(60)}.pdf`);
});
