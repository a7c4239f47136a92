import { and, asc, between, eq } from 'drizzle-orm';
import type { DateRange } from '../domain/localDate';
import type { DatabaseHandle } from './Database';
import { unmatchedEvents, type UnmatchedEvent } from './schema/calendar';

/** Excludes ignored events. */
export function listUnmatchedEvents(handle: DatabaseHandle, range: DateRange): Promise<UnmatchedEvent[]> {
  return handle
    .select()
    .from(unmatchedEvents)
    .where(
      and(
        between(unmatchedEvents.localDate, range.startDate, range.endDate),
        eq(unmatchedEvents.isIgnored, false),
      ),
    )
    .orderBy(asc(unmatchedEvents.startTimeMs));
}
