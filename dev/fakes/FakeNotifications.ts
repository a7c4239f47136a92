import type { FakeDependencies } from './FakeDependencies';

// SKELETON
export class FakeNotifications {
  constructor(readonly dependencies: FakeDependencies) {}
}
