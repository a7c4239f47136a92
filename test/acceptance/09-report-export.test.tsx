import { waitFor } from '@testing-library/react-native';
import { getPdfSource } from '../../dev/fakes/FakePrinter';
import { insertLesson, insertNote, insertStudent } from '../builders';
import { createScreenTestContext, openDrawerScreen, pressButton, pressByRole, renderApp } from '../renderApp';

test('shares a PDF report whose labels are in Spanish', async () => {
  const context = await createScreenTestContext();
  const { database, services } = context;
  const { id: studentId } = await insertStudent(database, { language: 'en' });
  for (const date of ['2026-12-22', '2026-12-29', '2027-01-05']) {
    const lesson = await insertLesson(database, { studentId, start: `${date}T10:00`, status: 'held' });
    await insertNote(database, lesson, {
      coveredText: 'Past tense',
      planText: 'Conditionals',
      errorTagIds: ['verbTenses'],
    });
  }
  await renderApp(context);

  await openDrawerScreen('Students');
  await pressButton(/Lucía Ortega/);
  await pressButton('Report');
  await pressByRole('radio', 'ES');
  await pressButton('Share PDF');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const [file] = services.sharing.sharedFiles;
  expect(file).toMatchObject({
    fileName: 'Informe de progreso - Lucía Ortega.pdf',
    mimeType: 'application/pdf',
  });
  expect(getPdfSource(file.contents)).toMatch(
    /clases.*Para seguir practicando.*Tiempos verbales.*Próximo paso.*Lo que vimos/s,
  );
});
