import { removeCancelledPrefix } from './calendarEvent';
import { isTitleWord, LESSON_WORDS, SURNAME_PARTICLES } from './lessonWords';
import { EVENT_NAME_WORDS, PERSONAL_EVENT_WORDS } from './nonNameWords';
import { isUnspacedScript, listWords } from './tokenizeTitle';

export interface TitleName {
  name: string;
  /** The title marks a lesson or pairs the name with the tutor's, and is not a personal event. */
  isLikelyLesson: boolean;
}

export interface NamePair {
  guestName: string;
  hostName: string;
}

const MAX_TITLE_LENGTH = 200;
const NAME_PATTERN = /^\p{L}[\p{L}\p{M}.'’-]*( [\p{L}][\p{L}\p{M}.'’-]*){0,5}$/u;
const SEGMENT_SEPARATOR = /\s[-–—|/@·]\s|[:,()[\]]/;
const WITH_PATTERN = /(?:^|\s)(?:with|w\/|con|avec)\s(.+)$/i;
// "Bachata class" and "Clase de bachata" name a subject, where "Ana lesson" and "Clase de Ana" name a person.
const SUBJECT_PATTERN = /^\S+ (?:[Cc]lass|[Ss]ession|[Tt]rial)$|^\S+ (?:de |d['’])\p{Ll}\S*$/u;

// Cal.com, Google's appointment schedules and Calendly, in that order.
const BOOKING_PATTERNS = [
  { pattern: /\s(?:between|entre)\s(.+?)\s(?:and|y|e|et)\s(.+)$/i, hostIndex: 1, guestIndex: 2 },
  { pattern: /\s(?:with|con|avec)\s([^(]+)\((\S+ [^)]+)\)$/i, hostIndex: 1, guestIndex: 2 },
  { pattern: /^((?:(?!\s(?:with|con|avec)\s).)+?)\s(?:and|y|et|&)\s([^:(]+)/i, hostIndex: 2, guestIndex: 1 },
];

function normalizeTitle(title: string): string {
  return removeCancelledPrefix(title.slice(0, MAX_TITLE_LENGTH))
    .replace(/['’]s(?=\s|$)/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function getNameKey(name: string): string {
  return listWords(name).join(' ');
}

/** Whether `name` is `fullName` or its leading words. */
export function isNamePrefix(name: string, fullName: string): boolean {
  return `${getNameKey(fullName)} `.startsWith(`${getNameKey(name)} `);
}

function hasAnyWord(text: string, words: ReadonlySet<string>): boolean {
  return listWords(text).some((word) => words.has(word));
}

function isVocabulary(text: string): boolean {
  if (/\p{N}/u.test(text)) return true;
  // An initial such as "A." is part of a name even when it spells a connector.
  if (/^\p{Lu}\.?$/u.test(text)) return false;
  return listWords(text.replace(/^[dl]['’]/, '')).every(
    (word) => isTitleWord(word) || EVENT_NAME_WORDS.has(word) || PERSONAL_EVENT_WORDS.has(word),
  );
}

/** Returns the first run of words in `text` that holds no title vocabulary or symbol, if it can be a name. */
function findName(text: string): string | null {
  const words = text.trim().split(' ');
  const startIndex = words.findIndex((word) => !isVocabulary(word) && !SURNAME_PARTICLES.has(word));
  if (startIndex === -1) return null;
  const endIndex = words.findIndex((word, index) => index > startIndex && isVocabulary(word));
  const name = words.slice(startIndex, endIndex === -1 ? undefined : endIndex).join(' ');
  return NAME_PATTERN.test(name) ? name : null;
}

function isCapitalizedName(name: string): boolean {
  return isUnspacedScript(name) || (/^\p{Lu}/u.test(name) && /(^| )\p{Lu}\S*$/u.test(name));
}

/** Returns both people in the title of a booking tool, or null for any other title. */
export function findNamePair(eventTitle: string): NamePair | null {
  const title = normalizeTitle(eventTitle);
  if (hasAnyWord(title, PERSONAL_EVENT_WORDS)) return null;
  for (const { pattern, hostIndex, guestIndex } of BOOKING_PATTERNS) {
    const match = pattern.exec(title);
    const guestName = findName(match?.[guestIndex] ?? '');
    const hostName = findName(match?.[hostIndex] ?? '');
    if (guestName && hostName) return { guestName, hostName };
  }
  return null;
}

/** Lists the parts of `title` that can hold the student's name, most likely first. */
function listNameSegments(title: string): string[] {
  const segments = title.split(SEGMENT_SEPARATOR);
  // "italki Lesson: {language} - {name}" can name any language.
  if (/italki.*:.+\s-\s/i.test(title)) return segments.slice(-1);
  // "{event} ({name})" ends with the name. "{name}: {event} ({calendar})" and the other formats start with it.
  if (title.endsWith(')') && !title.includes(':')) segments.reverse();
  return [
    ...segments.flatMap((segment) => WITH_PATTERN.exec(segment)?.[1] ?? []),
    ...segments.filter((segment) => !hasAnyWord(segment, LESSON_WORDS)),
    ...segments.filter((segment) => hasAnyWord(segment, LESSON_WORDS)),
  ];
}

function isLessonTitle(title: string, tutorName: string): boolean {
  const tutorKey = getNameKey(tutorName);
  const segments = title.split(SEGMENT_SEPARATOR);
  const lessonSegments = segments.filter((segment) => hasAnyWord(segment, LESSON_WORDS));
  // Only these segments are checked, because another one can hold the topic: "Lesson with Tom - cooking verbs".
  if (lessonSegments.length > 0) {
    return (
      !SUBJECT_PATTERN.test(title) &&
      !lessonSegments.some((segment) => hasAnyWord(segment, PERSONAL_EVENT_WORDS))
    );
  }
  return (
    tutorKey !== '' &&
    segments.some((segment) => getNameKey(segment) === tutorKey) &&
    !hasAnyWord(title, PERSONAL_EVENT_WORDS)
  );
}

/** Returns the name of the person that `eventTitle` is with, or null. */
export function extractTitleName(eventTitle: string, tutorName: string): TitleName | null {
  const pair = findNamePair(eventTitle);
  if (pair && isNamePrefix(pair.hostName, tutorName)) return { name: pair.guestName, isLikelyLesson: true };
  if (pair && isNamePrefix(pair.guestName, tutorName)) return { name: pair.hostName, isLikelyLesson: true };

  const title = normalizeTitle(eventTitle);
  const isLikelyLesson = isLessonTitle(title, tutorName);
  const names = listNameSegments(title)
    .flatMap((segment) => findName(segment) ?? [])
    .filter((name) => getNameKey(name) !== getNameKey(tutorName));
  const name = names.find(isCapitalizedName) ?? (isLikelyLesson ? names[0] : undefined);
  return name === undefined ? null : { name, isLikelyLesson };
}
