import { useIsNarrowerThan } from './useIsNarrowerThan';

const MIN_UNWRAPPED_WIDTH = 240;

/** True when even a short label can wrap, so that an icon beside it would waste a column. */
export function useIsTextVeryLarge(): boolean {
  return useIsNarrowerThan(MIN_UNWRAPPED_WIDTH);
}
