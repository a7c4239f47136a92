import { screen } from '@testing-library/react-native';
import { TEACHING_CALENDAR_ID } from '../../../dev/fakes/FakeCalendar';
import { listRows } from '../../../test/builders';
import {
  createScreenTestContext,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { settings } from '../../database/schema/settings';
import { students } from '../../database/schema/students';

async function startOnboarding(scenario = 'first-run') {
  const context = await createScreenTestContext({ scenario });
  await renderApp(context);
  await pressButton('Get started');
  return context;
}

async function openStudentsStep(scenario) {
  const context = await startOnboarding(scenario);
  await pressButton('Connect calendar');
  await pressButton('Continue');
  await screen.findByText('A little about you');
  await pressButton('Continue');
  return context;
}

test('reaches Today with both permissions skipped', async () => {
  await startOnboarding();

  await pressButton('Not now');
  await pressButton('Continue');
  await pressButton('Not now');

  expect(await screen.findByText('No lessons today')).toBeOnTheScreen();
});

test('continues after the calendar permission is refused', async () => {
  const { services } = await startOnboarding();
  services.permissions.shouldGrantRequests = false;

  await pressButton('Connect calendar');

  expect(await screen.findByText('A little about you')).toBeOnTheScreen();
});

test('numbers the steps without a gap when the calendar is skipped', async () => {
  await startOnboarding();

  await pressButton('Not now');
  await pressButton('Continue');

  expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
});

test('prefills the name that booking titles share', async () => {
  const { services } = await startOnboarding();
  const startTimeMs = services.clock.getNowMs();
  for (const title of ['Leo and Marie Dupont', 'Ana and Marie Dupont']) {
    const event = { id: title, title, startTimeMs, endTimeMs: startTimeMs + 3_600_000 };
    services.calendar.addEvent({ ...event, calendarId: TEACHING_CALENDAR_ID });
  }

  await pressButton('Connect calendar');
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('Marie Dupont')).toBeOnTheScreen();
});

test('stores the name with the currency of the locale', async () => {
  const { database } = await startOnboarding();
  await pressButton('Not now');

  await typeText('Your name (optional)', ' Elena Ruiz ');
  await pressButton('Continue');

  await screen.findByText('Never miss a note');
  expect(await listRows(database, settings)).toMatchObject([
    { tutorName: 'Elena Ruiz', currencyCode: 'EUR' },
  ]);
});

test('adds 30 students from the calendar without typing', async () => {
  const { database } = await openStudentsStep('first-run-30-students');

  await pressByRole('button', 'Add 31 students');

  await screen.findByText('Never miss a note');
  expect(await listRows(database, students)).toHaveLength(31);
});

test('opens Unlock when a sixth student is ticked in the free version', async () => {
  await openStudentsStep('first-run');

  await pressByRole('checkbox', /Noor/);
  await pressButton('Unlock to continue');

  expect(await screen.findByText('Room for every student')).toBeOnTheScreen();
});
