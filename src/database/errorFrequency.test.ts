import { createStudentHistory } from '../../test/createStudentHistory';
import { createTestContext, TEST_TIME } from '../../test/createTestContext';
import { getErrorFrequencies } from './errorFrequency';

/** `tagIdsByLesson` is in chronological order. */
async function getFrequencies(tagIdsByLesson, status = 'held') {
  const context = await createTestContext();
  const { student, addLesson } = await createStudentHistory(context);
  for (const [index, errorTagIds] of tagIdsByLesson.entries())
    await addLesson(`2026-12-${10 + index}T10:00`, { status, note: { errorTagIds } });
  return context.database.read((handle) =>
    getErrorFrequencies(handle, { studentId: student.id, nowMs: Date.parse(TEST_TIME) }),
  );
}

test('counts the last five held lessons and the five before them', async () => {
  const result = await getFrequencies([
    ['fluency'],
    ...[['gender'], ['gender', 'articles'], [], [], []],
    ...[['articles'], [], ['articles'], [], []],
  ]);

  expect(result).toMatchObject({
    lessonCount: 5,
    previousLessonCount: 5,
    frequencies: [
      { errorTag: { id: 'articles' }, count: 2, previousCount: 1 },
      { errorTag: { id: 'gender' }, count: 0, previousCount: 2 },
    ],
  });
});

test('gives a tie to the most recent tag', async () => {
  const { frequencies } = await getFrequencies([['verbTenses'], ['fluency']]);

  expect(frequencies.map(({ errorTag }) => errorTag.id)).toEqual(['fluency', 'verbTenses']);
});

test('counts lessons that have no tags', async () => {
  expect(await getFrequencies([[], []])).toEqual({ lessonCount: 2, previousLessonCount: 0, frequencies: [] });
});

test('ignores cancelled lessons', async () => {
  expect(await getFrequencies([['gender']], 'cancelled')).toMatchObject({ lessonCount: 0, frequencies: [] });
});
