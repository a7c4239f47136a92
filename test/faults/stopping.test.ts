import { setImmediate } from 'node:timers/promises';
import { registerCleanup } from '../cleanup';
import { createTestContext } from '../createTestContext';

test('jobs that are running when the database closes report no failure', async () => {
  const { stores, database } = await createTestContext({ scenario: 'working-day' });
  const warnSpy = jest.spyOn(console, 'warn');
  registerCleanup(() => warnSpy.mockRestore());
  const stopStores = stores.start();
  const notificationSyncs = [
    stores.notifications.syncNotifications(),
    stores.notifications.syncNotifications(),
  ];

  stopStores();
  await database.close();
  await Promise.all(notificationSyncs);
  await setImmediate();

  expect(warnSpy).not.toHaveBeenCalled();
});
