import type { FakeDependencies } from './FakeDependencies';

// SKELETON
export class FakeSpeechRecognizer {
  constructor(readonly dependencies: FakeDependencies) {}
}
