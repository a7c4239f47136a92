import { screen } from '@testing-library/react-native';
import { insertLesson, insertPriceRecord, insertStudent, listRows } from '../../../test/builders';
import { createScreenTestContext, pressButton, renderApp, typeText } from '../../../test/renderApp';
import { priceRecords } from '../../database/schema/money';

const UNPRICED_PREPLY = { platform: 'preply', priceMinorUnits: null, commissionBasisPoints: 3300 };

/** Two Preply students with no price, each with a held lesson before today. */
async function openFirstPrices() {
  const context = await createScreenTestContext();
  for (const name of ['Ana Ruiz', 'Ben Cole']) {
    const { id: studentId } = await insertStudent(context.database, { name });
    await insertPriceRecord(context.database, { studentId, ...UNPRICED_PREPLY });
    await insertLesson(context.database, { studentId, start: '2027-01-04T10:00', status: 'held' });
  }
  await renderApp(context, 'Main', { screen: 'Earnings' });
  await pressButton('Set prices');
  return context;
}

test('applies the shared price and a different price from the first lesson', async () => {
  await openFirstPrices();
  await typeText('Price per lesson', '20,50');
  await typeText('Ben Cole', '30');

  await pressButton('Save');

  // 13.74 + 20.10
  expect(await screen.findByTestId('earned-total')).toHaveTextContent('€33.84');
});

test('leaves a student with an empty price for the prompt on Earnings', async () => {
  await openFirstPrices();
  await typeText('Ben Cole', '30');
  await pressButton('Save');

  await pressButton('1 lesson has no price');

  expect(await screen.findByLabelText('Ana Ruiz')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ben Cole')).toBeNull();
});

test('saves no price when one is invalid', async () => {
  const { database } = await openFirstPrices();
  await typeText('Price per lesson', '20');
  await typeText('Ben Cole', '3o');

  await pressButton('Save');

  await screen.findByText('Enter an amount, such as 22.50.');
  expect(await listRows(database, priceRecords)).toMatchObject([UNPRICED_PREPLY, UNPRICED_PREPLY]);
});

test('asks for a price when every field is empty', async () => {
  await openFirstPrices();

  await pressButton('Save');

  expect(await screen.findByText('Enter at least one price.')).toBeOnTheScreen();
});
