import type { ActiveTimer } from '../database/lessonTimers';
import type { WidgetLessonRow } from '../database/widgetLessons';
import { formatDeepLink } from '../domain/deepLinks';
import { createLessonTimer, formatCountdown, getRemainingMs } from '../domain/lessonTimer';
import type { Formatters } from '../i18n/Formatters';
import { getTranslator } from '../i18n/translator';
import type { Countdown } from '../services/LessonCountdown';
import type { AccentColor } from '../services/WidgetBridge';

interface CountdownInput {
  activeTimer: ActiveTimer | null;
  lessonInProgress: WidgetLessonRow | null;
  /** The last lesson that had a timer. Once that timer is ended, the lesson gets no countdown of its own. */
  lastTimedLessonId: string | null;
  nowMs: number;
  formatters: Formatters;
  accentColor: AccentColor;
}

function selectTimer({
  activeTimer,
  lessonInProgress,
  lastTimedLessonId,
  nowMs,
}: CountdownInput): ActiveTimer | null {
  if (activeTimer && getRemainingMs(activeTimer, nowMs) > 0) return activeTimer;
  if (!lessonInProgress || lessonInProgress.id === lastTimedLessonId) return null;
  return { ...createLessonTimer(lessonInProgress, nowMs), studentName: lessonInProgress.studentName };
}

/** The countdown of the timer while it has time left, or else of the lesson in progress. */
export function buildCountdown(input: CountdownInput): Countdown | null {
  const timer = selectTimer(input);
  if (!timer) return null;

  const { nowMs, formatters, accentColor } = input;
  const { lessonId, studentName, durationMs, endTimeMs } = timer;
  const t = getTranslator(formatters.language);
  const remainingMs = getRemainingMs(timer, nowMs);
  const pause =
    timer.pausedAtMs === null
      ? null
      : { remainingTimeText: formatCountdown(remainingMs), elapsedFraction: 1 - remainingMs / durationMs };
  return {
    lessonId,
    studentName,
    statusText: pause
      ? t('widgets.countdownPaused')
      : t('widgets.countdownEnds', { time: formatters.formatTime(endTimeMs) }),
    finishedText: t('widgets.countdownFinished'),
    startTimeMs: endTimeMs - durationMs,
    endTimeMs,
    pause,
    accentColor,
    url: formatDeepLink({ target: timer === input.activeTimer ? 'timer' : 'briefing', lessonId }),
    channelName: t('widgets.countdownChannel'),
  };
}
