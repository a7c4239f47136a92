import type { Unsubscribe } from '../services/Unsubscribe';
import type { RootStore } from './RootStore';
import { makeAutoObservable } from 'mobx';

// SKELETON
export class PurchaseStore {
  isUnlocked: boolean;

  constructor(stores: Pick<RootStore, 'services'>) {
    this.isUnlocked = stores.services.deviceStorage.getValue('isUnlocked') === 'true';
    makeAutoObservable(this);
  }

  start(): Unsubscribe {
    return () => undefined;
  }
}
