import { screen } from '@testing-library/react-native';
import { insertPackage, listRows } from '../../../test/builders';
import { createMoneyScreenContext } from '../../../test/createMoneyScreenContext';
import {
  answerDialog,
  pickDateTime,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { lessons } from '../../database/schema/lessons';
import { priceRecords } from '../../database/schema/money';

const HELD_LESSON = { start: '2027-01-04T10:00', status: 'held' };

test('shows the net amount of the platform’s preset while typing', async () => {
  const context = await createMoneyScreenContext();
  await renderApp(context, 'PriceForm', { studentId: context.studentId });

  await pressByRole('radio', 'Preply');
  await typeText('Price per lesson', '20,50');

  expect(screen.getByText('€13.74')).toBeOnTheScreen();
});

test('shows how an ambiguous amount is read', async () => {
  const context = await createMoneyScreenContext();
  await renderApp(context, 'PriceForm', { studentId: context.studentId });

  await typeText('Price per lesson', '1.500');

  expect(screen.getByText('Will be saved as €1,500.00')).toBeOnTheScreen();
});

test('stores no backdated price when the tutor declines the change', async () => {
  const context = await createMoneyScreenContext({ lessons: [HELD_LESSON] });
  await renderApp(context, 'PriceForm', { studentId: context.studentId });
  await typeText('Price per lesson', '35');
  await pickDateTime(/^Start date/, '2027-01-01');

  await pressButton('Save');
  await screen.findByText('Change 1 past lesson?');
  await screen.findByText(/January 2027: €30.00 → €35.00/);
  await answerDialog('Cancel');

  expect(await listRows(context.database, priceRecords)).toHaveLength(1);
});

test('restores a removed price on Undo', async () => {
  const context = await createMoneyScreenContext();
  await renderApp(context, 'StudentDetail', { studentId: context.studentId });
  await pressByRole('tab', 'Prices');
  await pressButton(/€30.00 · Private/);
  await pressButton('Remove price');
  await screen.findByText('No price yet');

  await pressButton('Undo');

  expect(await screen.findByText('€30.00 · Private')).toBeOnTheScreen();
});

test('saves a Preply trial with the trial commission', async () => {
  const price = { platform: 'preply', commissionBasisPoints: 2500 };
  const context = await createMoneyScreenContext({ price, lessons: [HELD_LESSON] });
  await renderApp(context, 'LessonPrice', { lessonId: context.lessonIds[0] });

  await pressByRole('radio', 'Trial');
  await typeText('Price', '10');
  await pressButton('Save');

  await screen.findByText('Price saved');
  expect(await listRows(context.database, lessons)).toMatchObject([
    { isTrial: true, overridePriceMinorUnits: 1000, overrideCommissionBasisPoints: 10_000 },
  ]);
});

test('uses no package credit when the usual price is saved unchanged', async () => {
  const context = await createMoneyScreenContext({ lessons: [HELD_LESSON] });
  await insertPackage(context.database, { studentId: context.studentId });
  await renderApp(context, 'LessonPrice', { lessonId: context.lessonIds[0] });

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Open menu' });
  expect(await listRows(context.database, lessons)).toMatchObject([{ packageId: null }]);
});
