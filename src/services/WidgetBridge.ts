import type { Unsubscribe } from './Unsubscribe';

// WidgetSnapshot.swift and WidgetSnapshot.kt decode these types. All text is localized and formatted.

/** Colors are #RRGGBB. */
export interface AccentColor {
  light: string;
  dark: string;
}

export interface WidgetLesson {
  studentName: string;
  /** The time range of an entry's main lesson, or the day and start time of a later one. */
  scheduleText: string;
  url: string;
}

/** What a widget shows from `startTimeMs` until the next entry starts. */
export interface WidgetEntry {
  startTimeMs: number;
  heading: string;
  /** The lesson in progress, or else the next one. */
  lesson: WidgetLesson | null;
  laterLessons: WidgetLesson[];
  /** Shown when `lesson` is null. */
  emptyText: string;
  /** One line without a name, for the smallest widgets. */
  shortText: string;
  /** The start time of `lesson`, or null when it is on a later day. */
  todayTimeText: string | null;
  /** null in the last entry, which marks the end of the known schedule. */
  todayCount: number | null;
  todayCountText: string;
  url: string;
}

export interface SpokenEarnings {
  text: string;
  /** The end of the month that `text` describes. */
  expiryTimeMs: number;
  expiredText: string;
}

export interface WidgetSnapshot {
  /** As of the first entry. `start` and `end` are ISO 8601 instants. */
  nextLesson: { student: string; start: string; end: string } | null;
  todayCount: number;
  entries: WidgetEntry[];
  accentColor: AccentColor;
  earnings: SpokenEarnings;
}

export interface WidgetBridge {
  /** Replaces the shared JSON file atomically and redraws the widgets. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Deep links from voice shortcuts. A link that launched the app is held until the first subscription. */
  subscribeToShortcutUrls(listener: (url: string) => void): Unsubscribe;
}
