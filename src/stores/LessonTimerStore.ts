import { action, computed, makeObservable, observableStruct } from 'mobx';
import { findLessonTimer, replaceLessonTimer, type ActiveTimer } from '../database/lessonTimers';
import type { LessonSummary } from '../database/lessonSummaries';
import {
  createLessonTimer,
  getExpiryTimeMs,
  pauseLessonTimer,
  resumeLessonTimer,
  type LessonTimer,
} from '../domain/lessonTimer';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { RootStore } from './RootStore';
import { watchQuery } from './watchQuery';

type TimerTransition = (timer: LessonTimer | null, nowMs: number) => LessonTimer | null;

export class LessonTimerStore {
  private storedTimer: ActiveTimer | null = null;

  constructor(private readonly stores: Pick<RootStore, 'services' | 'database' | 'clock'>) {
    makeObservable<this, 'storedTimer' | 'setStoredTimer'>(this, {
      storedTimer: observableStruct,
      activeTimer: computed,
      setStoredTimer: action,
    });
  }

  /** The running or paused timer. It becomes null by itself when the timer expires. */
  get activeTimer(): ActiveTimer | null {
    const timer = this.storedTimer;
    return timer && this.stores.clock.nowMs < getExpiryTimeMs(timer) ? timer : null;
  }

  start(): Unsubscribe {
    return watchQuery(this.stores.database, findLessonTimer, (state) => {
      if (state.status === 'ready') this.setStoredTimer(state.data);
    });
  }

  /** Keeps an active timer of `lesson`. Replaces the timer of another lesson, unless `lesson` is over. */
  startTimer(lesson: Pick<LessonSummary, 'id' | 'startTimeMs' | 'endTimeMs'>): Promise<void> {
    return this.applyTransition((timer, nowMs) => {
      if (timer?.lessonId === lesson.id && nowMs < getExpiryTimeMs(timer)) return timer;
      const newTimer = createLessonTimer(lesson, nowMs);
      return nowMs < getExpiryTimeMs(newTimer) ? newTimer : timer;
    });
  }

  pauseTimer(): Promise<void> {
    return this.applyTransition((timer, nowMs) => timer && pauseLessonTimer(timer, nowMs));
  }

  resumeTimer(): Promise<void> {
    return this.applyTransition((timer, nowMs) => timer && resumeLessonTimer(timer, nowMs));
  }

  endTimer(): Promise<void> {
    return this.applyTransition(() => null);
  }

  /** `activeTimer` holds the result by the time that the promise resolves. */
  private async applyTransition(transition: TimerTransition): Promise<void> {
    const nowMs = this.stores.services.clock.getNowMs();
    const storedTimer = await this.stores.database.write(async (handle) => {
      const currentTimer = await findLessonTimer(handle);
      const timer = transition(currentTimer, nowMs);
      if (timer !== currentTimer) await replaceLessonTimer(handle, { timer });
      return findLessonTimer(handle);
    });
    this.setStoredTimer(storedTimer);
  }

  private setStoredTimer(timer: ActiveTimer | null): void {
    this.storedTimer = timer;
  }
}
