import { getTranslator } from '../../i18n/translator';
import { createStudentSchema } from './studentSchema';

function parseForm(overrides) {
  return createStudentSchema(getTranslator('en')).safeParse({
    name: 'Ana',
    matchKeys: '',
    language: 'en',
    level: null,
    goal: '',
    meetingUrl: '',
    notes: '',
    isActive: true,
    price: { platform: 'private', priceText: '', currencyCode: 'EUR', commissionText: '' },
    ...overrides,
  });
}

test('removes extra spaces from the name', () => {
  expect(parseForm({ name: '  Ana   Ruiz ' }).data.name).toBe('Ana Ruiz');
});

test('splits keywords and drops empty and repeated ones', () => {
  expect(parseForm({ matchKeys: 'Anita, A. Ruiz,, Anita ' }).data.matchKeys).toEqual(['Anita', 'A. Ruiz']);
});

test.each([
  ['https://zoom.us/j/1?pwd=Ab', 'https://zoom.us/j/1?pwd=Ab'],
  ['HTTP://example.com:8443/Room', 'http://example.com:8443/Room'],
  [' meet.google.com/abc-defg ', 'https://meet.google.com/abc-defg'],
  ['', ''],
])('stores the meeting link %j as %j', (meetingUrl, expectedUrl) => {
  expect(parseForm({ meetingUrl }).data.meetingUrl).toBe(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  'zoommtg://zoom.us/join',
  'file:///a.txt',
  'mailto:ana@example.com',
  'https://',
  'my room',
])('refuses the meeting link %j', (meetingUrl) => {
  expect(parseForm({ meetingUrl }).error.issues).toMatchObject([{ path: ['meetingUrl'] }]);
});

test('refuses a blank name', () => {
  expect(parseForm({ name: '  ' }).error.issues).toMatchObject([{ message: 'Enter a name.' }]);
});

test('names the limit of a text that is too long', () => {
  expect(parseForm({ name: 'a'.repeat(101) }).error.issues).toMatchObject([
    { message: 'Use at most 100 characters.' },
  ]);
});
