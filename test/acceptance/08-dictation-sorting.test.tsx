import { screen, waitFor } from '@testing-library/react-native';
import { createLessonInProgress, findFieldValue } from '../lessonScreenHelpers';
import { pressButton, renderApp } from '../renderApp';

test('dictation fills covered, homework and plan', async () => {
  const transcript = 'we did past tense, homework page 12, next time subjunctive';
  const context = await createLessonInProgress();
  context.services.speechRecognizer.updateState({ transcript });
  await renderApp(context, 'NoteEditor', { lessonId: context.lesson.id });

  await pressButton('Dictate');
  await screen.findByText(transcript);
  await pressButton('Done');
  await pressButton('Add to note');

  await waitFor(() => expect(screen.queryByText('Check before adding')).toBeNull());
  expect(await findFieldValue('Covered')).toBe('We did past tense');
  expect(await findFieldValue('Homework')).toBe('Page 12');
  expect(await findFieldValue('Next time')).toBe('Subjunctive');
});
