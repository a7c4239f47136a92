import { act, screen, waitFor } from '@testing-library/react-native';
import { createBackupBytes } from '../../../test/backupHelpers';
import { insertLesson, insertNote, insertStudent } from '../../../test/builders';
import { answerDialog, createScreenTestContext, pressButton, renderApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { navigationRef } from '../../navigation/navigationRef';

async function createContextWithNote() {
  const context = await createScreenTestContext();
  const student = await insertStudent(context.database);
  const lesson = await insertLesson(context.database, { studentId: student.id, start: '2027-01-11T10:00' });
  await insertNote(context.database, lesson);
  return context;
}

async function startRestore(rowName: RegExp) {
  await pressButton(rowName);
  await pressButton(/See what it holds/);
}

test('lists a manual backup with its size and location', async () => {
  await renderApp(await createContextWithNote(), 'Backups');

  await pressButton('Back up now');

  expect(await screen.findByRole('button', { name: /^Manual · 0\.\d MB · iCloud$/ })).toBeOnTheScreen();
});

test('shows the counts of the backup before restoring it', async () => {
  await renderApp(await createContextWithNote(), 'Backups');

  await startRestore(/Daily/);

  expect(await screen.findByText(/It has 1 student and 1 note\./)).toBeOnTheScreen();
});

test('confirms a restore in the restored language', async () => {
  const context = await createContextWithNote();
  await context.stores.settings.updateSettings({ interfaceLanguage: 'fr' });
  await context.stores.backups.createManualBackup();
  await context.stores.settings.updateSettings({ interfaceLanguage: 'en' });
  await renderApp(context, 'Backups');

  await startRestore(/Manual/);
  await answerDialog('Restore');

  expect(await screen.findByText('Sauvegarde restaurée')).toBeOnTheScreen();
});

test('undoes a restore from the toast', async () => {
  const context = await createContextWithNote();
  await context.stores.settings.updateSettings({ interfaceLanguage: 'es' });
  await context.stores.backups.createManualBackup();
  await context.stores.settings.updateSettings({ interfaceLanguage: 'en' });
  await renderApp(context, 'Backups');
  await startRestore(/Manual/);
  await answerDialog('Restore');

  await pressButton('Deshacer');

  expect(await screen.findByText('Restore undone')).toBeOnTheScreen();
});

async function importBackupDuringOnboarding() {
  const bytes = await createBackupBytes(await createContextWithNote());
  const context = await createScreenTestContext({ scenario: 'first-run' });
  context.services.backupStore.filePicker.setSelectedFile('backup.sqlite', bytes);
  await renderApp(context, 'Backups');

  await pressButton(/Import a backup/);
  await answerDialog('Restore');
  return context;
}

test('lands on Today after an import during onboarding', async () => {
  await importBackupDuringOnboarding();

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Today'));
});

test('requests the permissions that a restore during onboarding skips', async () => {
  const context = await importBackupDuringOnboarding();

  await waitFor(() =>
    expect(context.services.permissions.state).toMatchObject({
      calendar: 'granted',
      notifications: 'granted',
    }),
  );
});

test('names the limit when an imported file is too large', async () => {
  silenceWarnings();
  const context = await createScreenTestContext();
  context.services.backupStore.filePicker.selectFile = async () => ({ sizeBytes: 600_000_000 });
  await renderApp(context, 'Backups');

  await pressButton(/Import a backup/);

  expect(await screen.findByText('This file is over the 500 MB limit for a backup.')).toBeOnTheScreen();
});

test('exports one dated file', async () => {
  const context = await createContextWithNote();
  await renderApp(context, 'Backups');

  await pressButton(/Export a backup/);

  const { sharedFiles } = context.services.backupStore.sharing;
  await waitFor(() =>
    expect(sharedFiles.map(({ fileName }) => fileName)).toEqual(['lesson-notes-2027-01-12.sqlite']),
  );
});

test('shows progress while a backup is being saved', async () => {
  const context = await createContextWithNote();
  await renderApp(context, 'Backups');
  await screen.findByRole('button', { name: /Daily/ });
  let finishSaving;
  jest
    .spyOn(context.services.backupStore, 'saveBackup')
    .mockReturnValueOnce(new Promise((resolve) => (finishSaving = resolve)));

  await pressButton('Back up now');

  expect(await screen.findByText('Saving the backup…')).toBeOnTheScreen();
  await act(async () => finishSaving());
});

test('deletes a backup after a confirmation', async () => {
  await renderApp(await createContextWithNote(), 'Backups');

  await pressButton(/Daily/);
  await pressButton('Delete');
  await answerDialog('Delete');

  expect(await screen.findByText('No backups yet')).toBeOnTheScreen();
});

test('opens the system settings from the signed-out warning', async () => {
  const context = await createContextWithNote();
  context.services.backupStore.setCondition('signedOut');
  await renderApp(context, 'Backups');

  await pressButton('Open Settings');

  expect(context.services.permissions.settingsOpenCount).toBe(1);
});

test('backs up into a directory as soon as it is chosen on Android', async () => {
  const context = await createContextWithNote();
  context.services.backupStore.setCondition('noDirectory', 'directory');
  await renderApp(context, 'Backups');

  await pressButton(/Choose a backup folder/);

  expect(await screen.findByText('To your backup folder')).toBeOnTheScreen();
});
