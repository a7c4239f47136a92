import { insertPackage, listRows } from '../../test/builders';
import { createStudentHistory } from '../../test/createStudentHistory';
import { createTestContext, TEST_TIME } from '../../test/createTestContext';
import { createEmptyNoteContent } from '../domain/noteContent';
import { listBriefingPoints } from './briefing';
import { confirmLesson } from './confirmLessons';
import { listHomework, setHomeworkDone } from './homework';
import { replaceLessonTimer } from './lessonTimers';
import { findNoteState, saveNoteDraft } from './noteDrafts';
import { findNote } from './notes';
import { saveNote } from './saveNote';
import { lessons } from './schema/lessons';
import { lessonTimers } from './schema/lessonTimers';
import { noteDrafts } from './schema/notes';

const nowMs = Date.parse(TEST_TIME);

function createValues(overrides = {}) {
  return { values: { ...createEmptyNoteContent(), status: 'held', isCharged: true, ...overrides } };
}

async function createScheduledLesson() {
  const context = await createTestContext();
  const { student, addLesson } = await createStudentHistory(context);
  const lesson = await addLesson('2027-01-12T09:00', { status: 'scheduled' });
  const runQuery = (query, parameters = {}) =>
    context.database.write((handle) =>
      query(handle, { lessonId: lesson.id, studentId: student.id, nowMs, ...parameters }),
    );
  return { database: context.database, student, lesson, addLesson, runQuery };
}

describe('saveNote', () => {
  test('stores five text fields and the tags', async () => {
    const { runQuery } = await createScheduledLesson();
    const content = {
      coveredText: 'Past tense',
      errorsText: '“goed” <b>&',
      homeworkText: 'Page 12',
      planText: '未来形',
      otherNotesText: "'; drop table notes",
      errorTagIds: ['articles'],
    };

    await runQuery(saveNote, createValues(content));

    expect(await runQuery(findNote)).toMatchObject(content);
  });

  test('confirms the lesson and resolves its note', async () => {
    const { database, runQuery } = await createScheduledLesson();

    await runQuery(saveNote, createValues({ status: 'noShow', isCharged: true }));

    expect(await listRows(database, lessons)).toMatchObject([
      { status: 'noShow', isCharged: true, isNoteResolved: true, confirmedAtMs: nowMs },
    ]);
  });

  test('uses package credit', async () => {
    const { database, student, runQuery } = await createScheduledLesson();
    const lessonPackage = await insertPackage(database, { studentId: student.id });

    await runQuery(saveNote, createValues());

    expect(await listRows(database, lessons)).toMatchObject([{ packageId: lessonPackage.id }]);
  });

  test('replaces the tags of a saved note', async () => {
    const { runQuery } = await createScheduledLesson();
    await runQuery(saveNote, createValues({ errorTagIds: ['articles'] }));

    await runQuery(saveNote, createValues({ errorTagIds: ['gender'] }));

    expect((await runQuery(findNote)).errorTagIds).toEqual(['gender']);
  });

  test('updates the one homework record and keeps it done', async () => {
    const { runQuery } = await createScheduledLesson();
    await runQuery(saveNote, createValues({ homeworkText: 'Page 12' }));
    await runQuery(setHomeworkDone, { isDone: true });

    await runQuery(saveNote, createValues({ homeworkText: 'Page 13' }));

    expect(await runQuery(listHomework)).toMatchObject([{ text: 'Page 13', state: 'done' }]);
  });

  test('removes the homework record when its text is cleared', async () => {
    const { runQuery } = await createScheduledLesson();
    await runQuery(saveNote, createValues({ homeworkText: 'Page 12' }));

    await runQuery(saveNote, createValues({ homeworkText: ' \n' }));

    expect(await runQuery(listHomework)).toEqual([]);
  });

  test('keeps other notes out of the briefing points, which are printed and shared', async () => {
    const { addLesson, runQuery } = await createScheduledLesson();
    const nextLesson = await addLesson('2027-01-19T09:00', { status: 'scheduled' });
    await runQuery(saveNote, createValues({ coveredText: 'Past tense', otherNotesText: 'Pays late' }));

    const points = await runQuery(listBriefingPoints, { lessonIds: [nextLesson.id] });

    expect(JSON.stringify(points.get(nextLesson.id))).not.toContain('Pays late');
  });

  test('accepts 20,000 characters', async () => {
    const { runQuery } = await createScheduledLesson();

    await runQuery(saveNote, createValues({ planText: 'a'.repeat(20_000) }));

    expect((await runQuery(findNote)).planText).toHaveLength(20_000);
  });

  test('refuses 20,001 characters', async () => {
    const { runQuery } = await createScheduledLesson();

    await expect(runQuery(saveNote, createValues({ planText: 'a'.repeat(20_001) }))).rejects.toThrow(
      'planText length 20001 exceeds 20000',
    );
  });

  test('deletes the draft', async () => {
    const { database, runQuery } = await createScheduledLesson();
    await runQuery(saveNoteDraft, createValues({ coveredText: 'Past' }));

    await runQuery(saveNote, createValues({ coveredText: 'Past tense' }));

    expect(await listRows(database, noteDrafts)).toEqual([]);
  });

  test.each([
    ['ends a timer in overtime', nowMs - 1, 0],
    ['keeps a timer that is counting down', nowMs + 1, 1],
  ])('%s', async (_, endTimeMs, timerCount) => {
    const { database, lesson, runQuery } = await createScheduledLesson();
    await runQuery(replaceLessonTimer, { timer: { lessonId: lesson.id, durationMs: 1000, endTimeMs } });

    await runQuery(saveNote, createValues());

    expect(await listRows(database, lessonTimers)).toHaveLength(timerCount);
  });
});

describe('a draft', () => {
  test('changes no status, charge or homework', async () => {
    const { database, lesson, runQuery } = await createScheduledLesson();

    await runQuery(saveNoteDraft, createValues({ homeworkText: 'Page 12', status: 'noShow' }));

    expect(await listRows(database, lessons)).toEqual([lesson]);
    expect(await runQuery(listHomework)).toEqual([]);
  });

  test('keeps its status and charge', async () => {
    const { runQuery } = await createScheduledLesson();

    await runQuery(saveNoteDraft, createValues({ status: 'noShow', isCharged: true }));

    expect((await runQuery(findNoteState)).draftValues).toMatchObject({ status: 'noShow', isCharged: true });
  });

  test('takes a status that is confirmed later', async () => {
    const { runQuery } = await createScheduledLesson();
    await runQuery(saveNoteDraft, createValues({ coveredText: 'Past tense' }));

    await runQuery(confirmLesson, { status: 'cancelled', isCharged: false });

    expect((await runQuery(findNoteState)).draftValues).toMatchObject({
      coveredText: 'Past tense',
      status: 'cancelled',
      isCharged: false,
    });
  });

  test('is deleted when it equals the saved note again', async () => {
    const { runQuery } = await createScheduledLesson();
    await runQuery(saveNote, createValues({ coveredText: 'Past tense' }));
    await runQuery(saveNoteDraft, createValues({ coveredText: 'Past' }));

    await runQuery(saveNoteDraft, createValues({ coveredText: 'Past tense ' }));

    expect((await runQuery(findNoteState)).draftValues).toBeNull();
  });
});
