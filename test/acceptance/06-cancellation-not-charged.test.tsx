import { screen } from '@testing-library/react-native';
import { insertLesson, insertPackage, insertPriceRecord, insertStudent } from '../builders';
import { createScreenTestContext, openDrawerScreen, pressButton, pressByRole, renderApp } from '../renderApp';

test('a no-show that is not charged is excluded from earned and from package usage', async () => {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database);
  await insertPriceRecord(context.database, { studentId });
  await insertPackage(context.database, { studentId, paidAtMs: 1 });
  await insertLesson(context.database, { studentId, start: '2027-01-12T09:00' });
  await insertLesson(context.database, { studentId, start: '2027-01-19T09:00' });
  await renderApp(context);

  await pressButton('More actions for Lucía Ortega');
  await pressButton(/^No-show/);
  await screen.findByText('No-show, not charged');

  await openDrawerScreen('Earnings');
  expect(await screen.findByTestId('earned-total')).toHaveTextContent('€0.00');
  await openDrawerScreen('Students');
  await pressButton(/Lucía Ortega/);
  await pressByRole('tab', 'Package');
  expect(await screen.findByText('10 of 10 lessons left')).toBeOnTheScreen();
});
