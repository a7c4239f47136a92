import { screen } from '@testing-library/react-native';
import { insertPackage } from '../../../test/builders';
import { createMoneyScreenContext } from '../../../test/createMoneyScreenContext';
import { pressButton, pressByRole, renderApp } from '../../../test/renderApp';

async function renderPackageTab(packageFields, lessons = []) {
  const context = await createMoneyScreenContext({ lessons });
  await insertPackage(context.database, { studentId: context.studentId, ...packageFields });
  await renderApp(context, 'StudentDetail', { studentId: context.studentId });
  await pressByRole('tab', 'Package');
}

test('opens a renewal message that offers the same package', async () => {
  await renderPackageTab({ initialUsedCount: 9 });

  await pressButton('Message about renewing');

  expect(await screen.findByDisplayValue(/10 lessons.*€250/)).toBeOnTheScreen();
});

test('lists the used package as past once the student pays per lesson', async () => {
  await renderPackageTab({ initialUsedCount: 10 }, [
    { start: '2027-01-04T10:00', status: 'held', paidAtMs: 1 },
  ]);

  expect(await screen.findByText('Paying per lesson')).toBeOnTheScreen();
  expect(screen.queryByText('0 of 10 lessons left')).toBeNull();
});
