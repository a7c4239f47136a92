import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRows } from '../../../test/builders';
import { createLessonInProgress, findFieldValue, spyOnStatements } from '../../../test/lessonScreenHelpers';
import { answerDialog, pressButton, pressByRole, renderApp, typeText } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { listErrorTags } from '../../database/errorTags';
import { findNote } from '../../database/notes';
import { homework, noteDrafts } from '../../database/schema/notes';
import { navigationRef } from '../../navigation/navigationRef';

async function openEditor(lessonName = 'lesson') {
  const context = await createLessonInProgress();
  const lessonId = context[lessonName].id;
  const statementSpy = spyOnStatements(context);
  await renderApp(context, 'NoteEditor', { lessonId });
  await screen.findByRole('button', { name: 'Dictate' });
  return {
    context,
    statementSpy,
    reopenEditor: () => act(async () => navigationRef.navigate('NoteEditor', { lessonId })),
    readNote: () => context.database.read((handle) => findNote(handle, { lessonId })),
  };
}

test('saves the planned content and one tag in four taps from Today', async () => {
  const context = await createLessonInProgress();
  await renderApp(context);
  const taps = [
    ['button', 'Write note'],
    ['button', 'Same as planned'],
    ['checkbox', 'Fluency'],
    ['button', 'Save'],
  ];

  for (const [role, name] of taps) await pressByRole(role, name);

  await screen.findByText('Note saved');
  expect(taps).toHaveLength(4);
  expect(
    await context.database.read((handle) => findNote(handle, { lessonId: context.lesson.id })),
  ).toMatchObject({
    coveredText: 'Present perfect',
    errorTagIds: ['fluency'],
  });
});

test('renders one field for a keystroke', async () => {
  await openEditor();
  await typeText('Homework', 'P');
  await screen.findByText(/Draft saved/);
  // A component that renders gives its host elements new props objects.
  const listLabelledElements = () =>
    screen.root.findAll((element) => typeof element.type === 'string' && 'aria-label' in element.props);
  const initialProps = new Set(listLabelledElements().map((element) => element.props));

  await typeText('Homework', 'Pa');

  const renderedElements = listLabelledElements().filter((element) => !initialProps.has(element.props));
  expect(renderedElements.map((element) => element.props['aria-label'])).toEqual(['Homework']);
});

test('restores text, status and charge after leaving', async () => {
  const { reopenEditor } = await openEditor();
  await typeText('Other notes', 'Train strike');
  await pressByRole('radio', 'No-show');
  await act(async () => fireEvent(screen.getByRole('switch', { name: 'Charged' }), 'valueChange', true));

  await pressButton('Close');
  await reopenEditor();

  expect(await findFieldValue('Other notes')).toBe('Train strike');
  expect(screen.getByRole('radio', { name: 'No-show' })).toBeChecked();
  expect(await findFieldValue('Charged')).toBe(true);
});

test('turns the charge off for a cancellation', async () => {
  await openEditor();

  await pressByRole('radio', 'Cancelled');

  expect(await findFieldValue('Charged')).toBe(false);
});

test('writes the draft on backgrounding, without waiting for the timeout', async () => {
  const { context } = await openEditor();
  const input = screen.getByLabelText('Covered');
  const timeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  fireEvent.changeText(input, 'Past tense');
  timeoutSpy.mockRestore();

  await act(async () => context.services.appLifecycle.setIsInForeground(false));

  await screen.findByText(/Draft saved/);
  expect(await listRows(context.database, noteDrafts)).toMatchObject([
    { content: { coveredText: 'Past tense' } },
  ]);
});

test('discards a draft over a saved note', async () => {
  const { context } = await openEditor('previousLesson');
  await typeText('Covered', 'Something else');

  await pressButton('Discard changes');

  await screen.findByText('Back to the saved note');
  expect(await findFieldValue('Covered')).toBe('Irregular verbs');
  expect(await listRows(context.database, noteDrafts)).toEqual([]);
});

test('refuses a field past the limit and keeps its text', async () => {
  const { readNote } = await openEditor();
  await typeText('Covered', 'a'.repeat(20_005));

  await pressButton('Save');

  await screen.findByText('Not saved: each field holds up to 20,000 characters.');
  expect(screen.getByText('Up to 20,000 characters fit here. Remove 5 to save.')).toBeOnTheScreen();
  expect(await findFieldValue('Covered')).toHaveLength(20_005);
  expect(await readNote()).toBeNull();
});

test('keeps the text after a failed save and saves it on retry', async () => {
  silenceWarnings();
  const { statementSpy, readNote } = await openEditor();
  await typeText('Homework', 'Page 14');
  statementSpy.failingPattern = /insert into "homework"/;

  await pressButton('Save');
  await screen.findByText(/Couldn’t save\. What you typed is still here/);
  expect(await readNote()).toBeNull();
  statementSpy.failingPattern = null;
  await pressButton('Save');

  await screen.findByText('Note saved');
  expect(await readNote()).toMatchObject({ homeworkText: 'Page 14' });
});

test('asks before leaving when the draft cannot be written', async () => {
  silenceWarnings();
  const { statementSpy } = await openEditor();
  statementSpy.failingPattern = /insert into "note_drafts"/;
  await typeText('Covered', 'Past tense');
  await screen.findByText(/Draft not saved/);

  await pressButton('Close');
  await answerDialog('Keep editing');

  expect(await findFieldValue('Covered')).toBe('Past tense');
});

test('writes once for a double tap on Save', async () => {
  const { statementSpy } = await openEditor();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await screen.findByText('Note saved');
  expect(
    statementSpy.statements.filter((statement) => statement.startsWith('insert into "notes"')),
  ).toHaveLength(1);
});

test('offers the next due note after saving', async () => {
  const context = await createLessonInProgress();
  await context.addLesson('2027-01-11T18:00', { status: 'scheduled' });
  await renderApp(context, 'NoteEditor', { lessonId: context.lesson.id });

  await pressButton('Save');
  await pressButton('Next note');

  expect(await screen.findByText('Yesterday, 18:00–18:50')).toBeOnTheScreen();
});

test('saves the note before opening the follow-up', async () => {
  const { context, readNote } = await openEditor();
  await typeText('Covered', 'Past tense');

  await pressButton('Follow-up');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'MessagePreview',
      params: { kind: 'followUp', lessonId: context.lesson.id },
    }),
  );
  expect(await readNote()).toMatchObject({ coveredText: 'Past tense' });
});

test('ticks off earlier homework without losing typed text', async () => {
  const { context } = await openEditor();
  await typeText('Covered', 'Past tense');

  await pressByRole('checkbox', 'Page 12');

  await screen.findByText('Homework marked as done');
  expect(await listRows(context.database, homework)).toMatchObject([{ doneAtMs: expect.any(Number) }]);
  expect(await findFieldValue('Covered')).toBe('Past tense');
});

test('reveals the remaining tags with More', async () => {
  await openEditor();
  expect(screen.queryByRole('checkbox', { name: 'Spelling' })).toBeNull();

  await pressButton('More…');

  expect(screen.getByRole('checkbox', { name: 'Spelling' })).toBeOnTheScreen();
});

test.each([
  ['creates and selects a new tag', ' Phrasal  verbs ', 'Phrasal verbs', 16],
  ['selects an existing tag instead of duplicating it', 'spelling', 'Spelling', 15],
])('%s', async (_, typedLabel, name, tagCount) => {
  const { context } = await openEditor();

  await pressButton('New tag');
  await typeText('New tag', typedLabel);
  await pressButton('Add');

  expect(await screen.findByRole('checkbox', { name, checked: true })).toBeOnTheScreen();
  expect(await context.database.read(listErrorTags)).toHaveLength(tagCount);
});
