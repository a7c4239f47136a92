import { createStudentMatcher, type MatchableStudent } from './createStudentMatcher';
import { extractTitleName, getNameKey } from './extractTitleName';
import { TEACHING_PLATFORMS, type TeachingPlatform } from './platform';
import { resolveTutorName } from './resolveTutorName';
import { listWords } from './tokenizeTitle';

export interface StudentProposal {
  name: string;
  lessonCount: number;
  platform: TeachingPlatform;
  /** False for a name that only recurs, with nothing in its titles to mark a lesson. */
  isLikelyStudent: boolean;
}

interface ProposalSources {
  eventTitles: string[];
  /** Includes archived students, who must not be proposed again. */
  existingStudents: MatchableStudent[];
  tutorName: string;
}

export function findPlatform(title: string): TeachingPlatform {
  const words = listWords(title);
  return (
    TEACHING_PLATFORMS.find(
      (platform) => platform !== 'private' && platform !== 'other' && words.includes(platform),
    ) ?? 'private'
  );
}

function addLessons(proposal: StudentProposal, other: StudentProposal): void {
  proposal.lessonCount += other.lessonCount;
  proposal.isLikelyStudent ||= other.isLikelyStudent;
  if (proposal.platform === 'private') proposal.platform = other.platform;
}

/** Whether `shortName` is `fullName` with later words left out or reduced to an initial. */
function isAbbreviation(shortName: string, fullName: string): boolean {
  const [shortWords, fullWords] = [listWords(shortName), listWords(fullName)];
  return (
    shortName !== fullName &&
    shortWords.every(
      (word, index) => word === fullWords[index] || (index > 0 && word === fullWords[index]?.[0]),
    )
  );
}

/** Folds "Maria" and "Maria G." into "Maria Garcia" when only one full name fits. */
function mergeAbbreviations(proposals: StudentProposal[]): StudentProposal[] {
  const mergedProposals: StudentProposal[] = [];
  for (const proposal of [...proposals].sort((first, second) => second.name.length - first.name.length)) {
    const [fullProposal, otherProposal] = mergedProposals.filter(({ name }) =>
      isAbbreviation(proposal.name, name),
    );
    if (fullProposal && !otherProposal) addLessons(fullProposal, proposal);
    else mergedProposals.push(proposal);
  }
  return mergedProposals;
}

/** Proposes the people named in `eventTitles` who are not yet students. Likely and frequent ones come first. */
export function proposeStudents({
  eventTitles,
  existingStudents,
  tutorName,
}: ProposalSources): StudentProposal[] {
  const lessonCountsByTitle = new Map<string, number>();
  for (const title of eventTitles) lessonCountsByTitle.set(title, (lessonCountsByTitle.get(title) ?? 0) + 1);

  const effectiveTutorName = resolveTutorName(eventTitles, tutorName);
  const matchStudent = createStudentMatcher(existingStudents, effectiveTutorName);
  const existingNameKeys = new Set(existingStudents.map(({ name }) => getNameKey(name)));
  const proposalsByNameKey = new Map<string, StudentProposal>();

  for (const [title, lessonCount] of lessonCountsByTitle) {
    const titleName = matchStudent(title) === null ? extractTitleName(title, effectiveTutorName) : null;
    if (!titleName) continue;
    const nameKey = getNameKey(titleName.name);
    if (existingNameKeys.has(nameKey)) continue;

    const proposal = {
      name: titleName.name,
      lessonCount,
      platform: findPlatform(title),
      isLikelyStudent: titleName.isLikelyLesson,
    };
    const earlierProposal = proposalsByNameKey.get(nameKey);
    if (earlierProposal) addLessons(earlierProposal, proposal);
    else proposalsByNameKey.set(nameKey, proposal);
  }

  return mergeAbbreviations([...proposalsByNameKey.values()])
    .filter(({ isLikelyStudent, lessonCount }) => isLikelyStudent || lessonCount >= 2)
    .sort(
      (first, second) =>
        Number(second.isLikelyStudent) - Number(first.isLikelyStudent) ||
        second.lessonCount - first.lessonCount ||
        first.name.localeCompare(second.name),
    );
}
