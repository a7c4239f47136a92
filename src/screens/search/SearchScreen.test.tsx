import { screen } from '@testing-library/react-native';
import { insertLesson, insertNote, insertStudent } from '../../../test/builders';
import { createScreenTestContext, pressButton, renderApp, typeText } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

let context;
let lesson;

beforeEach(async () => {
  context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database);
  lesson = await insertLesson(context.database, { studentId, start: '2027-01-05T10:00', status: 'held' });
  await insertNote(context.database, lesson, { coveredText: 'El pretérito perfecto' });
});

test('highlights the matching word of a note', async () => {
  await renderApp(context, 'Search');

  await typeText('Search', 'preteri');

  expect(await screen.findByText('pretérito')).toHaveStyle({ fontWeight: '600' });
});

test('opens the note of a result', async () => {
  await renderApp(context, 'Search', { initialText: 'perfecto' });

  await pressButton(/perfecto/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'NoteEditor',
    params: { lessonId: lesson.id },
  });
});

test('continues a search that matches no name in the Students list', async () => {
  await renderApp(context, 'Main', { screen: 'Students' });
  await typeText('Search', 'perfecto');

  await pressButton('Search everywhere');

  expect(await screen.findByRole('button', { name: /El pretérito perfecto/ })).toBeOnTheScreen();
});
