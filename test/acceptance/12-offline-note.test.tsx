import { screen } from '@testing-library/react-native';
import { Socket } from 'node:net';
import { findNote } from '../../src/database/notes';
import { registerCleanup } from '../cleanup';
import { createLessonInProgress } from '../lessonScreenHelpers';
import { pressButton, renderApp, typeText } from '../renderApp';

test('a note saves without a network and shows no error', async () => {
  const connectSpy = jest.spyOn(Socket.prototype, 'connect').mockImplementation(() => {
    throw new Error('ENETDOWN');
  });
  registerCleanup(() => connectSpy.mockRestore());
  const context = await createLessonInProgress();
  await renderApp(context);

  await pressButton('Write note');
  await typeText('Covered', 'Past tense');
  await pressButton('Save');

  await screen.findByText('Note saved');
  const note = await context.database.read((handle) => findNote(handle, { lessonId: context.lesson.id }));
  expect(note.coveredText).toBe('Past tense');
  expect(context.services.haptics.playedFeedback).not.toContain('error');
  expect(connectSpy).not.toHaveBeenCalled();
});
