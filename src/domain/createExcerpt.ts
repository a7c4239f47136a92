import { findMatchRanges, type SearchTerms } from './searchTerms';

const MAX_LEADING_LENGTH = 40;
const MAX_TRAILING_LENGTH = 300;

function getLeadingContext(text: string): string {
  if (text.length <= MAX_LEADING_LENGTH) return text;
  // Drops the partial word at the cut, or else the second half of a surrogate pair.
  return `…${text.slice(-MAX_LEADING_LENGTH).replace(/^\S*\s+|^[\udc00-\udfff]/, '')}`;
}

/** Returns one line of `text` that starts shortly before its first match, or null when nothing matches. */
export function createExcerpt(text: string, terms: SearchTerms): string | null {
  const [firstRange] = findMatchRanges(text, terms);
  if (!firstRange) return null;
  const { startIndex, endIndex } = firstRange;
  const leadingContext = getLeadingContext(text.slice(0, startIndex));
  return (leadingContext + text.slice(startIndex, endIndex + MAX_TRAILING_LENGTH)).replace(/\s+/g, ' ');
}
