import type { AccentColor } from './WidgetBridge';

/** LessonActivityAttributes.swift decodes this type. All text is localized and formatted. */
export interface Countdown {
  lessonId: string;
  studentName: string;
  statusText: string;
  /** Replaces `statusText` when the system still shows the countdown after `endTimeMs`. */
  finishedText: string;
  startTimeMs: number;
  endTimeMs: number;
  /** null while the countdown runs. */
  pause: { remainingTimeText: string; elapsedFraction: number } | null;
  accentColor: AccentColor;
  url: string;
  /** The name of the notification channel in the Android settings. */
  channelName: string;
}

/** A Live Activity on iOS and an ongoing notification on Android. At most one is shown. */
export interface LessonCountdown {
  /**
   * Starts or updates the countdown. It shows nothing when the tutor has turned the feature off in the system
   * settings. On iOS, starting one in the background rejects.
   */
  showCountdown(countdown: Countdown): Promise<void>;
  /** Also ends a countdown that an earlier process started. */
  hideCountdown(): Promise<void>;
}
