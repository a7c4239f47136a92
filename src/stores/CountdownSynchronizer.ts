import { Mutex } from 'async-mutex';
import { reaction } from 'mobx';
import { findLessonInProgress, type WidgetLessonRow } from '../database/widgetLessons';
import { buildCountdown } from '../documents/buildCountdown';
import { getAccentColor } from '../documents/getAccentColor';
import type { Countdown } from '../services/LessonCountdown';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { RootStore } from './RootStore';

const LAST_TIMED_LESSON_KEY = 'lastTimedLessonId';

/** Applies the result of `buildCountdown` to the system's countdown whenever it changes. */
export class CountdownSynchronizer {
  private readonly mutex = new Mutex();
  /** undefined until the first successful call, because an earlier process may have left a countdown. */
  private appliedCountdown: Countdown | null | undefined = undefined;

  constructor(
    private readonly stores: Pick<
      RootStore,
      'services' | 'database' | 'clock' | 'settings' | 'permissions' | 'lessonTimer'
    >,
  ) {}

  start(): Unsubscribe {
    const { database, clock, settings, permissions, lessonTimer } = this.stores;
    const unsubscribes = [
      reaction(
        () => [database.databaseRevision, clock.minuteStartMs, settings.values, lessonTimer.activeTimer],
        () => this.refreshCountdown({ isForced: false }),
      ),
      // The tutor may have dismissed the countdown, or allowed it in the system settings.
      reaction(
        () => [clock.isInForeground, permissions.statuses.notifications],
        () => this.refreshCountdown({ isForced: true }),
        { fireImmediately: true },
      ),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  private async refreshCountdown({ isForced }: { isForced: boolean }): Promise<void> {
    const { services, database, clock } = this.stores;
    const nowMs = services.clock.getNowMs();
    try {
      // At startup this query is queued behind the one that loads the timer, so the timer is known afterwards.
      const lessonInProgress = await database.read((handle) => findLessonInProgress(handle, { nowMs }));
      await this.mutex.runExclusive(async () => {
        await this.recordTimedLesson();
        const countdown = this.getCountdown(lessonInProgress, nowMs);
        const isChanged = JSON.stringify(countdown) !== JSON.stringify(this.appliedCountdown);
        if (isChanged || (isForced && clock.isInForeground)) await this.applyCountdown(countdown);
      });
    } catch (error) {
      console.warn(error);
    }
  }

  private async recordTimedLesson(): Promise<void> {
    const { deviceStorage } = this.stores.services;
    const lessonId = this.stores.lessonTimer.activeTimer?.lessonId;
    if (lessonId && lessonId !== deviceStorage.getValue(LAST_TIMED_LESSON_KEY)) {
      await deviceStorage.setValue(LAST_TIMED_LESSON_KEY, lessonId);
    }
  }

  private getCountdown(lessonInProgress: WidgetLessonRow | null, nowMs: number): Countdown | null {
    const { services, settings, lessonTimer } = this.stores;
    return buildCountdown({
      activeTimer: lessonTimer.activeTimer,
      lessonInProgress,
      lastTimedLessonId: services.deviceStorage.getValue(LAST_TIMED_LESSON_KEY),
      nowMs,
      formatters: settings.getFormatters(),
      accentColor: getAccentColor(settings.values.themeName),
    });
  }

  private async applyCountdown(countdown: Countdown | null): Promise<void> {
    const { services, clock } = this.stores;
    const isStarting = countdown !== null && countdown.lessonId !== this.appliedCountdown?.lessonId;
    // iOS starts a Live Activity only in the foreground.
    if (isStarting && !clock.isInForeground) return;

    if (countdown) await services.lessonCountdown.showCountdown(countdown);
    else await services.lessonCountdown.hideCountdown();
    this.appliedCountdown = countdown;
  }
}
