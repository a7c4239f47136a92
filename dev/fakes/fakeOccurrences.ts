import type { CalendarEvent } from '../../src/domain/calendarEvent';
import type { NewCalendarEvent } from '../../src/services/Calendar';

export const CALENDAR_PLATFORMS = ['ios', 'android'] as const;
export type CalendarPlatform = (typeof CALENDAR_PLATFORMS)[number];

/** A single event, or one occurrence of a series. */
export interface FakeOccurrence extends NewCalendarEvent {
  /** Unique per occurrence. */
  id: string;
  isAllDay?: boolean;
  isCancelled?: boolean;
  series?: { id: string; originalStartTimeMs: number; isDetached: boolean };
}

/** Reports an occurrence as the platform's adapter does. */
export function toCalendarEvent(
  occurrence: FakeOccurrence,
  platform: CalendarPlatform,
  doesIosReplaceDetachedIds: boolean,
): CalendarEvent {
  const { id, calendarId, title, startTimeMs, endTimeMs, series } = occurrence;
  const event: CalendarEvent = {
    id: series?.id ?? id,
    calendarId,
    title,
    startTimeMs,
    endTimeMs,
    isAllDay: occurrence.isAllDay ?? false,
    isCancelled: occurrence.isCancelled ?? false,
    isDetached: series?.isDetached ?? false,
    seriesId: series?.id ?? null,
    originalStartTimeMs: series?.originalStartTimeMs ?? null,
  };
  if (!event.isDetached) return event;
  if (platform === 'android') return { ...event, id, originalStartTimeMs: null };
  return doesIosReplaceDetachedIds ? { ...event, id, seriesId: id } : event;
}
