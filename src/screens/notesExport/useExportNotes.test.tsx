import { screen, waitFor } from '@testing-library/react-native';
import { createScreenTestContext, pressButton, renderApp } from '../../../test/renderApp';

test('shares every note from Settings', async () => {
  const context = await createScreenTestContext({ scenario: 'working-day' });
  await renderApp(context, 'Main', { screen: 'Settings' });

  await pressButton(/Export notes/);

  await waitFor(() =>
    expect(context.services.sharing.sharedFiles).toMatchObject([
      { fileName: 'Lesson notes 2027-01-12.csv', contents: expect.stringContaining('Lucía Ortega') },
    ]),
  );
});

test('says that there is nothing to export', async () => {
  await renderApp(await createScreenTestContext(), 'Main', { screen: 'Settings' });

  await pressButton(/Export notes/);

  expect(await screen.findByText('There are no notes to export yet.')).toBeOnTheScreen();
});
