import { Mutex } from 'async-mutex';
import { reaction } from 'mobx';
import { findLessonInProgress } from '../database/widgetLessons';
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

  private refreshCountdown({ isForced }: { isForced: boolean }): Promise<void> {
    return this.mutex
      .runExclusive(async () => {
        const countdown = await this.loadCountdown();
        const isChanged = JSON.stringify(countdown) !== JSON.stringify(this.appliedCountdown);
        if (isChanged || (isForced && this.stores.clock.isInForeground)) await this.applyCountdown(countdown);
      })
      .catch(console.warn);
  }

  private async loadCountdown(): Promise<Countdown | null> {
    const { services, database, settings, lessonTimer } = this.stores;
    const nowMs = services.clock.getNowMs();
    const lessonInProgress = await database.read((handle) => findLessonInProgress(handle, { nowMs }));

    // Read after the query, which at startup is queued behind the query that loads the timer.
    const { activeTimer } = lessonTimer;
    if (activeTimer && activeTimer.lessonId !== services.deviceStorage.getValue(LAST_TIMED_LESSON_KEY)) {
      await services.deviceStorage.setValue(LAST_TIMED_LESSON_KEY, activeTimer.lessonId);
    }
    return buildCountdown({
      activeTimer,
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
