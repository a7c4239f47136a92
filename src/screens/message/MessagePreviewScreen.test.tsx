import { screen, waitFor } from '@testing-library/react-native';
import { insertLesson, insertPriceRecord, insertStudent, listRows } from '../../../test/builders';
import {
  createScreenTestContext,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { getPdfSource } from '../../../dev/fakes/FakePrinter';
import { students } from '../../database/schema/students';

async function openMessage(kind: string) {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database, { language: 'fr' });
  await insertPriceRecord(context.database, { studentId });
  await insertLesson(context.database, { studentId, start: '2026-12-01T10:00', status: 'held' });
  await renderApp(context, 'MessagePreview', { kind, studentId });
  return context;
}

test('starts in the student’s language', async () => {
  await openMessage('winBack');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(/^Bonjour Lucía,/);
});

test('keeps the edits of a language across a switch', async () => {
  const { services } = await openMessage('winBack');
  await typeText('Message', 'Coucou');

  await pressByRole('radio', 'ES');
  await screen.findByText(/Your edits are kept in FR/);
  await pressByRole('radio', 'FR');
  await pressButton('Share');

  expect(services.sharing.sharedTexts).toEqual(['Coucou']);
});

test('asks before discarding edits that were not shared', async () => {
  await openMessage('winBack');
  await typeText('Message', 'Coucou');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('records when a win-back message goes to the share sheet', async () => {
  const { database, services } = await openMessage('winBack');

  await pressButton('Share');

  await waitFor(async () =>
    expect(await listRows(database, students)).toMatchObject([
      { messageOpenedAtMs: services.clock.getNowMs() },
    ]),
  );
});

test('shares the statement in the selected language', async () => {
  const { services } = await openMessage('paymentReminder');

  await pressByRole('radio', 'ES');
  await pressButton('PDF statement');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  expect(getPdfSource(services.sharing.sharedFiles[0].contents)).toMatch(/Total pendiente.*30,00\s€/s);
});
