import Papa from 'papaparse';
import { insertLesson, insertNote, insertStudent, listRows } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { notes } from '../database/schema/notes';
import { getTranslator } from '../i18n/translator';
import { createNotesCsvFile } from './createNotesCsvFile';
import { getCsvDelimiter } from './getCsvDelimiter';

function exportNotes({ database, stores }, options = {}) {
  const { translate: t, localeSettings } = stores.settings;
  return createNotesCsvFile(database, { t, localeSettings, todayDate: '2027-01-12', ...options });
}

function parseRows(file) {
  return Papa.parse(file.contents, { header: true, skipEmptyLines: true }).data;
}

async function insertStudentWithNote({ database }, name, noteValues = {}) {
  const student = await insertStudent(database, { name });
  const lesson = await insertLesson(database, {
    studentId: student.id,
    start: '2027-01-11T09:05',
    status: 'held',
  });
  await insertNote(database, lesson, noteValues);
  return student;
}

test('writes a byte order mark, a header and one row per note', async () => {
  const context = await createTestContext();
  await insertStudentWithNote(context, 'Lucía', {
    coveredText: 'Past tense',
    errorsText: 'goed',
    homeworkText: 'Page 12',
    planText: 'Subjunctive',
    otherNotesText: 'Tired',
    errorTagIds: ['articles', 'verbTenses'],
  });

  expect((await exportNotes(context)).contents).toBe(
    '\ufeffStudent,Date,Time,Minutes,Status,Covered,Errors,Homework,Next time,Other notes,Error tags\r\n' +
      'Lucía,2027-01-11,09:05,50,Held,Past tense,goed,Page 12,Subjunctive,Tired,"Articles, Verb tenses"\r\n',
  );
});

test('uses the interface language and the delimiter of the region', async () => {
  const context = await createTestContext();
  await insertStudentWithNote(context, 'Ana');

  const file = await exportNotes(context, {
    t: getTranslator('fr'),
    localeSettings: { languageCodes: ['fr'], regionCode: 'FR' },
  });

  expect(file.contents).toMatch(/^\ufeffÉlève;Date;Heure;/);
});

test.each(['=1+1', '+34 600', '-ing forms\nand more', '@home'])('keeps %j as text', async (coveredText) => {
  const context = await createTestContext();
  await insertStudentWithNote(context, 'Ana', { coveredText });

  expect(parseRows(await exportNotes(context))[0].Covered).toBe(`'${coveredText}`);
});

test('preserves quotes, delimiters and line breaks', async () => {
  const context = await createTestContext();
  await insertStudentWithNote(context, 'Ana', { coveredText: 'said "hola", then;\nleft' });

  expect(parseRows(await exportNotes(context))[0].Covered).toBe('said "hola", then;\nleft');
});

test('exports only the chosen student', async () => {
  const context = await createTestContext();
  await insertStudentWithNote(context, 'Ana');
  const { id: studentId } = await insertStudentWithNote(context, 'Leo');

  expect(parseRows(await exportNotes(context, { studentId }))).toMatchObject([{ Student: 'Leo' }]);
});

test('names the file after the student, without unsafe characters', async () => {
  const context = await createTestContext();
  const { id: studentId } = await insertStudentWithNote(context, 'Ana/Leo');

  expect((await exportNotes(context, { studentId })).fileName).toBe('Lesson notes 2027-01-12 Ana Leo.csv');
});

test('resolves to null without notes', async () => {
  expect(await exportNotes(await createTestContext())).toBeNull();
});

test('exports every note of a history that spans pages', async () => {
  const context = await createTestContext({ scenario: 'one-year' });

  const rows = parseRows(await exportNotes(context));

  expect(rows.length).toBeGreaterThan(1000);
  expect(rows).toHaveLength((await listRows(context.database, notes)).length);
});

test('reports progress from 0 to 1', async () => {
  const context = await createTestContext();
  await insertStudentWithNote(context, 'Ana');
  const onProgress = jest.fn();

  await exportNotes(context, { onProgress });

  expect(onProgress.mock.calls).toEqual([[0], [1]]);
});

test.each([
  ['en', 'US', ','],
  ['es', 'MX', ','],
  ['es', 'ES', ';'],
  ['fr', 'CA', ';'],
  ['de', 'CH', ';'],
])('the delimiter for %s-%s is %s', (languageCode, regionCode, expectedDelimiter) => {
  expect(getCsvDelimiter({ languageCodes: [languageCode], regionCode })).toBe(expectedDelimiter);
});
