import { createStudentHistory } from '../../test/createStudentHistory';
import { createTestContext, TEST_TIME } from '../../test/createTestContext';
import { listHomework, setHomeworkDone } from './homework';

async function createHomework() {
  const context = await createTestContext();
  const { student, addLesson } = await createStudentHistory(context);
  const lesson = await addLesson('2027-01-05T10:00', { note: { homeworkText: 'Page 12' } });
  const listStates = async (time = TEST_TIME, filter = {}) => {
    const items = await context.database.read((handle) =>
      listHomework(handle, { studentId: student.id, nowMs: Date.parse(time), ...filter }),
    );
    return items.map(({ text, state }) => `${text}: ${state}`);
  };
  const setIsDone = (isDone) =>
    context.database.write((handle) => setHomeworkDone(handle, { lessonId: lesson.id, isDone, nowMs: 1 }));
  return { context, addLesson, listStates, setIsDone };
}

test('is open after its own lesson ends', async () => {
  const { listStates } = await createHomework();

  expect(await listStates()).toEqual(['Page 12: open']);
});

test('moves to review by time alone when a later held lesson ends', async () => {
  const { addLesson, listStates } = await createHomework();
  await addLesson('2027-01-12T10:00');

  expect(await listStates('2027-01-12T10:49')).toEqual(['Page 12: open']);
  expect(await listStates('2027-01-12T10:50')).toEqual(['Page 12: toReview']);
});

test('moves only the homework of earlier lessons', async () => {
  const { addLesson, listStates } = await createHomework();
  await addLesson('2027-01-08T10:00', { note: { homeworkText: 'Page 14' } });

  expect(await listStates()).toEqual(['Page 14: open', 'Page 12: toReview']);
});

test.each(['cancelled', 'noShow', 'scheduled'])('stays open after a %s lesson', async (status) => {
  const { addLesson, listStates } = await createHomework();
  await addLesson('2027-01-08T10:00', { status });

  expect(await listStates()).toEqual(['Page 12: open']);
});

test('stays open after the lesson of another student', async () => {
  const { context, listStates } = await createHomework();
  const otherHistory = await createStudentHistory(context, { name: 'Kenji Sato' });
  await otherHistory.addLesson('2027-01-08T10:00');

  expect(await listStates()).toEqual(['Page 12: open']);
});

test('returns to its derived state when done is undone', async () => {
  const { addLesson, listStates, setIsDone } = await createHomework();
  await addLesson('2027-01-08T10:00');
  await setIsDone(true);

  await setIsDone(false);

  expect(await listStates()).toEqual(['Page 12: toReview']);
});

test.each([
  [['done'], ['Page 12: done']],
  [['open', 'toReview'], ['Page 14: open']],
])('filters by the states %j', async (states, expectedStates) => {
  const { addLesson, listStates, setIsDone } = await createHomework();
  await addLesson('2027-01-08T10:00', { note: { homeworkText: 'Page 14' } });
  await setIsDone(true);

  expect(await listStates(TEST_TIME, { states })).toEqual(expectedStates);
});
