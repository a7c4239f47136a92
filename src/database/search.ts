import { and, desc, eq, isNotNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { LocalDate } from '../domain/localDate';
import { normalizeText } from '../domain/normalizeText';
import type { NoteTextField } from '../domain/noteContent';
import {
  formatCharacterTokens,
  hasSearchTerms,
  parseSearchTerms,
  type SearchTerms,
} from '../domain/searchTerms';
import type { DatabaseHandle } from './Database';
import { lessons } from './schema/lessons';
import { notes } from './schema/notes';
import { students, type Student } from './schema/students';

export const SEARCH_PAGE_SIZE = 20;

export interface StudentSearchResult extends Pick<Student, 'id' | 'name' | 'matchKeys' | 'goal' | 'notes'> {
  isArchived: boolean;
}

export interface NoteSearchResult extends Record<NoteTextField, string> {
  lessonId: string;
  localDate: LocalDate;
  studentId: string;
  studentName: string;
}

export interface SearchResults {
  terms: SearchTerms;
  students: StudentSearchResult[];
  notes: NoteSearchResult[];
  hasMoreStudents: boolean;
  hasMoreNotes: boolean;
}

// The index folds Latin letters only, so a word with other marks, such as "мой", is looked up as typed too.
function formatMatchExpression(prefixes: string[]): string {
  return prefixes
    .map((prefix) => [...new Set([prefix.toLowerCase(), normalizeText(prefix)])])
    .map((spellings) => `(${spellings.map((spelling) => `"${spelling}"*`).join(' OR ')})`)
    .join(' AND ');
}

function matchSubstrings(columns: SQLWrapper[], substrings: string[]): SQL | undefined {
  return and(
    ...substrings.map((substring) => or(...columns.map((column) => sql`instr(${column}, ${substring}) > 0`))),
  );
}

function searchStudents(
  handle: DatabaseHandle,
  { prefixes, substrings }: SearchTerms,
  limit: number,
): Promise<StudentSearchResult[]> {
  const { id, name, matchKeys, goal, notes: studentNotes, archivedAtMs } = students;
  const isArchived = isNotNull(archivedAtMs).mapWith(Boolean);
  const matchesPrefixes = sql`${id} in (
    select student_id from student_search where student_search match ${formatMatchExpression(prefixes)}
  )`;
  return handle
    .select({ id, name, matchKeys, goal, notes: studentNotes, isArchived })
    .from(students)
    .where(
      and(
        prefixes.length > 0 ? matchesPrefixes : undefined,
        matchSubstrings([name, matchKeys, goal, studentNotes], substrings),
      ),
    )
    .orderBy(isArchived, sql`${name} collate nocase`)
    .limit(limit);
}

// Descending id is the order of writing. The index yields it directly, so it stops after `limit` matches.
function selectMatchingNoteIds({ prefixes, substrings }: SearchTerms, limit: number): SQL {
  const matchExpression = [
    ...prefixes.map((prefix) => `body : ${formatMatchExpression([prefix])}`),
    ...substrings.map((substring) => `characters : "${formatCharacterTokens(substring)}"`),
  ].join(' AND ');
  return sql`select rowid from note_search where note_search match ${matchExpression} order by rowid desc limit ${limit}`;
}

function searchNotes(handle: DatabaseHandle, terms: SearchTerms, limit: number): Promise<NoteSearchResult[]> {
  return handle
    .select({
      lessonId: notes.lessonId,
      localDate: lessons.localDate,
      studentId: lessons.studentId,
      studentName: students.name,
      coveredText: notes.coveredText,
      errorsText: notes.errorsText,
      homeworkText: notes.homeworkText,
      planText: notes.planText,
      otherNotesText: notes.otherNotesText,
    })
    .from(notes)
    .innerJoin(lessons, eq(lessons.id, notes.lessonId))
    .innerJoin(students, eq(students.id, lessons.studentId))
    .where(sql`${notes.id} in (${selectMatchingNoteIds(terms, limit)})`)
    .orderBy(desc(lessons.startTimeMs));
}

/** Finds students, active ones first, and the `noteLimit` most recently written notes, latest lesson first. */
export async function searchNotebook(
  handle: DatabaseHandle,
  { searchText, studentLimit, noteLimit }: { searchText: string; studentLimit: number; noteLimit: number },
): Promise<SearchResults> {
  const terms = parseSearchTerms(searchText);
  const studentResults = hasSearchTerms(terms) ? await searchStudents(handle, terms, studentLimit + 1) : [];
  const noteResults = hasSearchTerms(terms) ? await searchNotes(handle, terms, noteLimit + 1) : [];
  return {
    terms,
    students: studentResults.slice(0, studentLimit),
    notes: noteResults.slice(0, noteLimit),
    hasMoreStudents: studentResults.length > studentLimit,
    hasMoreNotes: noteResults.length > noteLimit,
  };
}
