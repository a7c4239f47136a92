import type { FakeDependencies } from './FakeDependencies';

// SKELETON
export class FakePrinter {
  constructor(readonly dependencies: FakeDependencies) {}
}
