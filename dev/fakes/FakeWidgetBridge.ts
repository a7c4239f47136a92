import type { FakeDependencies } from './FakeDependencies';

// SKELETON
export class FakeWidgetBridge {
  constructor(readonly dependencies: FakeDependencies) {}
}
