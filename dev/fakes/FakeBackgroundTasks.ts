import type { BackgroundTasks } from '../../src/services/BackgroundTasks';
import type { FakeDependencies } from './FakeDependencies';

export class FakeBackgroundTasks implements BackgroundTasks {
  private dailyTask: (() => Promise<void>) | null = null;

  constructor(readonly dependencies: FakeDependencies) {}

  async registerDailyTask(task: () => Promise<void>): Promise<void> {
    this.dailyTask = task;
  }

  /** Runs the task as the system would. */
  async runDailyTask(): Promise<void> {
    if (!this.dailyTask) throw new Error('runDailyTask was called before registerDailyTask');
    await this.dailyTask();
  }
}
