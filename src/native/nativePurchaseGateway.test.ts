import * as iap from 'expo-iap';
import { registerCleanup } from '../../test/cleanup';
import { nativePurchaseGateway } from './nativePurchaseGateway';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('../../node_modules/expo-iap/src/types').ErrorCode,
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function recordEventKinds() {
  const eventKinds = [];
  registerCleanup(nativePurchaseGateway.subscribeToEvents((event) => eventKinds.push(event.kind)));
  return eventKinds;
}

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
  ['network-error', 'unreachable'],
  ['developer-error', 'failed'],
])('maps the error code %s to %s', (code, expectedKind) => {
  const eventKinds = recordEventKinds();

  iap.purchaseErrorListener.mock.lastCall[0]({ code });

  expect(eventKinds).toEqual([expectedKind]);
});

test('reports a pending Android purchase as pending', () => {
  const eventKinds = recordEventKinds();

  iap.purchaseUpdatedListener.mock.lastCall[0]({ productId: 'unlock', purchaseState: 'pending' });

  expect(eventKinds).toEqual(['pending']);
});

test('reports a refused connection as unreachable', async () => {
  const eventKinds = recordEventKinds();
  iap.initConnection.mockResolvedValueOnce(false);

  await nativePurchaseGateway.purchaseProduct('unlock');

  expect(eventKinds).toEqual(['unreachable']);
});

test('does not list a pending purchase as owned', async () => {
  iap.getAvailablePurchases.mockResolvedValueOnce([{ productId: 'unlock', purchaseState: 'pending' }]);

  expect(await nativePurchaseGateway.listOwnedTransactions()).toEqual([]);
});

test('finishes a transaction without consuming it', async () => {
  const purchase = { productId: 'unlock', purchaseState: 'purchased' };
  iap.getAvailablePurchases.mockResolvedValueOnce([purchase]);

  const [transaction] = await nativePurchaseGateway.listOwnedTransactions();
  await transaction.finishTransaction();

  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
});

test('rejects when the store does not know the product', async () => {
  iap.fetchProducts.mockResolvedValueOnce([]);

  await expect(nativePurchaseGateway.getDisplayPrice('unlock')).rejects.toThrow('productId unlock');
});

test('resolves to false when the sign-in of a restore is cancelled', async () => {
  iap.restorePurchases.mockRejectedValueOnce({ code: 'user-cancelled' });

  expect(await nativePurchaseGateway.restorePurchases()).toBe(false);
});
