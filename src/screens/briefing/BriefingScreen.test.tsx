import { screen, waitFor } from '@testing-library/react-native';
import { createLessonInProgress } from '../../../test/lessonScreenHelpers';
import { pressButton, pressByRole, renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

async function openBriefing(studentOverrides = {}) {
  const context = await createLessonInProgress(studentOverrides);
  await renderApp(context, 'Briefing', { lessonId: context.lesson.id });
  await screen.findByText('Plan for today');
  return context;
}

test('shows the briefing points, level and goal, and no private notes', async () => {
  await openBriefing({ level: 'B1', goal: 'Pass the exam' });

  for (const text of [
    'Today, 10:00–10:50 · Lesson 2',
    'Level B1',
    'Pass the exam',
    'Present perfect',
    /^Last lesson · Tue,? 5 Jan$/,
    'Irregular verbs',
    'Page 12',
    'Fluency',
    'goed → went',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('Pays late')).toBeNull();
});

test('opens the meeting link', async () => {
  const { services } = await openBriefing({ meetingUrl: 'https://meet.example.com/abc' });

  await pressButton('Join video call');

  expect([...services.links.openedUrls]).toEqual(['https://meet.example.com/abc']);
});

test('has no Join button for a link that is not http or https', async () => {
  await openBriefing({ meetingUrl: 'tel:5550100' });

  expect(screen.queryByRole('button', { name: 'Join video call' })).toBeNull();
});

test('undoes ticking off homework', async () => {
  await openBriefing();
  await pressByRole('checkbox', 'Page 12');
  await waitFor(() => expect(screen.queryByText('Page 12')).toBeNull());

  await pressButton('Undo');

  expect(await screen.findByRole('checkbox', { name: 'Page 12' })).not.toBeChecked();
});

test('opens the student from the heading', async () => {
  const { student } = await openBriefing();

  await pressButton(/Lucía Ortega/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'StudentDetail',
    params: { studentId: student.id },
  });
});

test('has a state for a first lesson', async () => {
  const context = await createLessonInProgress();

  await renderApp(context, 'Briefing', { lessonId: context.previousLesson.id });

  expect(await screen.findByText('Your first lesson together')).toBeOnTheScreen();
});

test('does not ask for a note on a first lesson that has one', async () => {
  const context = await createLessonInProgress();

  await renderApp(context, 'Briefing', { lessonId: context.previousLesson.id });

  expect(
    await screen.findByText('The note from this lesson will appear in the next briefing.'),
  ).toBeOnTheScreen();
});

test.each(['Briefing', 'NoteEditor', 'LessonTimer'])(
  '%s has a state for a deleted lesson',
  async (routeName) => {
    await renderApp(await createLessonInProgress(), routeName, { lessonId: 'deleted' });

    expect(await screen.findByText('This lesson is gone')).toBeOnTheScreen();
  },
);
