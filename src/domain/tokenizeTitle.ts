import { normalizeText } from './normalizeText';

export interface TitleToken {
  /** Without case and accents. */
  text: string;
  /** The characters between the previous token and this one. */
  separator: string;
}

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, in which no space follows a name.
const UNSPACED_RANGES =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{3134f}';
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_RANGES}]`, 'u');
const TOKEN_PATTERN = new RegExp(
  `[${UNSPACED_RANGES}]|(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{N}])(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{N}\\p{M}])*`,
  'gu',
);

export function isUnspacedScript(text: string): boolean {
  return UNSPACED_PATTERN.test(text);
}

/** Splits into words. Each character of a script without spaces is a token, so such a name matches as a substring. */
export function tokenizeTitle(title: string): TitleToken[] {
  const normalizedTitle = normalizeText(title);
  const tokens: TitleToken[] = [];
  let previousEndIndex = 0;
  for (const match of normalizedTitle.matchAll(TOKEN_PATTERN)) {
    tokens.push({ text: match[0], separator: normalizedTitle.slice(previousEndIndex, match.index) });
    previousEndIndex = match.index + match[0].length;
  }
  return tokens;
}

export function listWords(text: string): string[] {
  return tokenizeTitle(text).map((token) => token.text);
}
