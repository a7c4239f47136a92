import { getOccurrenceKey, type CalendarEvent } from '../calendarEvent';
import type { EventRule } from '../eventRules';
import { createEventLinker } from './createEventLinker';
import { pairLessons } from './pairLessons';
import { planLessonChanges } from './planLessonChanges';
import { planUnmatchedChanges } from './planUnmatchedChanges';
import { relocateRules } from './relocateRules';
import { restoreSeriesIds } from './restoreSeriesIds';
import {
  getEventStartTime,
  getStoredIdentity,
  type LinkedEvent,
  type SyncInput,
  type SyncLesson,
  type SyncPlan,
  type SyncUnmatchedEvent,
} from './syncModel';

/** Maps the stored key of each paired lesson to the current key of its event, where they differ. */
function findReplacedKeys(
  events: LinkedEvent[],
  pairedLessons: (SyncLesson | undefined)[],
): Map<string, string> {
  const replacedKeys = new Map<string, string>();
  events.forEach(({ occurrenceKey }, index) => {
    const lesson = pairedLessons[index];
    if (!lesson) return;
    const storedKey = getOccurrenceKey(getStoredIdentity(lesson));
    if (storedKey !== occurrenceKey) replacedKeys.set(storedKey, occurrenceKey);
  });
  return replacedKeys;
}

function listUpdatedRules(storedRules: EventRule[], rules: EventRule[]): EventRule[] {
  const storedRulesById = new Map(storedRules.map((rule) => [rule.id, rule]));
  return rules.filter(({ id, key, title, startTimeMs }) => {
    const storedRule = storedRulesById.get(id);
    return storedRule?.key !== key || storedRule.title !== title || storedRule.startTimeMs !== startTimeMs;
  });
}

/** Returns the row changes that make the stored lessons agree with `input.events`, which are sorted by start. */
export function planSync(input: SyncInput): SyncPlan {
  const calendarEvents = restoreSeriesIds(input);
  const linkEvents = createEventLinker(input);
  let rules = input.coverage ? relocateRules(input.rules, calendarEvents) : input.rules;
  let events = linkEvents(calendarEvents, rules);
  const pairedLessons = pairLessons(events, input);

  // An occurrence that Android detaches gets a new key and start, so only its lesson leads to its rule.
  const replacedKeys = findReplacedKeys(events, pairedLessons);
  if (replacedKeys.size > 0) {
    rules = relocateRules(rules, calendarEvents, replacedKeys);
    events = linkEvents(calendarEvents, rules);
  }

  const pairs = events.map((event, index) => ({ event, lesson: pairedLessons[index] }));
  const { changes, studentlessEvents } = planLessonChanges(pairs, input);
  return {
    lessons: changes,
    unmatchedEvents: planUnmatchedChanges(events, studentlessEvents, input),
    updatedRules: listUpdatedRules(input.rules, rules),
  };
}

/** Rebuilds the events of stored rows, so that they can be matched again without reading the device. */
export function rebuildStoredEvents(
  lessons: SyncLesson[],
  unmatchedEvents: SyncUnmatchedEvent[],
): CalendarEvent[] {
  const flags = { isAllDay: false, isDetached: false };
  const lessonEvents = lessons
    .filter((lesson) => lesson.calendarEventId !== null && lesson.eventStatus !== 'missing')
    .map((lesson) => ({
      ...flags,
      ...getStoredIdentity(lesson),
      calendarId: lesson.calendarId ?? '',
      title: lesson.eventTitle ?? '',
      startTimeMs: getEventStartTime(lesson),
      endTimeMs: getEventStartTime(lesson) + lesson.endTimeMs - lesson.startTimeMs,
      isCancelled: lesson.eventStatus === 'cancelled',
    }));
  const otherEvents = unmatchedEvents.map((row) => {
    const { calendarId, title, startTimeMs, endTimeMs } = row;
    return {
      ...flags,
      ...getStoredIdentity(row),
      calendarId,
      title,
      startTimeMs,
      endTimeMs,
      isCancelled: false,
    };
  });
  return [...lessonEvents, ...otherEvents].sort((first, second) => first.startTimeMs - second.startTimeMs);
}
