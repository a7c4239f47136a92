import { HOUR_MS, MINUTE_MS, SECOND_MS } from './localDate';

const MAX_OVERTIME_MS = 30 * MINUTE_MS;
export const MAX_PAUSE_MS = HOUR_MS;

export interface LessonTimer {
  lessonId: string;
  durationMs: number;
  /** When the countdown reaches zero. Resuming moves it later by the length of the pause. */
  endTimeMs: number;
  pausedAtMs: number | null;
}

/** A lesson that has started counts down to its scheduled end. An early start gets the full duration. */
export function createLessonTimer(
  lesson: { id: string; startTimeMs: number; endTimeMs: number },
  nowMs: number,
): LessonTimer {
  const durationMs = lesson.endTimeMs - lesson.startTimeMs;
  const endTimeMs = Math.min(lesson.endTimeMs, nowMs + durationMs);
  return { lessonId: lesson.id, durationMs, endTimeMs, pausedAtMs: null };
}

export function pauseLessonTimer(timer: LessonTimer, nowMs: number): LessonTimer {
  return { ...timer, pausedAtMs: timer.pausedAtMs ?? nowMs };
}

export function resumeLessonTimer(timer: LessonTimer, nowMs: number): LessonTimer {
  return { ...timer, endTimeMs: nowMs + getRemainingMs(timer, nowMs), pausedAtMs: null };
}

/** Negative in overtime. */
export function getRemainingMs({ endTimeMs, pausedAtMs }: LessonTimer, nowMs: number): number {
  return endTimeMs - (pausedAtMs ?? nowMs);
}

/** The time from which the timer counts as forgotten. */
export function getExpiryTimeMs({
  endTimeMs,
  pausedAtMs,
}: Pick<LessonTimer, 'endTimeMs' | 'pausedAtMs'>): number {
  return pausedAtMs === null ? endTimeMs + MAX_OVERTIME_MS : pausedAtMs + MAX_PAUSE_MS;
}

/** "31:46", "1:05:00", or "+2:10" in overtime. */
export function formatCountdown(remainingMs: number): string {
  const remainingSeconds = Math.ceil(remainingMs / SECOND_MS);
  const totalSeconds = Math.abs(remainingSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  const digits = hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
  return remainingSeconds < 0 ? `+${digits}` : digits;
}
