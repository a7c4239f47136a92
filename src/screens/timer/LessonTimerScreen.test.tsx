import { act, screen, waitFor } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { listRows } from '../../../test/builders';
import { createLessonInProgress, spyOnStatements } from '../../../test/lessonScreenHelpers';
import { pressButton, pressByRole, renderApp, setClock } from '../../../test/renderApp';
import { lessonTimers } from '../../database/schema/lessonTimers';
import { navigationRef } from '../../navigation/navigationRef';

async function openTimer() {
  const context = await createLessonInProgress();
  const statementSpy = spyOnStatements(context);
  await renderApp(context, 'LessonTimer', { lessonId: context.lesson.id });
  await screen.findByText('32:00');
  return { ...context, statementSpy };
}

test('runs no query for a tick', async () => {
  const context = await openTimer();
  const { statements } = context.statementSpy;
  // Waits for the startup jobs, which also run statements.
  while (statements.splice(0).length > 0) await sleep(1000);

  await setClock(context, '2027-01-12T10:18:14');

  await screen.findByText('31:46');
  expect(statements).toEqual([]);
});

test('holds the countdown while paused', async () => {
  const context = await openTimer();
  await pressButton('Pause');
  await screen.findByText('Paused');

  await setClock(context, '2027-01-12T10:23');
  await pressButton('Resume');

  await screen.findByText('Ends at 10:55');
  expect(screen.getByText('32:00')).toBeOnTheScreen();
});

test('counts overtime', async () => {
  const context = await openTimer();

  await setClock(context, '2027-01-12T10:52:10');

  expect(await screen.findByText('+2:10')).toBeOnTheScreen();
});

test('keeps the screen awake until it is minimized', async () => {
  const { services } = await openTimer();
  await waitFor(() => expect(services.keepAwake.isKeptAwake).toBe(true));

  await pressButton('Minimise');

  await waitFor(() => expect(services.keepAwake.isKeptAwake).toBe(false));
});

test('lets the screen sleep when a forgotten timer expires', async () => {
  const context = await openTimer();

  await setClock(context, '2027-01-12T11:20');

  await screen.findByText('This lesson is over');
  expect(context.services.keepAwake.isKeptAwake).toBe(false);
});

test('ends into the note editor with the tapped tags', async () => {
  const { database } = await openTimer();
  await pressByRole('checkbox', 'Prepositions');

  await pressButton('End lesson');

  await screen.findByLabelText('Covered');
  expect(screen.getByRole('checkbox', { name: 'Prepositions' })).toBeChecked();
  expect(await listRows(database, lessonTimers)).toEqual([]);
});

test('adds a tapped tag to an editor that is open underneath', async () => {
  const context = await createLessonInProgress();
  const routeParams = { lessonId: context.lesson.id };
  await renderApp(context, 'NoteEditor', routeParams);
  await screen.findByLabelText('Covered');
  await act(async () => navigationRef.navigate('LessonTimer', routeParams));
  await screen.findByText('32:00');

  await pressByRole('checkbox', 'Prepositions');
  await pressButton('Minimise');

  await screen.findByLabelText('Covered');
  expect(await screen.findByRole('checkbox', { name: 'Prepositions', checked: true })).toBeOnTheScreen();
});
