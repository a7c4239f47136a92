import { createStudentHistory } from '../../test/createStudentHistory';
import { createTestContext, TEST_TIME } from '../../test/createTestContext';
import { listLessonPlans } from './briefing';
import { findBriefing, findLessonNote } from './lessonViews';

async function createBriefingContext() {
  const context = await createTestContext();
  const { addLesson } = await createStudentHistory(context);
  const lesson = await addLesson('2027-01-12T10:00', { status: 'scheduled' });
  const readQuery = (query) =>
    context.database.read((handle) =>
      query(handle, { lessonId: lesson.id, lessonIds: [lesson.id], nowMs: Date.parse(TEST_TIME) }),
    );
  return { addLesson, lesson, readQuery };
}

test('uses the latest held lesson that has content', async () => {
  const { addLesson, readQuery } = await createBriefingContext();
  await addLesson('2027-01-01T10:00', { note: { coveredText: 'Older' } });
  await addLesson('2027-01-02T10:00', {
    note: { coveredText: 'Past tense', errorsText: 'goed', planText: 'Future' },
  });
  await addLesson('2027-01-03T10:00');
  await addLesson('2027-01-04T10:00', { note: { otherNotesText: 'Private' } });
  await addLesson('2027-01-05T10:00', { status: 'cancelled', note: { coveredText: 'Cancelled' } });
  await addLesson('2027-01-19T10:00', { note: { coveredText: 'Later' } });

  expect(await readQuery(findBriefing)).toMatchObject({
    previousLesson: { localDate: '2027-01-02', coveredText: 'Past tense', errorsText: 'goed' },
    planText: 'Future',
  });
});

test('does not offer the plan that the last lesson already followed', async () => {
  const { addLesson, readQuery } = await createBriefingContext();
  await addLesson('2027-01-01T10:00', { note: { planText: 'Future' } });
  await addLesson('2027-01-05T10:00', { note: { coveredText: 'Future' } });

  expect(await readQuery(listLessonPlans)).toEqual(new Map());
});

test('maps a lesson to its plan', async () => {
  const { addLesson, lesson, readQuery } = await createBriefingContext();
  await addLesson('2027-01-05T10:00', { note: { planText: 'Future' } });

  expect(await readQuery(listLessonPlans)).toEqual(new Map([[lesson.id, 'Future']]));
});

test('lists open and to-review homework of earlier lessons', async () => {
  const { addLesson, readQuery } = await createBriefingContext();
  await addLesson('2027-01-01T10:00', { note: { homeworkText: 'Story' } });
  await addLesson('2027-01-05T10:00', { note: { homeworkText: 'Page 12' } });
  await addLesson('2027-01-19T10:00', { note: { homeworkText: 'Later' } });

  expect((await readQuery(findBriefing)).pendingHomework).toMatchObject([
    { text: 'Page 12', state: 'open' },
    { text: 'Story', state: 'toReview' },
  ]);
});

test('lists five homework items and counts all', async () => {
  const { addLesson, readQuery } = await createBriefingContext();
  for (let day = 1; day <= 7; day += 1)
    await addLesson(`2027-01-0${day}T10:00`, { note: { homeworkText: `${day}` } });

  const { pendingHomework, pendingHomeworkCount } = await readQuery(findBriefing);

  expect(pendingHomework.map(({ text }) => text)).toEqual(['7', '6', '5', '4', '3']);
  expect(pendingHomeworkCount).toBe(7);
});

test('ranks the top three errors, with ties going to the most recent', async () => {
  const { addLesson, readQuery } = await createBriefingContext();
  await addLesson('2027-01-01T10:00', { note: { errorTagIds: ['verbTenses', 'gender'] } });
  await addLesson('2027-01-02T10:00', { note: { errorTagIds: ['articles', 'gender'] } });
  await addLesson('2027-01-03T10:00', { note: { errorTagIds: ['fluency'] } });

  expect((await readQuery(findBriefing)).topErrors).toMatchObject([
    { errorTag: { id: 'gender' }, count: 2 },
    { errorTag: { id: 'fluency' }, count: 1 },
    { errorTag: { id: 'articles' }, count: 1 },
  ]);
});

test('numbers the lesson without cancellations and no-shows', async () => {
  const { addLesson, readQuery } = await createBriefingContext();
  for (const status of ['held', 'scheduled', 'cancelled', 'noShow'])
    await addLesson('2027-01-05T10:00', { status });

  expect((await readQuery(findBriefing)).lessonNumber).toBe(3);
});

test('puts the frequent tags of the student first', async () => {
  const { addLesson, readQuery } = await createBriefingContext();
  await addLesson('2027-01-05T10:00', { note: { errorTagIds: ['fluency'] } });

  const { errorTags } = await readQuery(findLessonNote);

  expect(errorTags.slice(0, 2).map(({ id }) => id)).toEqual(['fluency', 'verbTenses']);
});
