import { registerCleanup } from '../../test/cleanup';
import { createTestContext } from '../../test/createTestContext';
import { silenceWarnings } from '../../test/silenceWarnings';
import { waitUntil } from '../../test/waitUntil';
import { PurchaseStore } from './PurchaseStore';

async function startPurchaseStore(gatewayState = {}) {
  const { services, stores } = await createTestContext();
  services.purchaseGateway.setState(gatewayState);
  registerCleanup(stores.purchase.start());
  return { services, stores, purchase: stores.purchase, gateway: services.purchaseGateway };
}

test('keeps the unlock after a restart', async () => {
  const { stores, purchase } = await startPurchaseStore();

  await purchase.purchaseUnlock();

  await waitUntil(() => expect(new PurchaseStore(stores).isUnlocked).toBe(true));
});

test('finishes the transaction of a purchase', async () => {
  const { purchase, gateway } = await startPurchaseStore();

  await purchase.purchaseUnlock();

  await waitUntil(() => expect(gateway.state.isFinished).toBe(true));
});

test('leaves the transaction unfinished when the unlock cannot be stored', async () => {
  silenceWarnings();
  const { services, purchase, gateway } = await startPurchaseStore();
  jest.spyOn(services.deviceStorage, 'setValue').mockRejectedValue(new Error('ENOSPC'));

  await purchase.purchaseUnlock();

  await waitUntil(() => expect(purchase.status).toBe('failed'));
  expect(gateway.state.isFinished).toBe(false);
});

test.each([
  ['cancelled', 'idle'],
  ['pending', 'pending'],
  ['failed', 'failed'],
  ['unreachable', 'unreachable'],
])('stays locked when the purchase is %s', async (outcome, expectedStatus) => {
  const { purchase } = await startPurchaseStore({ outcome });

  await purchase.purchaseUnlock();

  expect(purchase).toMatchObject({ isUnlocked: false, status: expectedStatus });
});

test('unlocks when a pending purchase is approved', async () => {
  const { purchase, gateway } = await startPurchaseStore({ outcome: 'pending' });
  await purchase.purchaseUnlock();

  gateway.approvePurchase();

  await waitUntil(() => expect(purchase.isUnlocked).toBe(true));
});

test('unlocks at startup when the store account owns the product', async () => {
  const { purchase } = await startPurchaseStore({ isOwned: true });

  await waitUntil(() => expect(purchase.isUnlocked).toBe(true));
});

test('treats the purchase of an owned product as a restore', async () => {
  const { purchase, gateway } = await startPurchaseStore();
  gateway.setState({ isOwned: true });

  await purchase.purchaseUnlock();

  await waitUntil(() => expect(purchase.isUnlocked).toBe(true));
});

test('reports that there is nothing to restore', async () => {
  const { purchase } = await startPurchaseStore();

  await purchase.restoreUnlock();

  expect(purchase.status).toBe('nothingToRestore');
});
