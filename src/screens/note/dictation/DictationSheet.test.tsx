import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRows } from '../../../../test/builders';
import { createLessonInProgress, findFieldValue } from '../../../../test/lessonScreenHelpers';
import { pressButton, pressByRole, renderApp, typeText } from '../../../../test/renderApp';
import { noteDrafts } from '../../../database/schema/notes';
import { getSettings } from '../../../database/settings';

async function openEditor(speechState) {
  const context = await createLessonInProgress();
  context.services.speechRecognizer.updateState(speechState);
  await renderApp(context, 'NoteEditor', { lessonId: context.lesson.id });
  await screen.findByLabelText('Covered');
  return context;
}

async function dictateAndInsert(transcript) {
  await pressButton('Dictate');
  await screen.findByText(transcript);
  await pressButton('Done');
  await pressButton('Add to note');
  await waitFor(() => expect(screen.queryByText('Check before adding')).toBeNull());
}

test('appends to typed text, ticks the spoken tags and saves a draft', async () => {
  const transcript = 'a role-play, mistakes spelling';
  const { database } = await openEditor({ transcript });
  await typeText('Covered', 'Warm-up');

  await dictateAndInsert(transcript);

  expect(await findFieldValue('Covered')).toBe('Warm-up\nA role-play');
  await waitFor(async () =>
    expect(await listRows(database, noteDrafts)).toMatchObject([
      { content: { coveredText: 'Warm-up\nA role-play', errorsText: 'Spelling', errorTagIds: ['spelling'] } },
    ]),
  );
});

test('stores the chosen language and recognizes tag labels in it', async () => {
  const { services, database } = await openEditor({ transcript: '' });
  await pressButton('Dictate');

  await pressByRole('radio', 'Español');
  await waitFor(() => expect(services.speechRecognizer.activeRequest?.localeTag).toBe('es-ES'));
  await act(async () => services.speechRecognizer.emitResult({ text: 'errores de género', isFinal: false }));
  await pressButton('Done');

  expect(await screen.findByRole('checkbox', { name: 'Gender', checked: true })).toBeOnTheScreen();
  expect(await database.read(getSettings)).toMatchObject({ dictationLanguage: 'es' });
});

test('turns the microphone off and offers the text when the sheet is dismissed', async () => {
  const { services } = await openEditor({ transcript: 'past tense' });
  await pressButton('Dictate');
  await screen.findByText('past tense');

  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)));
  await screen.findByText('Dictation not added');
  await pressButton('Add to note');

  expect(services.speechRecognizer.activeRequest).toBeNull();
  expect(await findFieldValue('Covered')).toBe('Past tense');
});

test('stops listening in the background and keeps the transcript', async () => {
  const { services } = await openEditor({ transcript: 'past tense' });
  await pressButton('Dictate');
  await screen.findByText('past tense');

  await act(async () => services.appLifecycle.setIsInForeground(false));

  await screen.findByRole('button', { name: 'Keep talking' });
  expect(screen.getByText('past tense')).toBeOnTheScreen();
});

test('hides the microphone without an on-device model', async () => {
  const { services } = await openEditor({});
  await screen.findByRole('button', { name: 'Dictate' });

  services.speechRecognizer.updateState({ installedLocales: [] });
  await act(async () => services.appLifecycle.setIsInForeground(false));
  await act(async () => services.appLifecycle.setIsInForeground(true));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull());
});

test('offers the system settings for a denied microphone', async () => {
  const { services } = await openEditor({});
  services.permissions.setStatus('microphone', 'blocked');

  await pressButton('Dictate');
  await screen.findByText('The microphone is off');
  await pressButton('Open Settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
});
