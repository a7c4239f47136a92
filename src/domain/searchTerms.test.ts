import { findMatchRanges, matchesAllTerms, parseSearchTerms } from './searchTerms';

function listMatchedTexts(text, searchText) {
  return findMatchRanges(text, parseSearchTerms(searchText)).map(({ startIndex, endIndex }) =>
    text.slice(startIndex, endIndex),
  );
}

test('separates prefixes from substrings and drops punctuation', () => {
  expect(parseSearchTerms('"past" (過去形)*')).toEqual({ prefixes: ['past'], substrings: ['過去形'] });
});

test('locates whole words in their original spelling', () => {
  expect(listMatchedTexts('Die Straße nach Łódź', 'lodz strass')).toEqual(['Straße', 'Łódź']);
});

test('locates the longest of two overlapping substrings', () => {
  expect(listMatchedTexts('今日は過去形', '過去 過去形')).toEqual(['過去形']);
});

test('requires every term to match', () => {
  expect(matchesAllTerms('Lucía Ortega', parseSearchTerms('lucia roux'))).toBe(false);
});

test('matches terms in any order', () => {
  expect(matchesAllTerms('Lucía Ortega', parseSearchTerms('ort luci'))).toBe(true);
});
