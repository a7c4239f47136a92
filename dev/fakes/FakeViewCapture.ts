import type { FakeDependencies } from './FakeDependencies';

// SKELETON
export class FakeViewCapture {
  constructor(readonly dependencies: FakeDependencies) {}
}
