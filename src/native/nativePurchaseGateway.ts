import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import type { PurchaseEvent, PurchaseGateway, StoreTransaction } from '../services/PurchaseGateway';

type FailureKind = Exclude<PurchaseEvent['kind'], 'purchased'>;

const FAILURE_KINDS: Partial<Record<ErrorCode, FailureKind>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [ErrorCode.NetworkError]: 'unreachable',
  [ErrorCode.InitConnection]: 'unreachable',
  [ErrorCode.ServiceDisconnected]: 'unreachable',
  [ErrorCode.ServiceTimeout]: 'unreachable',
};

const eventListeners = new Set<(event: PurchaseEvent) => void>();

function getFailureKind(error: unknown): FailureKind {
  return FAILURE_KINDS[(error as { code: ErrorCode }).code] ?? 'failed';
}

function toStoreTransaction(purchase: Purchase): StoreTransaction {
  return {
    productId: purchase.productId,
    finishTransaction: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

function toPurchaseEvent(purchase: Purchase): PurchaseEvent {
  if (purchase.purchaseState === 'purchased')
    return { kind: 'purchased', transaction: toStoreTransaction(purchase) };
  return { kind: purchase.purchaseState === 'pending' ? 'pending' : 'failed' };
}

/** Called before every request, because the connection can drop. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) {
    throw Object.assign(new Error('initConnection returned false'), { code: ErrorCode.InitConnection });
  }
}

export const nativePurchaseGateway: PurchaseGateway = {
  async getDisplayPrice(productId) {
    await connectToStore();
    const products = await fetchProducts({ skus: [productId], type: 'in-app' });
    const displayPrice = products?.[0]?.displayPrice;
    if (!displayPrice) throw new Error(`the store has no price for productId ${productId}`);
    return displayPrice;
  },
  async purchaseProduct(productId) {
    try {
      await connectToStore();
      await requestPurchase({
        type: 'in-app',
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      });
    } catch (error) {
      // A failure before the payment sheet opens rejects without reaching purchaseErrorListener.
      eventListeners.forEach((listener) => listener({ kind: getFailureKind(error) }));
    }
  },
  async restorePurchases() {
    await connectToStore();
    try {
      await restorePurchases();
      return true;
    } catch (error) {
      if (getFailureKind(error) === 'cancelled') return false;
      throw error;
    }
  },
  async listOwnedTransactions() {
    await connectToStore();
    const purchases = await getAvailablePurchases();
    return purchases.filter((purchase) => purchase.purchaseState === 'purchased').map(toStoreTransaction);
  },
  subscribeToEvents(listener) {
    eventListeners.add(listener);
    const subscriptions = [
      purchaseUpdatedListener((purchase) => listener(toPurchaseEvent(purchase))),
      purchaseErrorListener((error) => listener({ kind: getFailureKind(error) })),
    ];
    return () => {
      eventListeners.delete(listener);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
