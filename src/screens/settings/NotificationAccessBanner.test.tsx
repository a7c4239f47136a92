import { screen } from '@testing-library/react-native';
import { createScreenTestContext, pressButton, renderApp } from '../../../test/renderApp';

test('opens the system settings when notifications are blocked', async () => {
  const context = await createScreenTestContext();
  context.services.permissions.setStatus('notifications', 'blocked');
  await renderApp(context, 'Main', { screen: 'Settings' });
  await screen.findByText('Notifications are off');

  await pressButton('Open Settings');

  expect(context.services.permissions.settingsOpenCount).toBe(1);
});

test('opens the alarm settings when exact alarms are not allowed', async () => {
  const context = await createScreenTestContext();
  context.services.notifications.setCanScheduleExactAlarms(false);
  await renderApp(context, 'Main', { screen: 'Settings' });
  await screen.findByText('Reminders may arrive late');

  await pressButton('Open Settings');

  expect(context.services.notifications.exactAlarmSettingsOpenCount).toBe(1);
});
