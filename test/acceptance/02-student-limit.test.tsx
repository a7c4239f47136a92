import { screen } from '@testing-library/react-native';
import { students } from '../../src/database/schema/students';
import { insertStudent, listRows } from '../builders';
import {
  answerDialog,
  createScreenTestContext,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../renderApp';
import { navigationRef } from '../../src/navigation/navigationRef';

async function addStudent(name) {
  await pressButton('Add student');
  await typeText('Name', name);
  await pressButton('Save');
}

test('a sixth student opens Unlock, and is saved after another is archived', async () => {
  const context = await createScreenTestContext();
  for (const name of ['Ana', 'Bruno', 'Chloé', 'Dmitri', 'Emma'])
    await insertStudent(context.database, { name });
  await renderApp(context, 'Main', { screen: 'Students' });

  await addStudent('Farid');

  expect(navigationRef.getCurrentRoute().name).toBe('Unlock');
  expect(await listRows(context.database, students)).toHaveLength(5);

  await pressButton('Close');
  await pressButton('Close');
  await answerDialog('Discard');
  await pressButton('More actions');
  await pressButton(/Archive a student/);
  await pressByRole('radio', 'Ana');
  await screen.findByText('4 of 5');
  await addStudent('Farid');

  expect(await screen.findByRole('button', { name: /Farid/ })).toBeOnTheScreen();
  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
});
