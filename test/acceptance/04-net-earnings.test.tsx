import { screen, waitFor } from '@testing-library/react-native';
import { insertLesson, insertPriceRecord, insertStudent } from '../builders';
import { createScreenTestContext, openDrawerScreen, pressButton, renderApp } from '../renderApp';

test('marking a lesson of 30 with 20% commission as held raises the month’s earned total by 24.00', async () => {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database);
  await insertPriceRecord(context.database, { studentId, commissionBasisPoints: 2000 });
  await insertLesson(context.database, { studentId, start: '2027-01-12T09:00' });
  await renderApp(context, 'Main', { screen: 'Earnings' });
  expect(await screen.findByTestId('earned-total')).toHaveTextContent('€0.00');

  await openDrawerScreen(/Today/);
  await pressButton('Mark held: Lucía Ortega');
  await screen.findByText('Marked as held');
  await openDrawerScreen('Earnings');

  await waitFor(() => expect(screen.getByTestId('earned-total')).toHaveTextContent('€24.00'));
});
