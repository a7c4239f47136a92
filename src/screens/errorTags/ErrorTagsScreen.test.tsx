import { screen } from '@testing-library/react-native';
import { createLessonInProgress } from '../../../test/lessonScreenHelpers';
import { pressButton, renderApp, typeText } from '../../../test/renderApp';
import { createErrorTag, listErrorTags, updateErrorTag } from '../../database/errorTags';

async function submitLabel(label) {
  await typeText('Name', label);
  await pressButton('Save');
}

test('adds a tag', async () => {
  await renderApp(await createLessonInProgress(), 'ErrorTags');

  await pressButton('New tag');
  await submitLabel('Phrasal verbs');

  await screen.findByText('Tag added');
  expect(screen.getByRole('button', { name: 'Phrasal verbs' })).toBeOnTheScreen();
});

test('refuses a duplicate label', async () => {
  await renderApp(await createLessonInProgress(), 'ErrorTags');

  await pressButton('New tag');
  await submitLabel(' ARTÍCLES');

  expect(await screen.findByText('You already have a tag with this name.')).toBeOnTheScreen();
});

test('renames a built-in tag', async () => {
  const context = await createLessonInProgress();
  await renderApp(context, 'ErrorTags');

  await pressButton('Articles');
  await pressButton('Rename');
  await submitLabel('A and the');

  await screen.findByText('Tag renamed');
  expect(await context.database.read(listErrorTags)).toContainEqual({
    id: 'articles',
    customLabel: 'A and the',
    isArchived: false,
  });
});

test('archives and restores a tag', async () => {
  const context = await createLessonInProgress();
  await renderApp(context, 'ErrorTags');

  await pressButton('Fluency');
  await pressButton(/^Archive/);
  await screen.findByRole('heading', { name: 'Archived' });
  await pressButton('Fluency');
  await pressButton('Restore');

  await screen.findByText('Tag restored');
  expect(await context.database.read(listErrorTags)).toContainEqual({
    id: 'fluency',
    customLabel: null,
    isArchived: false,
  });
});

test('undoes the deletion of an unused tag', async () => {
  const context = await createLessonInProgress();
  await context.database.write((handle) => createErrorTag(handle, { label: 'Idioms' }));
  await renderApp(context, 'ErrorTags');

  await pressButton('Idioms');
  await pressButton(/^Delete/);
  await screen.findByText('Tag deleted');
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Idioms' })).toBeOnTheScreen();
});

test('does not offer to delete a tag in use', async () => {
  const context = await createLessonInProgress();
  const { id } = await context.database.write((handle) => createErrorTag(handle, { label: 'Idioms' }));
  await context.addLesson('2027-01-04T10:00', { note: { errorTagIds: [id] } });
  await renderApp(context, 'ErrorTags');

  await pressButton('Idioms');

  await screen.findByRole('button', { name: /^Archive/ });
  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});

test('hides an archived tag from a new note', async () => {
  const context = await createLessonInProgress();
  await context.database.write((handle) => updateErrorTag(handle, { id: 'fluency', isArchived: true }));
  await renderApp(context, 'NoteEditor', { lessonId: context.lesson.id });

  await pressButton('More…');

  expect(screen.queryByRole('checkbox', { name: 'Fluency' })).toBeNull();
});
