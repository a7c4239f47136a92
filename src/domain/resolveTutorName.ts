import { findNamePair, isNamePrefix } from './extractTitleName';
import { indexByKey } from './indexByKey';

const MIN_GUEST_COUNT = 2;

/** Returns the host whom `eventTitles` pair with the most guests, or null. */
function findMostFrequentHost(eventTitles: string[]): string | null {
  const pairs = [...new Set(eventTitles)].flatMap((title) => findNamePair(title) ?? []);
  const [host] = [...indexByKey(pairs, ({ hostName }) => hostName)]
    .map(([name, hostPairs]) => ({ name, guestCount: new Set(hostPairs.map((pair) => pair.guestName)).size }))
    .sort((first, second) => second.guestCount - first.guestCount);
  return host && host.guestCount >= MIN_GUEST_COUNT ? host.name : null;
}

/** The host of the booking titles replaces `typedName` only when that is empty or the start of the host's name. */
export function resolveTutorName(eventTitles: string[], typedName: string): string {
  const hostName = findMostFrequentHost(eventTitles);
  return hostName !== null && (typedName === '' || isNamePrefix(typedName, hostName)) ? hostName : typedName;
}
