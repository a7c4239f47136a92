import { useIsNarrowerThan } from './useIsNarrowerThan';

const MIN_REGULAR_WIDTH = 350;

/** True on a narrow phone or with large text, where text needs the space of decorative elements. */
export function useIsCompactLayout(): boolean {
  return useIsNarrowerThan(MIN_REGULAR_WIDTH);
}
