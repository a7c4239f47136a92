import { formatDeepLink, parseDeepLink } from './deepLinks';

const LINKS = [
  ['lessonnotes://today', { target: 'today' }],
  ['lessonnotes://next-lesson', { target: 'next-lesson' }],
  ['lessonnotes://new-note', { target: 'new-note' }],
  ['lessonnotes://earnings', { target: 'earnings' }],
  ['lessonnotes://briefing/a1-b2', { target: 'briefing', lessonId: 'a1-b2' }],
  ['lessonnotes://note/a1', { target: 'note', lessonId: 'a1' }],
  ['lessonnotes://timer/a1', { target: 'timer', lessonId: 'a1' }],
  ['lessonnotes://summary/2027-01-13', { target: 'summary', date: '2027-01-13' }],
  ['lessonnotes://package/s1', { target: 'package', studentId: 's1' }],
] as const;

test.each(LINKS)('parses %s', (url, link) => {
  expect(parseDeepLink(url)).toEqual(link);
});

test.each(LINKS)('formats %s', (url, link) => {
  expect(formatDeepLink(link)).toBe(url);
});

test.each([
  ['another scheme', 'otherapp://today'],
  ['an unknown target', 'lessonnotes://settings'],
  ['a missing id', 'lessonnotes://briefing'],
  ['a surplus parameter', 'lessonnotes://today/1'],
  ['a second path segment', 'lessonnotes://note/a/b'],
  ['an id with punctuation', "lessonnotes://note/a'b"],
  ['an id over 64 characters', `lessonnotes://note/${'a'.repeat(65)}`],
  ['a date that does not exist', 'lessonnotes://summary/2027-02-30'],
  ['a malformed date', 'lessonnotes://summary/tomorrow'],
])('rejects %s', (_, url) => {
  expect(parseDeepLink(url)).toBeNull();
});
