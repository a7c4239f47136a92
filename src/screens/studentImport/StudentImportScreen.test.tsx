import { act, fireEvent, screen } from '@testing-library/react-native';
import { insertStudent, listRows } from '../../../test/builders';
import { createScreenTestContext, pressButton, pressByRole, renderApp } from '../../../test/renderApp';
import { priceRecords } from '../../database/schema/money';
import { students } from '../../database/schema/students';

const FOUR_NAMES = ['Ada', 'Ben', 'Cleo', 'Dan'];

async function previewFile(text: string, existingNames: string[] = []) {
  const context = await createScreenTestContext();
  for (const name of existingNames) await insertStudent(context.database, { name });
  context.services.filePicker.setSelectedFile('students.csv', Buffer.from(text));
  await renderApp(context, 'StudentImport');
  await pressButton('Choose a file');
  return context;
}

async function listImportedStudents({ database }) {
  const rows = (await listRows(database, students)).filter(({ createdAtMs }) => createdAtMs > 0);
  return rows.map(({ name, archivedAtMs }) => `${name} ${archivedAtMs ? 'archived' : 'active'}`).sort();
}

test('writes nothing before the tutor confirms', async () => {
  const context = await previewFile('name,price,commission\nAna,$25,0.2');

  expect(await screen.findByText('US$25.00 · 20% commission')).toBeOnTheScreen();
  expect(await listImportedStudents(context)).toEqual([]);
});

test('stores a price with a commission as a platform price', async () => {
  const { database } = await previewFile('name,price,commission\nAna,$25,20');

  await pressButton('Import 1 student');

  await screen.findByText('1 student imported');
  expect(await listRows(database, priceRecords)).toMatchObject([
    { platform: 'other', priceMinorUnits: 2500, currencyCode: 'USD', commissionBasisPoints: 2000 },
  ]);
});

test('says that an unsupported language falls back to the interface language', async () => {
  await previewFile('name,language\nLena,German');

  expect(await screen.findByRole('checkbox', { name: /messages will be in English/ })).toBeChecked();
});

test('adds neither an existing student nor a repeated row', async () => {
  const context = await previewFile('name\nlucia ORTEGA\nTom\ntom', ['Lucía Ortega']);

  await pressButton('Import 1 student');

  await screen.findByLabelText('Skipped: duplicates, 2');
  expect(await listImportedStudents(context)).toEqual(['Tom active']);
});

test('lists an invalid row with its number and reason', async () => {
  await previewFile('name,price\nAna,30\n\nTom,{{maxLength}}');

  await pressByRole('radio', 'Problems 1');

  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText(/^“{{maxLength}}” isn’t a price/)).toBeOnTheScreen();
});

test('lets the tutor choose who is active over the free limit and reports the rest', async () => {
  const context = await previewFile('name\nAna\nTom\nZoé', FOUR_NAMES);

  await pressByRole('checkbox', /Ana/);
  await pressByRole('checkbox', /Zoé/);
  await pressButton('Import 1 student');

  await screen.findByLabelText('Skipped: over the free limit, 2');
  expect(await listImportedStudents(context)).toEqual(['Zoé active']);
});

test('refuses to tick more students than the free limit allows', async () => {
  await previewFile('name\nAna\nTom', FOUR_NAMES);

  await pressByRole('checkbox', /Tom/);

  expect(screen.getByRole('checkbox', { name: /Tom/ })).not.toBeChecked();
});

test('adds the students over the limit as archived on request', async () => {
  const context = await previewFile('name\nAna\nTom', FOUR_NAMES);
  const archiveSwitch = await screen.findByLabelText('Add the rest as archived');

  await act(async () => fireEvent(archiveSwitch, 'valueChange', true));
  await pressButton('Import 2 students');

  await screen.findByText('2 students imported');
  expect(await listImportedStudents(context)).toEqual(['Ana active', 'Tom archived']);
});

test('refuses an oversized file without reading it', async () => {
  const { services } = await previewFile('');
  const readBytes = jest.fn();
  services.filePicker.selectFile = async () => ({ fileName: 'video.mp4', sizeBytes: 900e6, readBytes });

  await pressButton('Choose another file');

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});
