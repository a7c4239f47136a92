import { screen } from '@testing-library/react-native';
import { insertLesson, insertStudent } from '../builders';
import { createScreenTestContext, openDrawerScreen, renderApp } from '../renderApp';

test('lists an active student whose last lesson was 30 days ago', async () => {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database, { name: 'Marco Bianchi' });
  await insertLesson(context.database, { studentId, start: '2026-12-06T10:00', status: 'held' });
  await insertLesson(context.database, { studentId, start: '2026-12-13T10:00', status: 'held' });
  await renderApp(context);

  await openDrawerScreen(/At risk/);

  expect(await screen.findByRole('button', { name: '30 days' })).toHaveTextContent(/Marco Bianchi/);
});
