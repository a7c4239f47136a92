import { removeCancelledPrefix, type CalendarEvent } from '../calendarEvent';
import { getRuleKey, type EventRule } from '../eventRules';
import { indexByKey } from '../indexByKey';

function relocateScopeRules(
  scope: 'occurrence' | 'series',
  rules: EventRule[],
  events: CalendarEvent[],
  replacedKeys: Map<string, string>,
): EventRule[] {
  const scopeRules = rules.filter((rule) => rule.scope === scope);
  if (scopeRules.length === 0) return [];
  const eventsByKey = indexByKey(events, (event) => getRuleKey(event, scope));
  const eventsByStart = indexByKey(events, (event) => event.startTimeMs);

  // A new phone can reuse an id for an unrelated event, so the key alone is not sufficient.
  function isAttached({ key, title, startTimeMs }: EventRule): boolean {
    const keyEvents = eventsByKey.get(key) ?? [];
    return keyEvents.some(
      (event) => event.startTimeMs === startTimeMs || removeCancelledPrefix(event.title) === title,
    );
  }
  const usedKeys = new Set(scopeRules.filter(isAttached).map((rule) => rule.key));

  function findNewKey(rule: EventRule): string {
    const sameEventKeys = (eventsByStart.get(rule.startTimeMs) ?? [])
      .filter((event) => removeCancelledPrefix(event.title) === rule.title)
      .map((event) => getRuleKey(event, scope));
    return (
      [replacedKeys.get(rule.key), ...sameEventKeys].find((key) => key && !usedKeys.has(key)) ?? rule.key
    );
  }

  return scopeRules.map((rule) => {
    const key = isAttached(rule) ? rule.key : findNewKey(rule);
    usedKeys.add(key);
    const keyEvents = eventsByKey.get(key) ?? [];
    const event = keyEvents.findLast(({ isDetached }) => !isDetached) ?? keyEvents.at(-1);
    return event
      ? { ...rule, key, title: removeCancelledPrefix(event.title), startTimeMs: event.startTimeMs }
      : rule;
  });
}

/**
 * Returns `rules` with the current key, title and start of their events. `replacedKeys` maps the previous key of an
 * occurrence to its current one. `events` must be sorted by start.
 */
export function relocateRules(
  rules: EventRule[],
  events: CalendarEvent[],
  replacedKeys = new Map<string, string>(),
): EventRule[] {
  return [
    ...relocateScopeRules('occurrence', rules, events, replacedKeys),
    ...relocateScopeRules('series', rules, events, new Map()),
    ...rules.filter((rule) => rule.scope === 'title'),
  ];
}
