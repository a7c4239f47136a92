import type { Unsubscribe } from '../services/Unsubscribe';
import type { RootStore } from './RootStore';

// SKELETON
export class NotificationStore {
  constructor(
    private readonly stores: Pick<
      RootStore,
      'services' | 'database' | 'clock' | 'settings' | 'permissions' | 'lessonTimer'
    >,
  ) {}

  start(): Unsubscribe {
    return () => undefined;
  }
}
