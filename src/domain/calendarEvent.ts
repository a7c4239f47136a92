import { normalizeText } from './normalizeText';

export interface TimeSpan {
  startTimeMs: number;
  endTimeMs: number;
}

/** What identifies one occurrence. */
export interface EventIdentity {
  /** The occurrences of a series share it. */
  id: string;
  /** null for an event that does not repeat. */
  seriesId: string | null;
  /** The start that the series gives this occurrence. null for a single event, and for a detached one on Android. */
  originalStartTimeMs: number | null;
}

/** One occurrence of an event in a device calendar. */
export interface CalendarEvent extends EventIdentity, TimeSpan {
  calendarId: string;
  title: string;
  isAllDay: boolean;
  isCancelled: boolean;
  /** An occurrence that was edited separately from its series. */
  isDetached: boolean;
}

/** The state of a lesson's event at the last sync. */
export const EVENT_STATUSES = ['active', 'cancelled', 'missing'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

const CANCELLED_PREFIX_PATTERN =
  /^\s*(cancell?ed( event)?|(evento )?cancelad[oa]|([ée]v[ée]nement )?annul[ée]e?)\s*:\s*/i;

export function hasCancelledPrefix(title: string): boolean {
  return CANCELLED_PREFIX_PATTERN.test(title);
}

export function removeCancelledPrefix(title: string): string {
  return title.replace(CANCELLED_PREFIX_PATTERN, '');
}

/** Equal for titles that differ only in case, accents, spacing or a cancelled prefix. */
export function getTitleKey(title: string): string {
  return normalizeText(removeCancelledPrefix(title)).replace(/\s+/g, ' ').trim();
}

/** Stays the same when the occurrence moves, except when Android detaches it from its series. */
export function getOccurrenceKey({ id, seriesId, originalStartTimeMs }: EventIdentity): string {
  return seriesId === null || originalStartTimeMs === null ? id : `${seriesId}@${originalStartTimeMs}`;
}
