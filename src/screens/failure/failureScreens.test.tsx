import { act, screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { insertStudent } from '../../../test/builders';
import { registerCleanup } from '../../../test/cleanup';
import {
  answerDialog,
  createScreenTestContext,
  mountApp,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { DATABASE_FILE_NAME } from '../../database/openDatabase';
import { navigationRef } from '../../navigation/navigationRef';

async function mountWithEditedDatabase(editFile: (path: string) => void) {
  silenceWarnings();
  const context = await createScreenTestContext();
  await insertStudent(context.database);
  await context.stores.backups.createManualBackup();
  await context.database.close();
  editFile(join(context.rootDirectory, DATABASE_FILE_NAME));
  mountApp(context);
  return context;
}

function overwriteFile(path: string) {
  writeFileSync(path, 'unreadable contents');
}

describe('database error screen', () => {
  test('asks for an update when the database is from a newer version', async () => {
    await mountWithEditedDatabase((path) => new Sqlite(path).exec('PRAGMA user_version = 1000').close());

    expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
  });

  test('restores a backup and starts the app', async () => {
    await mountWithEditedDatabase(overwriteFile);

    await pressButton('Restore a backup');
    await pressButton(/Manual/);
    await answerDialog('Restore');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
  });

  test('says why an imported file is refused', async () => {
    const { services } = await mountWithEditedDatabase(overwriteFile);
    services.backupStore.filePicker.setSelectedFile('students.csv', Buffer.from('name\nAna\n'));

    await pressButton('Restore a backup');
    await pressButton(/Import a backup/);

    expect(await screen.findByText('This file isn’t a Lesson Notes backup.')).toBeOnTheScreen();
  });
});

test('the error boundary returns to Today on a retry after a screen throws', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  registerCleanup(() => errorSpy.mockRestore());
  silenceWarnings();
  const context = await createScreenTestContext();
  await renderApp(context);
  const locationSpy = jest.spyOn(context.services.backupStore, 'location', 'get').mockImplementation(() => {
    throw new Error('injected render failure');
  });
  await act(async () => navigationRef.navigate('Backups'));
  await screen.findByText('Something went wrong');
  locationSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});
