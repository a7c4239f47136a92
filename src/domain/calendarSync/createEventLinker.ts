import { getOccurrenceKey, getTitleKey, removeCancelledPrefix, type CalendarEvent } from '../calendarEvent';
import { createStudentMatcher } from '../createStudentMatcher';
import type { EventRule, RuleScope } from '../eventRules';
import type { LinkedEvent, MatchingInputs } from './syncModel';

export type LinkEvents = (events: CalendarEvent[], rules: EventRule[]) => LinkedEvent[];

function indexRules(rules: EventRule[], scope: RuleScope): Map<string | null, EventRule> {
  return new Map(rules.filter((rule) => rule.scope === scope).map((rule) => [rule.key, rule]));
}

/** The returned function finds each event's student: by the narrowest rule, or else by its title. */
export function createEventLinker({ activeStudents, tutorName }: Omit<MatchingInputs, 'rules'>): LinkEvents {
  const matchStudent = createStudentMatcher(activeStudents, tutorName);
  const activeStudentIds = new Set<string | null>(activeStudents.map((student) => student.id));
  const matchesByTitle = new Map<string, { titleKey: string; studentId: string | null }>();

  function matchTitle(title: string): { titleKey: string; studentId: string | null } {
    const cachedMatch = matchesByTitle.get(title);
    if (cachedMatch) return cachedMatch;
    const match = { titleKey: getTitleKey(title), studentId: matchStudent(removeCancelledPrefix(title)) };
    matchesByTitle.set(title, match);
    return match;
  }

  // A series or title rule creates no further lessons for an archived student.
  function getRuleStudentId({ scope, studentId }: EventRule): string | null {
    return scope === 'occurrence' || activeStudentIds.has(studentId) ? studentId : null;
  }

  return (events, rules) => {
    const occurrenceRules = indexRules(rules, 'occurrence');
    const seriesRules = indexRules(rules, 'series');
    const titleRules = indexRules(rules, 'title');
    return events.map((event) => {
      const occurrenceKey = getOccurrenceKey(event);
      const { titleKey, studentId } = matchTitle(event.title);
      const rule =
        occurrenceRules.get(occurrenceKey) ??
        seriesRules.get(event.seriesId) ??
        titleRules.get(titleKey) ??
        null;
      return { ...event, occurrenceKey, rule, studentId: rule ? getRuleStudentId(rule) : studentId };
    });
  };
}
