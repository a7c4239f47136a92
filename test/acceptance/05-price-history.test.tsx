import { screen } from '@testing-library/react-native';
import { insertLesson, insertPriceRecord, insertStudent } from '../builders';
import {
  createScreenTestContext,
  openDrawerScreen,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../renderApp';

test('a price of 35 effective today leaves last month’s total unchanged', async () => {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database);
  await insertPriceRecord(context.database, { studentId });
  for (const day of ['01', '08', '15', '22'])
    await insertLesson(context.database, { studentId, start: `2026-12-${day}T10:00`, status: 'held' });
  await renderApp(context, 'StudentDetail', { studentId });

  await pressByRole('tab', 'Prices');
  await pressButton('Add price');
  await typeText('Price per lesson', '35');
  await pressButton('Save');
  await screen.findByText('€35.00 · Private');
  await pressButton('Back');
  await openDrawerScreen('Earnings');
  await pressButton('Previous month');

  expect(await screen.findByTestId('earned-total')).toHaveTextContent('€120.00');
});
