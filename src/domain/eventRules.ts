import { getOccurrenceKey, getTitleKey, type EventIdentity } from './calendarEvent';

/** From the narrowest to the widest. A narrower rule takes precedence. */
export const RULE_SCOPES = ['occurrence', 'series', 'title'] as const;
export type RuleScope = (typeof RULE_SCOPES)[number];

/** A manual Link or Ignore choice. */
export interface EventRule {
  id: string;
  scope: RuleScope;
  key: string;
  /** With `startTimeMs`, describes the latest occurrence seen, which finds the event after its id changes. */
  title: string;
  startTimeMs: number;
  /** null ignores the event. */
  studentId: string | null;
}

/** Returns null when `scope` does not apply to the event. */
export function getRuleKey(event: EventIdentity & { title: string }, scope: RuleScope): string | null {
  if (scope === 'occurrence') return getOccurrenceKey(event);
  return scope === 'series' ? event.seriesId : getTitleKey(event.title) || null;
}
