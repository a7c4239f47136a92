import { CUE_GOVERNING_WORDS, CUE_MODIFIER_WORDS, DICTATION_CUES } from './dictationCues';
import { normalizeText } from './normalizeText';
import { appendText, createEmptyNoteContent, type NoteContent, type NoteTextField } from './noteContent';

interface Token {
  word: string;
  startIndex: number;
  endIndex: number;
  /** The text between the previous word and this one. */
  separator: string;
}

interface Cue {
  field: NoteTextField;
  words: string[];
}

const MAX_MODIFIER_COUNT = 5;
const CLAUSE_END = /[.,:;!?…\n]/;
const SENTENCE_END = /[.!?…\n]/;
const LEADING_SEPARATORS = /^[\s.,:;!?…]+/;
// The lookbehind keeps the match linear in a long run of separators.
const TRAILING_SEPARATORS = /(?<![\s,:;¿¡])[\s,:;¿¡]+$/;

function tokenizeText(text: string): Token[] {
  let previousEndIndex = 0;
  return Array.from(text.matchAll(/[\p{L}\p{M}\p{N}]+/gu), ({ 0: word, index: startIndex }) => {
    const separator = text.slice(previousEndIndex, startIndex);
    previousEndIndex = startIndex + word.length;
    return { word: normalizeText(word), startIndex, endIndex: previousEndIndex, separator };
  });
}

function listWords(text: string): string[] {
  return tokenizeText(text).map(({ word }) => word);
}

const GOVERNING_WORDS = new Set(listWords(CUE_GOVERNING_WORDS));
const MODIFIER_WORDS = new Set(listWords(CUE_MODIFIER_WORDS));
const CUES: Cue[] = Object.entries(DICTATION_CUES)
  .flatMap(([field, phrases]) =>
    phrases.map((phrase) => ({ field: field as NoteTextField, words: listWords(phrase) })),
  )
  .sort((first, second) => second.words.length - first.words.length);

function findCue(tokens: Token[], tokenIndex: number): Cue | undefined {
  return CUES.find(({ words }) =>
    words.every((word, offset) => {
      const token = tokens[tokenIndex + offset];
      return token?.word === word && (offset === 0 || !CLAUSE_END.test(token.separator));
    }),
  );
}

function isClauseStart(tokens: Token[], tokenIndex: number): boolean {
  return tokenIndex === 0 || CLAUSE_END.test(tokens[tokenIndex]?.separator ?? '');
}

function isGovernedObject(tokens: Token[], tokenIndex: number): boolean {
  for (let index = tokenIndex; index >= tokenIndex - MAX_MODIFIER_COUNT; index -= 1) {
    if (isClauseStart(tokens, index)) return false;
    const previousWord = tokens[index - 1]?.word ?? '';
    if (GOVERNING_WORDS.has(previousWord)) return true;
    if (!MODIFIER_WORDS.has(previousWord)) return false;
  }
  return false;
}

/** False for a cue that is part of a sentence: "we checked the homework", "she made few mistakes." */
function isFieldStart(tokens: Token[], tokenIndex: number, cue: Cue): boolean {
  const nextToken = tokens[tokenIndex + cue.words.length];
  if (!nextToken) return false;
  if (isClauseStart(tokens, tokenIndex) || nextToken.separator.includes(':')) return true;
  if (SENTENCE_END.test(nextToken.separator)) return false;
  // "Next time" is not something to review, so "we did a review next time conditionals" starts the plan.
  return cue.field === 'planText' || !isGovernedObject(tokens, tokenIndex);
}

function findErrorTagIds(tokens: Token[], errorTags: { id: string; label: string }[]): string[] {
  const paddedText = ` ${tokens.map(({ word }) => word).join(' ')} `;
  const matchingTags = errorTags.filter(({ label }) => {
    const labelText = listWords(label).join(' ');
    return labelText !== '' && paddedText.includes(` ${labelText} `);
  });
  return [...new Set(matchingTags.map(({ id }) => id))];
}

/** Splits `transcript` into note fields at its cues. Only the cues and the punctuation around them are removed. */
export function sortDictation(transcript: string, errorTags: { id: string; label: string }[]): NoteContent {
  const tokens = tokenizeText(transcript);
  const content = { ...createEmptyNoteContent(), errorTagIds: findErrorTagIds(tokens, errorTags) };
  let field: NoteTextField = 'coveredText';
  let segmentStartIndex = 0;
  let segmentTokenIndex = -1;

  function appendSegment(endIndex?: number): void {
    const segment = transcript.slice(segmentStartIndex, endIndex);
    const trimmedSegment = segment.replace(LEADING_SEPARATORS, '').replace(TRAILING_SEPARATORS, '');
    content[field] = appendText(content[field], trimmedSegment);
  }

  for (let tokenIndex = 0; tokenIndex < tokens.length;) {
    const cue = findCue(tokens, tokenIndex);
    const nextTokenIndex = tokenIndex + (cue?.words.length ?? 1);
    // A cue directly after a cue is content: "homework for next time, page 12".
    if (cue && tokenIndex !== segmentTokenIndex && isFieldStart(tokens, tokenIndex, cue)) {
      appendSegment(tokens[tokenIndex]?.startIndex);
      field = cue.field;
      segmentStartIndex = tokens[nextTokenIndex - 1]?.endIndex ?? transcript.length;
      segmentTokenIndex = nextTokenIndex;
    }
    tokenIndex = nextTokenIndex;
  }
  appendSegment();
  return content;
}
