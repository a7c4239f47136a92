import { screen, waitFor } from '@testing-library/react-native';
import { getPdfSource } from '../../../dev/fakes/FakePrinter';
import { createMoneyScreenContext } from '../../../test/createMoneyScreenContext';
import { pressButton, renderApp } from '../../../test/renderApp';

const HELD_LESSONS = [
  { start: '2027-01-04T10:00', status: 'held' },
  { start: '2027-01-05T10:00', status: 'held' },
];

async function renderUnpaid() {
  const context = await createMoneyScreenContext({ lessons: HELD_LESSONS });
  await renderApp(context, 'Unpaid');
  return context;
}

test('opens a payment reminder with the amount owed', async () => {
  await renderUnpaid();

  await pressButton('Remind Lucía Ortega');

  expect(await screen.findByDisplayValue(/€60\.00/)).toBeOnTheScreen();
});

test('shares a statement with the amount owed', async () => {
  const { services } = await renderUnpaid();

  await pressButton('Statement for Lucía Ortega');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  expect(getPdfSource(services.sharing.sharedFiles[0].contents)).toContain('€60.00');
});

test('lowers the balance when one lesson is marked as paid', async () => {
  await renderUnpaid();
  await pressButton(/^Lucía Ortega/);

  await pressButton(/^Mark as paid: 4 Jan/);

  expect(await screen.findByText('€30.00 · 1 lesson')).toBeOnTheScreen();
});

test('marks the lessons beyond the loaded page as paid too', async () => {
  const context = await createMoneyScreenContext({ lessons: Array(31).fill(HELD_LESSONS[0]) });
  await renderApp(context, 'StudentUnpaid', { studentId: context.studentId });

  await pressButton('All paid: Lucía Ortega');

  expect(await screen.findByText('Nothing left to pay')).toBeOnTheScreen();
});
