import { eq } from 'drizzle-orm';
import { insertLesson, insertNote, insertStudent } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { deleteStudent } from './deleteStudent';
import { notes } from './schema/notes';
import { students } from './schema/students';
import { searchNotebook } from './search';

let database;
let student;

beforeEach(async () => {
  ({ database } = await createTestContext());
  student = await insertStudent(database, { name: 'Łucja Søndergaard' });
});

async function insertLessonNote(noteTexts, start = '2027-01-05T10:00') {
  await insertNote(database, await insertLesson(database, { studentId: student.id, start }), noteTexts);
}

function runSearch(searchText, limits = {}) {
  return database.read((handle) =>
    searchNotebook(handle, { searchText, studentLimit: 20, noteLimit: 20, ...limits }),
  );
}

test.each([
  ['case and accents', 'Pretérito perfecto', 'PRETERITO'],
  ['an accent in the query', 'preterito', 'pretérito'],
  ['a decomposed accent', 'prete\u0301rito', 'pretérito'],
  ['a prefix', 'the subjunctive', 'subj'],
  ['words in any order', 'irregular past verbs', 'verbs irreg'],
  ['ł', 'Żółty słownik', 'zolty slownik'],
  ['ø', 'Øl og smørrebrød', 'ol smorrebrod'],
  ['ß in the note', 'die Straße', 'strasse'],
  ['ß in the query', 'die Strasse', 'straße'],
  ['œ', 'ma sœur', 'soeur'],
  ['dotted and dotless i', 'İstanbul ışık', 'istanbul isik'],
  ['an elided article', 'l’imparfait', "l'imparfait"],
  ['an ordinal indicator', 'el 1º de mayo', '1º'],
  ['Cyrillic with a breve', 'Мой новый дом', 'НОВЫЙ'],
  ['Greek with a final sigma', 'ο δρόμος', 'δρόμος'],
  ['Japanese inside a sentence', '今日は過去形を勉強しました', '過去'],
  ['a Latin word inside Japanese', '今日はNHKを見た', 'nhk'],
  ['Latin and Japanese together', '今日はNHKを見た', 'nhk 今日'],
  ['Thai', 'วันนี้เรียนไวยากรณ์', 'เรียน'],
  ['Arabic after an article', 'قرأنا الكتاب', 'كتاب'],
  ['an operator as a word', 'near and far', 'NEAR AND'],
  ['an unbalanced quote', 'say hello', '"hello'],
  ['query syntax', 'body language', '^body: (language*) -'],
])('finds a note with %s', async (_description, coveredText, searchText) => {
  await insertLessonNote({ coveredText });

  expect((await runSearch(searchText)).notes).toMatchObject([{ coveredText }]);
});

test.each([
  ['the middle of a word', 'observer', 'ser'],
  ['only some of the words', 'past verbs', 'past nouns'],
  ['OR between two words', 'past verbs', 'past OR nouns'],
  ['only the Latin term', 'NHKを見た', 'nhk 過去'],
  ['only punctuation', 'past verbs', '"*%_'],
])('does not match %s', async (_description, coveredText, searchText) => {
  await insertLessonNote({ coveredText });

  expect((await runSearch(searchText)).notes).toEqual([]);
});

test.each(['errorsText', 'homeworkText', 'planText', 'otherNotesText'])('searches %s', async (field) => {
  await insertLessonNote({ [field]: 'conditionals' });

  expect((await runSearch('conditionals')).notes).toHaveLength(1);
});

test('follows an edited note', async () => {
  await insertLessonNote({ coveredText: 'articles' });

  await database.write((handle) => handle.update(notes).set({ coveredText: 'pronouns' }));

  expect((await runSearch('articles')).notes).toHaveLength(0);
  expect((await runSearch('pronouns')).notes).toHaveLength(1);
});

test('does not match the text of a deleted note whose id is reused', async () => {
  await insertLessonNote({ coveredText: 'articles' });
  await database.write((handle) => deleteStudent(handle, { studentId: student.id }));
  student = await insertStudent(database);
  await insertLessonNote({ coveredText: 'pronouns' });

  expect((await runSearch('articles')).notes).toEqual([]);
});

test('returns the latest notes up to the limit', async () => {
  for (const day of ['04', '05', '06'])
    await insertLessonNote({ coveredText: 'verbs' }, `2027-01-${day}T10:00`);

  expect(await runSearch('verbs', { noteLimit: 2 })).toMatchObject({
    notes: [{ localDate: '2027-01-06' }, { localDate: '2027-01-05' }],
    hasMoreNotes: true,
  });
});

test('finds a student without the special letters of the name', async () => {
  expect((await runSearch('lucja sond')).students).toMatchObject([{ name: 'Łucja Søndergaard' }]);
});

test.each([
  [{ matchKeys: ['Kenny'] }, 'kenny'],
  [{ goal: 'Pass IELTS' }, 'ielts'],
  [{ notes: 'Likes football' }, 'foot'],
  [{ name: '佐藤健二' }, '健二'],
])('finds a student after the edit %j', async (changes, searchText) => {
  await database.write((handle) => handle.update(students).set(changes).where(eq(students.id, student.id)));

  expect((await runSearch(searchText)).students).toMatchObject([{ id: student.id }]);
});

test('lists active students before archived ones', async () => {
  await insertStudent(database, { name: 'Ana Abad', archivedAtMs: 1 });
  await insertStudent(database, { name: 'Ana Ruiz' });

  expect((await runSearch('ana')).students).toMatchObject([{ name: 'Ana Ruiz' }, { name: 'Ana Abad' }]);
});

test('accepts a query of thousands of words', async () => {
  const searchText = Array.from({ length: 5000 }, (_, index) => `word${index}`).join(' ');

  expect((await runSearch(searchText)).notes).toEqual([]);
});

test('does not match a character token as a word', async () => {
  await insertLessonNote({ coveredText: '日本語' });

  expect((await runSearch('u')).notes).toEqual([]);
});

test('does not match characters that a space separates', async () => {
  await insertLessonNote({ coveredText: '今日 本当' });

  expect((await runSearch('日本')).notes).toEqual([]);
});
