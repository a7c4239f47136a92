import type { Unsubscribe } from '../services/Unsubscribe';
import type { RootStore } from './RootStore';

// SKELETON
export class WidgetStore {
  constructor(
    private readonly stores: Pick<RootStore, 'services' | 'database' | 'clock' | 'settings' | 'lessonTimer'>,
  ) {}

  start(): Unsubscribe {
    return () => undefined;
  }
}
