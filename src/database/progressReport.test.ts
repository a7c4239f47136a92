import { insertLesson, insertNote, insertStudent } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { findProgressReport } from './progressReport';
import { homework } from './schema/notes';

async function createReportContext() {
  const { database, stores } = await createTestContext();
  const { id: studentId } = await insertStudent(database, { notes: 'SECRET' });
  return {
    database,
    async addLesson(start, { status = 'held', ...note } = {}) {
      await insertNote(database, await insertLesson(database, { studentId, start, status }), note);
    },
    readReport: () =>
      database.read((handle) =>
        findProgressReport(handle, {
          studentId,
          startDate: '2026-12-01',
          endDate: '2026-12-31',
          nowMs: stores.clock.nowMs,
        }),
      ),
  };
}

test('counts the held lessons from the first day of the range to the last', async () => {
  const { addLesson, readReport } = await createReportContext();
  for (const start of ['2026-11-30T23:00', '2026-12-01T00:00', '2026-12-31T23:30', '2027-01-01T00:30'])
    await addLesson(start);
  await addLesson('2026-12-15T10:00', { status: 'noShow' });

  expect(await readReport()).toMatchObject({
    lessonCount: 2,
    totalMinutes: 100,
    firstLessonDate: '2026-11-30',
  });
});

test('does not count homework that is not due yet', async () => {
  const { database, addLesson, readReport } = await createReportContext();
  await addLesson('2026-12-01T10:00', { homeworkText: 'Done' });
  await database.write((handle) => handle.update(homework).set({ doneAtMs: 1 }));
  await addLesson('2026-12-08T10:00', { homeworkText: 'To review' });
  await addLesson('2026-12-15T10:00', { homeworkText: 'Open' });

  expect(await readReport()).toMatchObject({ doneHomeworkCount: 1, dueHomeworkCount: 2 });
});

test('takes the next step from the last note in the range', async () => {
  const { addLesson, readReport } = await createReportContext();
  await addLesson('2026-12-01T10:00', { planText: 'Earlier' });
  await addLesson('2026-12-08T10:00', { planText: 'Last' });
  await addLesson('2027-01-05T10:00', { planText: 'Outside' });

  expect((await readReport()).planText).toBe('Last');
});

test('holds no private notes', async () => {
  const { addLesson, readReport } = await createReportContext();
  await addLesson('2026-12-01T10:00', { coveredText: 'Articles', otherNotesText: 'SECRET' });

  expect(JSON.stringify(await readReport())).not.toContain('SECRET');
});
