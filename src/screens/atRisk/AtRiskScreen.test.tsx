import { screen } from '@testing-library/react-native';
import { insertLesson, insertStudent } from '../../../test/builders';
import { createScreenTestContext, pressButton, renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

let studentId;

beforeEach(async () => {
  const context = await createScreenTestContext();
  const messageOpenedAtMs = Date.parse('2027-01-09T18:00');
  studentId = (await insertStudent(context.database, { name: 'Marco', messageOpenedAtMs })).id;
  await insertLesson(context.database, { studentId, start: '2026-12-13T10:00', status: 'held' });
  await renderApp(context, 'Main', { screen: 'AtRisk' });
});

test('shows when a message was last opened', async () => {
  expect(await screen.findByText('You opened a message 3 days ago')).toBeOnTheScreen();
});

test('opens the win-back message', async () => {
  await pressButton('Message Marco');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'MessagePreview',
    params: { kind: 'winBack', studentId },
  });
});

test('snoozes a student for 30 days', async () => {
  await pressButton('Snooze Marco');

  expect(await screen.findByRole('heading', { name: 'Snoozed' })).toBeOnTheScreen();
  expect(screen.getAllByText('Snoozed until 11 Feb')).not.toHaveLength(0);
});

test('returns the student to their section on Undo', async () => {
  await pressButton('Snooze Marco');
  await screen.findByRole('heading', { name: 'Snoozed' });

  await pressButton('Undo');

  expect(await screen.findByRole('heading', { name: 'Left after one lesson' })).toBeOnTheScreen();
});
