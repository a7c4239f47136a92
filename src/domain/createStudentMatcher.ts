import { indexByKey } from './indexByKey';
import { CONNECTOR_WORDS, isTitleWord, LESSON_WORDS, SURNAME_PARTICLES } from './lessonWords';
import { isUnspacedScript, listWords, tokenizeTitle, type TitleToken } from './tokenizeTitle';

export interface MatchableStudent {
  id: string;
  name: string;
  matchKeys: string[];
}

/** A student's name or keyword. */
interface Phrase {
  studentId: string;
  words: string[];
}

type PhrasesByFirstWord = Map<string | undefined, Phrase[]>;

interface ParsedTitle {
  tokens: TitleToken[];
  /** The indexes of the tokens that spell the tutor's name. */
  tutorIndexes: Set<number>;
}

function indexPhrases(phrases: Phrase[]): PhrasesByFirstWord {
  return indexByKey(phrases, ({ words }) => words[0]);
}

function hasWordsAt(tokens: TitleToken[], startIndex: number, words: string[]): boolean {
  return words.every((word, offset) => tokens[startIndex + offset]?.text === word);
}

function parseTitle(title: string, tutorWords: string[]): ParsedTitle {
  const tokens = tokenizeTitle(title);
  const tutorIndexes = new Set<number>();
  tokens.forEach((token, index) => {
    if (token.text !== tutorWords[0] || !hasWordsAt(tokens, index, tutorWords)) return;
    tutorWords.forEach((_, offset) => tutorIndexes.add(index + offset));
  });
  return { tokens, tutorIndexes };
}

/** Returns the students whose phrase is the longest one in the title. */
function matchPhrases({ tokens, tutorIndexes }: ParsedTitle, phrases: PhrasesByFirstWord): string[] {
  let studentIds: string[] = [];
  let longestLength = 0;
  tokens.forEach((token, index) => {
    for (const { studentId, words } of phrases.get(token.text) ?? []) {
      if (!hasWordsAt(tokens, index, words)) continue;
      if (words.every((_, offset) => tutorIndexes.has(index + offset))) continue;
      const { length } = words.join('');
      if (length > longestLength) studentIds = [];
      longestLength = Math.max(length, longestLength);
      if (length === longestLength) studentIds.push(studentId);
    }
  });
  return studentIds;
}

function isJoinedToPrevious(token: TitleToken | undefined): token is TitleToken {
  return token !== undefined && /^(\s+|-)$/.test(token.separator);
}

/** Returns the initial or possible surname that directly follows the token at `nameIndex`. */
function findSurname({ tokens, tutorIndexes }: ParsedTitle, nameIndex: number): string | null {
  let index = nameIndex + 1;
  while (isJoinedToPrevious(tokens[index]) && SURNAME_PARTICLES.has(tokens[index]?.text ?? '')) index += 1;
  const token = tokens[index];
  if (!isJoinedToPrevious(token) || tutorIndexes.has(index) || /\p{N}/u.test(token.text)) return null;
  // The "a" of "Tom a las 5" is a connector, and that of "Tom A." is an initial.
  if (token.text.length === 1 && !isJoinedToPrevious(tokens[index + 1])) return token.text;
  return isTitleWord(token.text) ? null : token.text;
}

function matchAbbreviatedNames(title: ParsedTitle, names: PhrasesByFirstWord): string[] {
  return title.tokens.flatMap((token, index) => {
    const candidates = title.tutorIndexes.has(index) ? undefined : names.get(token.text);
    const surname = candidates && findSurname(title, index);
    if (!candidates || !surname) return [];
    return candidates
      .filter(({ words }) => words.slice(1).some((word) => word === surname || word[0] === surname))
      .map(({ studentId }) => studentId);
  });
}

function matchFirstNames(title: ParsedTitle, names: PhrasesByFirstWord): string[] {
  const { tokens, tutorIndexes } = title;
  const remainingTokens = tokens.filter(
    ({ text }, index) => !tutorIndexes.has(index) && !(tutorIndexes.size > 0 && CONNECTOR_WORDS.has(text)),
  );
  if (remainingTokens.length > 1 && !tokens.some(({ text }) => LESSON_WORDS.has(text))) return [];

  return tokens.flatMap((token, index) => {
    const candidates = tutorIndexes.has(index) ? undefined : names.get(token.text);
    if (!candidates || findSurname(title, index) !== null) return [];
    return candidates.map(({ studentId }) => studentId);
  });
}

/** The returned function gives the id of the one student that `eventTitle` names, or null. */
export function createStudentMatcher(
  students: MatchableStudent[],
  tutorName: string,
): (eventTitle: string) => string | null {
  const tutorWords = listWords(tutorName);
  const namePhrases = students.map(({ id, name }) => ({ studentId: id, words: listWords(name) }));
  const keywordPhrases = students.flatMap(({ id, matchKeys }) =>
    matchKeys.map((matchKey) => ({ studentId: id, words: listWords(matchKey) })),
  );
  const phrases = indexPhrases([...namePhrases, ...keywordPhrases]);
  const names = indexPhrases(namePhrases.filter(({ words }) => !isUnspacedScript(words[0] ?? '')));

  return (eventTitle) => {
    const title = parseTitle(eventTitle, tutorWords);
    let studentIds = matchPhrases(title, phrases);
    if (studentIds.length === 0) studentIds = matchAbbreviatedNames(title, names);
    if (studentIds.length === 0) studentIds = matchFirstNames(title, names);
    return new Set(studentIds).size === 1 ? (studentIds[0] ?? null) : null;
  };
}
