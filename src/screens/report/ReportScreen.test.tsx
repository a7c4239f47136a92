import { screen, waitFor } from '@testing-library/react-native';
import { insertLesson, insertStudent } from '../../../test/builders';
import { createScreenTestContext, pickDateTime, pressButton, renderApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';

async function openReport(lessonStart: string) {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database);
  await insertLesson(context.database, { studentId, start: lessonStart, status: 'held' });
  await renderApp(context, 'Report', { studentId });
  return context;
}

test('shares the report as an image', async () => {
  const { services } = await openReport('2027-01-05T10:00');

  await pressButton('Share image');

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: 'Progress report - Lucía Ortega.png', mimeType: 'image/png' },
    ]),
  );
});

test('offers all lessons when the range has none', async () => {
  await openReport('2026-03-03T10:00');

  await pressButton('Show all lessons');

  expect(await screen.findByText(/^3 Mar 2026 – 12 Jan 2027/)).toBeOnTheScreen();
});

test('moves the start back when the chosen end is before it', async () => {
  await openReport('2026-03-03T10:00');
  await pressButton(/^Period/);

  await pickDateTime(/^To\b/, '2026-03-03');

  expect(await screen.findByText(/^3 Mar – 3 Mar 2026/)).toBeOnTheScreen();
});

test('says so when the PDF cannot be created', async () => {
  silenceWarnings();
  const { services } = await openReport('2027-01-05T10:00');
  jest.spyOn(services.printer, 'createPdf').mockRejectedValue(new Error('ERR_PDF_NOT_RENDERED'));

  await pressButton('Share PDF');

  expect(await screen.findByText(/Couldn’t share the PDF/)).toBeOnTheScreen();
});
