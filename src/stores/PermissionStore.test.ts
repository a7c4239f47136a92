import { createTestContext } from '../../test/createTestContext';
import { PermissionStore } from './PermissionStore';

/** Denies the calendar permanently and relaunches on Android, whose check then reports "requestable". */
async function relaunchAfterDenial() {
  const { services, stores } = await createTestContext();
  services.permissions.setStatus('calendar', 'blocked');
  await stores.permissions.requestPermission('calendar');
  jest.spyOn(services.permissions, 'getStatus').mockResolvedValue('requestable');
  const permissionStore = new PermissionStore(services.permissions, services.deviceStorage, stores.clock);
  await permissionStore.refreshStatuses();
  return { fakePermissions: services.permissions, permissionStore };
}

test('opens the system settings on the first request after a relaunch', async () => {
  const { fakePermissions, permissionStore } = await relaunchAfterDenial();

  await permissionStore.requestOrOpenSettings('calendar');

  expect(fakePermissions.settingsOpenCount).toBe(1);
});

test('shows the prompt when the system has reset a stored denial', async () => {
  const { fakePermissions, permissionStore } = await relaunchAfterDenial();
  fakePermissions.setStatus('calendar', 'requestable');

  await permissionStore.requestOrOpenSettings('calendar');

  expect(permissionStore.statuses.calendar).toBe('granted');
  expect(fakePermissions.settingsOpenCount).toBe(0);
});

test('does not open the system settings after the tutor refuses the prompt', async () => {
  const { services, stores } = await createTestContext({ scenario: 'first-run' });
  services.permissions.shouldGrantRequests = false;
  await stores.permissions.refreshStatuses();

  await stores.permissions.requestOrOpenSettings('calendar');

  expect(services.permissions.settingsOpenCount).toBe(0);
});
