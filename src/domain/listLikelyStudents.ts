import type { MatchableStudent } from './createStudentMatcher';
import { isTitleWord } from './lessonWords';
import { listWords } from './tokenizeTitle';

const MAX_LIKELY_STUDENT_COUNT = 4;
const MIN_PREFIX_LENGTH = 3;
const SCORES = { sameWord: 4, sharedPrefix: 2, sameSlot: 1 };

function scoreWord(word: string, titleWords: string[]): number {
  if (titleWords.includes(word)) return SCORES.sameWord;
  const hasSharedPrefix = titleWords.some(
    (titleWord) =>
      Math.min(word.length, titleWord.length) >= MIN_PREFIX_LENGTH &&
      (word.startsWith(titleWord) || titleWord.startsWith(word)),
  );
  return hasSharedPrefix ? SCORES.sharedPrefix : 0;
}

/** Most likely first. `sameSlotStudentIds` had a lesson at the event's weekday and time in a nearby week. */
export function listLikelyStudents<Student extends MatchableStudent>(
  students: Student[],
  { title, sameSlotStudentIds }: { title: string; sameSlotStudentIds: string[] },
): Student[] {
  const titleWords = listWords(title).filter((word) => !isTitleWord(word));
  return students
    .map((student) => {
      const words = listWords([student.name, ...student.matchKeys].join(' '));
      const slotScore = sameSlotStudentIds.includes(student.id) ? SCORES.sameSlot : 0;
      return { student, score: words.reduce((sum, word) => sum + scoreWord(word, titleWords), slotScore) };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_LIKELY_STUDENT_COUNT)
    .map(({ student }) => student);
}
