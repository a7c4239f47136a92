import { createExcerpt } from './createExcerpt';
import { parseSearchTerms } from './searchTerms';

const terms = parseSearchTerms('verbs');

test('joins the lines of a short text', () => {
  expect(createExcerpt('Past\nverbs', terms)).toBe('Past verbs');
});

test('starts at a word shortly before a late match', () => {
  const text = 'We read a long article about remote work and then practised irregular verbs';

  expect(createExcerpt(text, terms)).toBe('…work and then practised irregular verbs');
});

test('returns null without a match', () => {
  expect(createExcerpt('Articles', terms)).toBeNull();
});
