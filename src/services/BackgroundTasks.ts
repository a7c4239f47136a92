export interface BackgroundTasks {
  /**
   * Call it while the entry module loads, because the system can start the app only to run `task`. The system
   * decides when that happens, and can skip it.
   */
  registerDailyTask(task: () => Promise<void>): Promise<void>;
}
