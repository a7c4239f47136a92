import { action, makeObservable, observable, reaction } from 'mobx';
import {
  UNLOCK_PRODUCT_ID,
  type PurchaseEvent,
  type PurchaseGateway,
  type StoreTransaction,
} from '../services/PurchaseGateway';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { RootStore } from './RootStore';

export const UNLOCK_STORAGE_KEY = 'isUnlocked';

export type PurchaseStatus =
  'idle' | 'purchasing' | 'restoring' | 'pending' | 'unreachable' | 'failed' | 'nothingToRestore';

export class PurchaseStore {
  isUnlocked: boolean;
  status: PurchaseStatus = 'idle';
  displayPrice: string | null = null;
  private readonly gateway: PurchaseGateway;

  constructor(private readonly stores: Pick<RootStore, 'services' | 'clock'>) {
    this.gateway = stores.services.purchaseGateway;
    this.isUnlocked = stores.services.deviceStorage.getValue(UNLOCK_STORAGE_KEY) === 'true';
    makeObservable<this, 'setState'>(this, {
      isUnlocked: observable,
      status: observable,
      displayPrice: observable,
      setState: action,
    });
  }

  start(): Unsubscribe {
    const unsubscribeFromEvents = this.gateway.subscribeToEvents((event) => void this.handleEvent(event));
    // Finds a purchase that was approved, or left unacknowledged, while the app was not running.
    const disposeReaction = reaction(
      () => this.stores.clock.isInForeground,
      // An unreachable store is normal for an offline app, and the next foreground retries.
      (isInForeground) => isInForeground && this.unlockIfOwned().catch(() => undefined),
      { fireImmediately: true },
    );
    return () => {
      unsubscribeFromEvents();
      disposeReaction();
    };
  }

  /** Also clears the notice of an earlier attempt, except for a pending purchase. */
  async loadPrice(): Promise<void> {
    if (this.status !== 'pending') this.setState({ status: 'idle' });
    try {
      this.setState({ displayPrice: await this.gateway.getDisplayPrice(UNLOCK_PRODUCT_ID) });
    } catch (error) {
      this.reportFailure(error, 'unreachable');
    }
  }

  async purchaseUnlock(): Promise<void> {
    if (this.status === 'purchasing') return;
    this.setState({ status: 'purchasing' });
    await this.gateway.purchaseProduct(UNLOCK_PRODUCT_ID);
  }

  async restoreUnlock(): Promise<void> {
    if (this.status === 'restoring') return;
    this.setState({ status: 'restoring' });
    try {
      const isSynchronized = await this.gateway.restorePurchases();
      await this.unlockIfOwned();
      this.setState({ status: isSynchronized && !this.isUnlocked ? 'nothingToRestore' : 'idle' });
    } catch (error) {
      this.reportFailure(error, 'unreachable');
    }
  }

  private async handleEvent(event: PurchaseEvent): Promise<void> {
    if (event.kind === 'purchased')
      await this.grantUnlock(event.transaction).catch((error) => this.reportFailure(error, 'failed'));
    else if (event.kind === 'alreadyOwned') await this.restoreUnlock();
    else this.setState({ status: event.kind === 'cancelled' ? 'idle' : event.kind });
  }

  private async unlockIfOwned(): Promise<void> {
    for (const transaction of await this.gateway.listOwnedTransactions()) await this.grantUnlock(transaction);
  }

  private async grantUnlock(transaction: StoreTransaction): Promise<void> {
    if (transaction.productId !== UNLOCK_PRODUCT_ID) return;
    // Persist before finishing, because the store redelivers only an unfinished transaction.
    if (!this.isUnlocked) await this.stores.services.deviceStorage.setValue(UNLOCK_STORAGE_KEY, 'true');
    this.setState({ isUnlocked: true, status: 'idle' });
    await transaction.finishTransaction();
  }

  private reportFailure(error: unknown, status: PurchaseStatus): void {
    console.warn(error);
    this.setState({ status });
  }

  private setState(changes: Partial<Pick<PurchaseStore, 'isUnlocked' | 'status' | 'displayPrice'>>): void {
    Object.assign(this, changes);
  }
}
