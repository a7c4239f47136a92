import { screen } from '@testing-library/react-native';
import {
  createScreenTestContext,
  mountApp,
  openDrawerScreen,
  pressButton,
  renderApp,
} from '../test/renderApp';
import { silenceWarnings } from '../test/silenceWarnings';
import { navigationRef } from './navigation/navigationRef';

test('hides the splash screen once the database is open', async () => {
  const context = await createScreenTestContext();

  await renderApp(context);

  expect(context.services.appLifecycle.isSplashScreenVisible).toBe(false);
});

test('opens a screen from the drawer', async () => {
  await renderApp(await createScreenTestContext({ scenario: 'working-day' }));

  await openDrawerScreen('Students');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Students');
});

test('starts after a retry when the database failed to open', async () => {
  silenceWarnings();
  const context = await createScreenTestContext();
  jest.spyOn(context.services.databaseFiles, 'openDriver').mockRejectedValueOnce(new Error('disk I/O error'));
  mountApp(context);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});
