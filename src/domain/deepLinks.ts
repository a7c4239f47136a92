import { toLocalDate, toTimeMs, type LocalDate } from './localDate';

export const URL_SCHEME = 'lessonnotes';

/** `target` is the host of the URL. The other field, if any, is its only path segment. */
export type DeepLink =
  | { target: 'today' | 'next-lesson' | 'new-note' | 'earnings' }
  | { target: 'briefing' | 'note' | 'timer'; lessonId: string }
  | { target: 'summary'; date: LocalDate }
  | { target: 'package'; studentId: string };

const URL_PATTERN = new RegExp(`^${URL_SCHEME}://([a-z-]+)(?:/([\\w-]{1,64}))?/?$`);
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function formatDeepLink(link: DeepLink): string {
  const baseUrl = `${URL_SCHEME}://${link.target}`;
  if ('lessonId' in link) return `${baseUrl}/${link.lessonId}`;
  if ('studentId' in link) return `${baseUrl}/${link.studentId}`;
  if ('date' in link) return `${baseUrl}/${link.date}`;
  return baseUrl;
}

function isExistingDate(text: string): boolean {
  return DATE_PATTERN.test(text) && toLocalDate(toTimeMs(text)) === text;
}

/** Returns null for another scheme, an unknown target, or a missing, surplus or malformed parameter. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, target, parameter] = URL_PATTERN.exec(url) ?? [];
  switch (target) {
    case 'today':
    case 'next-lesson':
    case 'new-note':
    case 'earnings':
      return parameter ? null : { target };
    case 'briefing':
    case 'note':
    case 'timer':
      return parameter ? { target, lessonId: parameter } : null;
    case 'summary':
      return parameter && isExistingDate(parameter) ? { target, date: parameter } : null;
    case 'package':
      return parameter ? { target, studentId: parameter } : null;
    default:
      return null;
  }
}
