import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createLessonInProgress } from '../lessonScreenHelpers';
import { pressButton, renderApp, setClock } from '../renderApp';

test('open homework shows under "To review" when the next lesson ends and is marked held', async () => {
  const context = await createLessonInProgress();
  await renderApp(context, 'StudentDetail', { studentId: context.student.id, tab: 'homework' });
  await screen.findByRole('checkbox', { name: /Page 12/ });
  expect(screen.queryByRole('heading', { name: 'To review' })).toBeNull();

  await setClock(context, '2027-01-12T10:51');
  await act(async () => navigationRef.navigate('NoteEditor', { lessonId: context.lesson.id }));
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'To review' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Page 12/ })).not.toBeChecked();
});
