import type { FakeDependencies } from './FakeDependencies';

// SKELETON
export class FakeLessonCountdown {
  constructor(readonly dependencies: FakeDependencies) {}
}
