import type { FakeDependencies } from './FakeDependencies';

// SKELETON
export class FakeBackgroundTasks {
  constructor(readonly dependencies: FakeDependencies) {}
}
