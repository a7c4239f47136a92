import { insertLesson, insertStudent, listRows } from '../../test/builders';
import { registerCleanup } from '../../test/cleanup';
import { createTestContext } from '../../test/createTestContext';
import { silenceWarnings } from '../../test/silenceWarnings';
import { noteDrafts } from '../database/schema/notes';
import { createEmptyNoteContent } from '../domain/noteContent';
import { DraftAutosaver } from './DraftAutosaver';

async function createAutosaver() {
  const { database, stores } = await createTestContext();
  const student = await insertStudent(database);
  const lesson = await insertLesson(database, { studentId: student.id, start: '2027-01-12T09:00' });
  const autosaver = new DraftAutosaver(stores, lesson.id, 'none');
  return {
    database,
    autosaver,
    changeText: (coveredText) =>
      autosaver.scheduleSave({ ...createEmptyNoteContent(), coveredText, status: 'held', isCharged: true }),
    listDraftTexts: async () =>
      (await listRows(database, noteDrafts)).map(({ content }) => content.coveredText),
  };
}

test('writes within a second while typing continues', async () => {
  const { changeText, listDraftTexts } = await createAutosaver();
  jest.useFakeTimers();
  registerCleanup(() => jest.useRealTimers());

  changeText('P');
  jest.advanceTimersByTime(500);
  changeText('Pa');
  jest.advanceTimersByTime(499);

  expect(await listDraftTexts()).toEqual(['Pa']);
});

test('does not increment the database revision', async () => {
  const { database, autosaver, changeText } = await createAutosaver();
  const initialRevision = database.databaseRevision;

  changeText('Past tense');
  await autosaver.flushDraft();

  expect(database.databaseRevision).toBe(initialRevision);
});

test('writes a failed change on the next flush', async () => {
  silenceWarnings();
  const { database, autosaver, changeText, listDraftTexts } = await createAutosaver();
  await database.read((handle) => handle.run('PRAGMA query_only = ON'));
  changeText('Past tense');
  await autosaver.flushDraft();
  expect(autosaver.status).toBe('failed');

  await database.read((handle) => handle.run('PRAGMA query_only = OFF'));
  await autosaver.flushDraft();

  expect(await listDraftTexts()).toEqual(['Past tense']);
});
