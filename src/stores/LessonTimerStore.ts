import type { Unsubscribe } from '../services/Unsubscribe';
import type { RootStore } from './RootStore';

// SKELETON
export class LessonTimerStore {
  constructor(private readonly stores: Pick<RootStore, 'services' | 'database' | 'clock' | 'settings'>) {}

  start(): Unsubscribe {
    return () => undefined;
  }
}
