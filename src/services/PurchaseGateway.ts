import type { Unsubscribe } from './Unsubscribe';

export const UNLOCK_PRODUCT_ID = 'app.tutorlessonnotes.unlimited_students';

export interface StoreTransaction {
  productId: string;
  /** Acknowledges the purchase. Google Play refunds one that is not acknowledged within three days. */
  finishTransaction(): Promise<void>;
}

export type PurchaseEvent =
  | { kind: 'purchased'; transaction: StoreTransaction }
  | { kind: 'pending' | 'cancelled' | 'alreadyOwned' | 'unreachable' | 'failed' };

/** The platform's store. The methods that return data reject when it is unreachable. */
export interface PurchaseGateway {
  getDisplayPrice(productId: string): Promise<string>;
  /** Never rejects. The result arrives as an event, possibly much later. */
  purchaseProduct(productId: string): Promise<void>;
  /** Synchronizes with the store account, which can prompt for a sign-in. Resolves to false if that is cancelled. */
  restorePurchases(): Promise<boolean>;
  /** Reads the store's local record without a prompt. */
  listOwnedTransactions(): Promise<StoreTransaction[]>;
  subscribeToEvents(listener: (event: PurchaseEvent) => void): Unsubscribe;
}
