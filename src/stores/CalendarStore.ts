import type { Unsubscribe } from '../services/Unsubscribe';
import type { RootStore } from './RootStore';

// SKELETON
export class CalendarStore {
  constructor(
    private readonly stores: Pick<RootStore, 'services' | 'database' | 'clock' | 'settings' | 'permissions'>,
  ) {}

  start(): Unsubscribe {
    return () => undefined;
  }
}
