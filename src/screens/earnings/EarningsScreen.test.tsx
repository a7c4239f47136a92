import { screen, waitFor } from '@testing-library/react-native';
import { createMoneyScreenContext } from '../../../test/createMoneyScreenContext';
import { pressButton, pressByRole, renderApp, typeText } from '../../../test/renderApp';

const HELD_LESSON = { start: '2027-01-04T10:00', status: 'held' };

async function renderEarnings(options) {
  const context = await createMoneyScreenContext(options);
  await renderApp(context, 'Main', { screen: 'Earnings' });
  return context;
}

test('switches between the totals of two currencies', async () => {
  const dollarLesson = { ...HELD_LESSON, overridePriceMinorUnits: 2000, overrideCurrencyCode: 'USD' };
  await renderEarnings({ lessons: [HELD_LESSON, dollarLesson] });

  await pressByRole('radio', /\$20\.00/);

  expect(screen.getByTestId('earned-total')).toHaveTextContent(/\$20\.00/);
});

test('opens only the lessons of a pressed bar', async () => {
  await renderEarnings({ lessons: [HELD_LESSON, { start: '2027-01-05T11:00', status: 'held' }] });

  await pressButton(/4 January: €30.00 earned, €0.00 expected/);
  await pressButton(/See the lesson/);

  expect(await screen.findByText(/4 Jan, 10:00/)).toBeOnTheScreen();
  expect(screen.queryByText(/5 Jan, 11:00/)).toBeNull();
});

test('steps from a selected bar to the next day that has lessons', async () => {
  await renderEarnings({ lessons: [HELD_LESSON, { start: '2027-01-20T11:00' }] });
  await pressButton(/4 January: €30.00 earned/);

  await pressButton('Next day');

  expect(screen.getByText('€30.00 expected')).toBeOnTheScreen();
});

test('restores a confirmed backlog on Undo', async () => {
  await renderEarnings({ lessons: [{ start: '2027-01-04T10:00' }, { start: '2027-01-05T10:00' }] });
  await pressButton('€60.00 to confirm · 2 lessons');
  await pressButton('Confirm all');
  await screen.findByText('All confirmed');

  await pressButton('Undo');

  expect(await screen.findAllByRole('button', { name: /^Mark as held/ })).toHaveLength(2);
});

test('prices a lesson that is older than the first price from the prompt', async () => {
  await renderEarnings({ price: { effectiveFromDate: '2027-01-10' }, lessons: [HELD_LESSON] });
  await pressButton('1 lesson has no price');

  await pressButton(/^Set price:/);
  await typeText('Price per lesson', '22,50');
  await pressButton('Save');

  expect(await screen.findByText('Every lesson has a price')).toBeOnTheScreen();
});

test('shares the selected period as CSV', async () => {
  const { services } = await renderEarnings({ lessons: [HELD_LESSON] });

  await pressButton('Export as CSV');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  expect(services.sharing.sharedFiles[0].contents).toContain(
    '2027-01-04,Lucía Ortega,Held,30.00,0.00,30.00,EUR',
  );
});

test('lists a student’s lessons as unpaid again on Undo', async () => {
  await renderEarnings({ lessons: [HELD_LESSON] });
  await pressButton('€30.00 unpaid · 1 lesson');
  await pressButton('All paid: Lucía Ortega');
  await screen.findByText('Everyone has paid');

  await pressButton('Undo');

  expect(await screen.findByText('€30.00 · 1 lesson')).toBeOnTheScreen();
});
