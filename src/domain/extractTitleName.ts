import { removeCancelledPrefix } from './calendarEvent';
import { isTitleWord, LESSON_WORDS, SURNAME_PARTICLES } from './lessonWords';
import { isUnspacedScript, listWords } from './tokenizeTitle';

export interface TitleName {
  name: string;
  /** The title has a lesson word, or pairs the name with the tutor's. */
  isLikelyLesson: boolean;
}

interface NamePair {
  guestName: string;
  hostName: string;
}

const MAX_TITLE_LENGTH = 200;
const NAME_PATTERN = /^\p{L}[\p{L}\p{M}.'’-]*( [\p{L}][\p{L}\p{M}.'’-]*){0,5}$/u;
const SEGMENT_SEPARATOR = /\s[-–—|/@·]\s|[:,()[\]]/;
const WITH_PATTERN = /(?:^|\s)(?:with|w\/|con|avec)\s(.+)$/i;
const BETWEEN_PATTERN = /\s(?:between|entre)\s(.+?)\s(?:and|y|et)\s(.+)$/i;
const AND_PATTERN = /^(.+?)\s(?:and|y|et|&)\s([^:(]+)/i;

function cleanTitle(title: string): string {
  return removeCancelledPrefix(title.slice(0, MAX_TITLE_LENGTH)).replace(/\s+/g, ' ').trim();
}

export function getNameKey(name: string): string {
  return listWords(name).join(' ');
}

/** An initial such as "A." is part of a name even when it spells a connector. */
function isVocabulary(word: string): boolean {
  if (/\p{N}/u.test(word)) return true;
  return listWords(word).every(isTitleWord) && !/^\p{Lu}\.?$/u.test(word);
}

/** Returns the first run of words in `text` that holds no title vocabulary or symbol, if it can be a name. */
function toName(text: string): string | null {
  const words = text.trim().split(' ');
  const startIndex = words.findIndex((word) => !isVocabulary(word));
  if (startIndex === -1) return null;
  const endIndex = words.findIndex((word, index) => index > startIndex && isVocabulary(word));
  const name = words.slice(startIndex, endIndex === -1 ? undefined : endIndex).join(' ');
  return NAME_PATTERN.test(name) && !SURNAME_PARTICLES.has(name) ? name : null;
}

function isCapitalizedName(name: string): boolean {
  return isUnspacedScript(name) || (/^\p{Lu}/u.test(name) && /(^| )\p{Lu}\S*$/u.test(name));
}

/** Reads the titles of booking tools: "{guest} and {host}" and "{event} between {host} and {guest}". */
function findNamePair(title: string): NamePair | null {
  const betweenMatch = BETWEEN_PATTERN.exec(title);
  const [guestText, hostText] = betweenMatch
    ? [betweenMatch[2], betweenMatch[1]]
    : (AND_PATTERN.exec(title)?.slice(1) ?? []);
  const guestName = guestText && toName(guestText);
  const hostName = hostText && toName(hostText);
  return guestName && hostName ? { guestName, hostName } : null;
}

/** Returns the host who appears with the most guests, provided that there are at least two. */
export function inferTutorName(titles: string[]): string {
  const guestsByHost = new Map<string, Set<string>>();
  for (const title of titles) {
    const pair = findNamePair(cleanTitle(title));
    if (pair)
      guestsByHost.set(
        pair.hostName,
        (guestsByHost.get(pair.hostName) ?? new Set<string>()).add(pair.guestName),
      );
  }
  const [busiestHost] = [...guestsByHost].sort(([, first], [, second]) => second.size - first.size);
  return busiestHost && busiestHost[1].size >= 2 ? busiestHost[0] : '';
}

/** Lists the parts of `title` that can hold the student's name, most likely first. */
function listNameSegments(title: string): string[] {
  const segments = title.split(SEGMENT_SEPARATOR);
  const withSegments = segments.flatMap((segment) => WITH_PATTERN.exec(segment)?.[1] ?? []);
  // "italki Lesson: {language} - {name}" and "{event} ({name})" end with the name.
  // "{name}: {event} ({calendar})" and the other formats start with it.
  const endsWithName = /^italki/i.test(title) || (title.endsWith(')') && !title.includes(':'));
  return [...withSegments, ...(endsWithName ? segments.reverse() : segments)];
}

/** Returns the name of the person that `eventTitle` is with, or null. */
export function extractTitleName(eventTitle: string, tutorName: string): TitleName | null {
  const title = cleanTitle(eventTitle);
  const tutorKey = getNameKey(tutorName);
  const isTutor = (name: string): boolean =>
    tutorKey !== '' && `${tutorKey} `.startsWith(`${getNameKey(name)} `);
  const hasLessonWord = listWords(title).some((word) => LESSON_WORDS.has(word));

  const pair = findNamePair(title);
  if (pair && isTutor(pair.hostName)) return { name: pair.guestName, isLikelyLesson: true };
  if (pair && isTutor(pair.guestName)) return { name: pair.hostName, isLikelyLesson: true };
  if (pair && isCapitalizedName(pair.guestName) && isCapitalizedName(pair.hostName)) {
    return { name: pair.guestName, isLikelyLesson: hasLessonWord };
  }

  const names = listNameSegments(title)
    .flatMap((segment) => toName(segment) ?? [])
    .filter((name) => getNameKey(name) !== tutorKey);
  const name = names.find(isCapitalizedName) ?? (hasLessonWord ? names[0] : undefined);
  return name === undefined ? null : { name, isLikelyLesson: hasLessonWord };
}
