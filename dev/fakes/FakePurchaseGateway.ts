import { makeAutoObservable } from 'mobx';
import {
  UNLOCK_PRODUCT_ID,
  type PurchaseEvent,
  type PurchaseGateway,
  type StoreTransaction,
} from '../../src/services/PurchaseGateway';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Listeners } from './Listeners';

export const PURCHASE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
  'unreachable',
  'noAnswer',
] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export class FakePurchaseGateway implements PurchaseGateway {
  readonly state = { outcome: 'purchased' as PurchaseOutcome, isOwned: false, isFinished: false };
  private readonly eventListeners = new Listeners<PurchaseEvent>();

  constructor() {
    makeAutoObservable(this);
  }

  async getDisplayPrice(): Promise<string> {
    this.assertReachable();
    return '€19.99';
  }

  async purchaseProduct(): Promise<void> {
    const { outcome, isOwned } = this.state;
    if (isOwned && outcome !== 'unreachable') this.eventListeners.emitEvent({ kind: 'alreadyOwned' });
    else if (outcome === 'purchased') this.approvePurchase();
    else if (outcome !== 'noAnswer') this.eventListeners.emitEvent({ kind: outcome });
  }

  async restorePurchases(): Promise<boolean> {
    this.assertReachable();
    return this.state.outcome !== 'cancelled';
  }

  async listOwnedTransactions(): Promise<StoreTransaction[]> {
    this.assertReachable();
    return this.state.isOwned ? [this.createTransaction()] : [];
  }

  subscribeToEvents(listener: (event: PurchaseEvent) => void): Unsubscribe {
    return this.eventListeners.addListener(listener);
  }

  approvePurchase(): void {
    this.state.isOwned = true;
    this.eventListeners.emitEvent({ kind: 'purchased', transaction: this.createTransaction() });
  }

  setState(changes: Partial<FakePurchaseGateway['state']>): void {
    Object.assign(this.state, changes);
  }

  private createTransaction(): StoreTransaction {
    return {
      productId: UNLOCK_PRODUCT_ID,
      finishTransaction: async () => this.setState({ isFinished: true }),
    };
  }

  private assertReachable(): void {
    if (this.state.outcome === 'unreachable') throw new Error('the store is unreachable');
  }
}
