import { makeAutoObservable } from 'mobx';
import type { Countdown, LessonCountdown } from '../../src/services/LessonCountdown';
import type { FakeDependencies } from './FakeDependencies';

/** Behaves as a Live Activity, which outlives the app's process and stays after its end time. */
export class FakeLessonCountdown implements LessonCountdown {
  readonly state: { countdown: Countdown | null } = { countdown: null };

  constructor(private readonly dependencies: FakeDependencies) {
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  /** The time that the system's timer text shows. */
  get remainingMs(): number {
    return Math.max(0, (this.state.countdown?.endTimeMs ?? 0) - this.dependencies.clock.state.nowMs);
  }

  async showCountdown(countdown: Countdown): Promise<void> {
    this.state.countdown = countdown;
  }

  async hideCountdown(): Promise<void> {
    this.state.countdown = null;
  }
}
