import { insertLesson, insertNote, insertStudent } from '../../test/builders';
import { createTestContext, TEST_TIME } from '../../test/createTestContext';
import { getTimeline } from './timeline';

let database;
let studentId;

beforeEach(async () => {
  ({ database } = await createTestContext());
  studentId = (await insertStudent(database)).id;
});

function readTimeline(limit = 20) {
  return database.read((handle) => getTimeline(handle, { studentId, nowMs: Date.parse(TEST_TIME), limit }));
}

test('returns the most recent lessons up to the limit', async () => {
  for (const day of ['05', '07', '06'])
    await insertLesson(database, { studentId, start: `2027-01-${day}T10:00` });

  expect(await readTimeline(2)).toMatchObject({
    entries: [{ localDate: '2027-01-07' }, { localDate: '2027-01-06' }],
    hasMoreEntries: true,
  });
});

test('treats a lesson in progress as the next lesson', async () => {
  await insertLesson(database, { studentId, start: '2027-01-12T10:00' });
  await insertLesson(database, { studentId, start: '2027-01-19T10:00' });

  expect(await readTimeline()).toMatchObject({ nextLesson: { localDate: '2027-01-12' }, entries: [] });
});

test('lists a note that was saved before its lesson ended', async () => {
  const lesson = await insertLesson(database, { studentId, start: '2027-01-12T10:00', status: 'held' });
  await insertNote(database, lesson, { coveredText: 'Past tense', errorTagIds: ['articles'] });

  expect(await readTimeline()).toMatchObject({
    nextLesson: null,
    entries: [{ previewText: 'Past tense', errorTags: [{ id: 'articles' }] }],
  });
});

test('previews another field when the covered text is empty', async () => {
  const lesson = await insertLesson(database, { studentId, start: '2027-01-05T10:00', status: 'held' });
  await insertNote(database, lesson, { planText: 'Subjunctive' });

  expect((await readTimeline()).entries).toMatchObject([{ previewText: 'Subjunctive' }]);
});
