import { screen, waitFor } from '@testing-library/react-native';
import { listRows } from '../../../test/builders';
import {
  createScreenTestContext,
  pickDateTime,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { coverPhotos, settings } from '../../database/schema/settings';

const PHOTO_URI = 'data:image/jpeg;base64,AAAA';

async function openSettings() {
  const context = await createScreenTestContext();
  await renderApp(context, 'Main', { screen: 'Settings' });
  return context;
}

async function openAppearanceWithPhoto() {
  const context = await createScreenTestContext();
  context.services.photoPicker.selectPhoto = async () => PHOTO_URI;
  await renderApp(context, 'Appearance');
  await pressButton('Choose a photo');
  return context;
}

function waitForRows(database, table, expectedRows) {
  return waitFor(async () => expect(await listRows(database, table)).toMatchObject(expectedRows));
}

test('starts with the default reminders and threshold', async () => {
  const { database } = await createScreenTestContext();

  expect(await listRows(database, settings)).toMatchObject([
    {
      reminderLeadMinutes: 15,
      eveningSummaryMinuteOfDay: 1200,
      isMorningSummaryEnabled: false,
      atRiskThresholdDays: 21,
    },
  ]);
});

test('switches the interface language at once', async () => {
  await openSettings();

  await pressButton(/^Language/);
  await pressByRole('radio', 'Français');

  expect(await screen.findByText('Langue de la dictée')).toBeOnTheScreen();
});

test('stores the reminder lead time', async () => {
  const { database } = await openSettings();

  await pressButton(/Before each lesson/);
  await pressByRole('radio', /^30\smin before/);

  await waitForRows(database, settings, [{ reminderLeadMinutes: 30 }]);
});

test('stores the time of the evening summary', async () => {
  const { database } = await openSettings();

  await pickDateTime(/Evening summary time/, '21:30');

  await waitForRows(database, settings, [{ eveningSummaryMinuteOfDay: 1290 }]);
});

test('stores a chosen cover photo in the database', async () => {
  const { database } = await openAppearanceWithPhoto();

  await waitForRows(database, coverPhotos, [{ dataUri: PHOTO_URI }]);
});

test('brings a removed cover photo back with Undo', async () => {
  const { database } = await openAppearanceWithPhoto();
  await pressButton('Remove photo');

  await pressButton('Undo');

  await waitForRows(database, coverPhotos, [{ dataUri: PHOTO_URI }]);
});

test('returns to Settings after the purchase', async () => {
  await openSettings();

  await pressButton(/Unlock unlimited students/);
  await pressButton('Unlock for €19.99');

  expect(await screen.findByText('Evening summary')).toBeOnTheScreen();
  expect(screen.queryByText('Unlock unlimited students')).toBeNull();
});

test('offers the purchase after a retry when the store was unreachable', async () => {
  silenceWarnings();
  const context = await createScreenTestContext();
  context.services.purchaseGateway.setState({ outcome: 'unreachable' });
  await renderApp(context, 'Unlock');
  await screen.findByText('Can’t reach the store');

  context.services.purchaseGateway.setState({ outcome: 'purchased' });
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Unlock for €19.99' })).toBeEnabled();
});
