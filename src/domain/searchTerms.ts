import { normalizeText } from './normalizeText';

const MAX_SEARCH_TERM_COUNT = 12;

// The same Unicode categories as the tokenizer in searchIndex.sql.
const CASED_WORD_PATTERN = /[\p{Lu}\p{Ll}\p{Lt}\p{N}][\p{Lu}\p{Ll}\p{Lt}\p{N}\u0300-\u036f]*/gu;
const UNCASED_RUN_PATTERN = /\p{Lo}[\p{Lo}\p{Lm}\p{M}]*/gu;

/** A document matches when it contains every term. */
export interface SearchTerms {
  /** Words in scripts with case, such as Latin and Cyrillic. Each matches the start of a word. */
  prefixes: string[];
  /** Text in other scripts, which omit spaces or attach particles to a word. Each matches anywhere. */
  substrings: string[];
}

export interface TextRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

function listDistinctMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))].slice(0, MAX_SEARCH_TERM_COUNT);
}

/** Punctuation only separates terms, so no character of `searchText` acts as an operator. */
export function parseSearchTerms(searchText: string): SearchTerms {
  const text = searchText.normalize('NFC');
  return {
    prefixes: listDistinctMatches(text, CASED_WORD_PATTERN),
    substrings: listDistinctMatches(text, UNCASED_RUN_PATTERN),
  };
}

/**
 * Spells each character of the scripts without case as one index token, such as "u65e5", so that a substring is a
 * phrase. A lone "u" ends each run, which keeps a phrase from spanning two runs.
 */
export function formatCharacterTokens(text: string): string {
  return (text.normalize('NFC').match(UNCASED_RUN_PATTERN) ?? [])
    .map((run) => [...run].map((character) => `u${character.codePointAt(0)?.toString(16)}`).join(' '))
    .join(' u ');
}

export function hasSearchTerms({ prefixes, substrings }: SearchTerms): boolean {
  return prefixes.length + substrings.length > 0;
}

function findPrefixRanges(text: string, prefixes: string[]): TextRange[] {
  const normalizedPrefixes = prefixes.map(normalizeText);
  return [...text.matchAll(CASED_WORD_PATTERN)]
    .filter(([word]) => {
      const normalizedWord = normalizeText(word);
      return normalizedPrefixes.some((prefix) => normalizedWord.startsWith(prefix));
    })
    .map((match) => ({ startIndex: match.index, endIndex: match.index + match[0].length }));
}

function findSubstringRanges(text: string, substrings: string[]): TextRange[] {
  if (substrings.length === 0) return [];
  // A term holds only letters and marks, so it needs no escaping. The longest alternative is tried first.
  const pattern = [...substrings].sort((first, second) => second.length - first.length).join('|');
  return [...text.matchAll(new RegExp(pattern, 'g'))].map((match) => ({
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/** Returns disjoint ranges in ascending order. The range of a prefix covers the whole word. */
export function findMatchRanges(text: string, { prefixes, substrings }: SearchTerms): TextRange[] {
  return [...findPrefixRanges(text, prefixes), ...findSubstringRanges(text, substrings)].sort(
    (first, second) => first.startIndex - second.startIndex,
  );
}

export function matchesAllTerms(text: string, { prefixes, substrings }: SearchTerms): boolean {
  return (
    prefixes.every((prefix) => findPrefixRanges(text, [prefix]).length > 0) &&
    substrings.every((substring) => text.includes(substring))
  );
}
