import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { insertStudent } from '../builders';
import {
  answerDialog,
  createScreenTestContext,
  openDrawerScreen,
  pressButton,
  renderApp,
} from '../renderApp';

test('a deleted student returns after restoring a backup', async () => {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database, { name: 'Lucía Ortega' });
  await context.stores.backups.createManualBackup();
  await renderApp(context, 'StudentForm', { studentId });
  await pressButton('Delete student');
  await answerDialog('Delete');
  await screen.findByText('Lucía Ortega deleted');

  await act(async () => navigationRef.navigate('Backups'));
  await pressButton(/Manual/);
  await pressButton(/See what it holds/);
  await answerDialog('Restore');
  await screen.findByText('Backup restored');
  await openDrawerScreen('Students');

  expect(await screen.findByText('Lucía Ortega')).toBeOnTheScreen();
});
