import type { ErrorTag } from './errorTag';

/** Fewer notes than this cannot show a trend. */
const MIN_TREND_NOTE_COUNT = 4;
const MIN_EARLIER_COUNT = 2;
const MAX_LISTED_TAG_COUNT = 4;

export interface ErrorTrend {
  errorTag: ErrorTag;
  /** The notes that have the tag: in all, in the earlier half and in the later half. */
  totalCount: number;
  earlierCount: number;
  laterCount: number;
}

export interface ErrorTrends {
  /** Tags that appeared at least twice in the earlier half, and at most half as often in the later one. */
  improvements: ErrorTrend[];
  /** The most frequent of the other tags that still occur. */
  practiceAreas: ErrorTrend[];
}

/** `noteTags` holds the tags of each note, oldest first. The middle note of an odd count is in neither half. */
export function calculateErrorTrends(noteTags: ErrorTag[][]): ErrorTrends {
  const halfCount = noteTags.length < MIN_TREND_NOTE_COUNT ? 0 : Math.floor(noteTags.length / 2);
  const trendsByTagId = new Map<string, ErrorTrend>();
  // Visiting the newest note first makes ties go to the most recent tag.
  [...noteTags].reverse().forEach((errorTags, recencyIndex) => {
    for (const errorTag of errorTags) {
      const trend = trendsByTagId.get(errorTag.id) ?? {
        errorTag,
        totalCount: 0,
        earlierCount: 0,
        laterCount: 0,
      };
      trend.totalCount += 1;
      if (recencyIndex < halfCount) trend.laterCount += 1;
      if (recencyIndex >= noteTags.length - halfCount) trend.earlierCount += 1;
      trendsByTagId.set(errorTag.id, trend);
    }
  });

  const trends = [...trendsByTagId.values()];
  const hasImproved = ({ earlierCount, laterCount }: ErrorTrend): boolean =>
    earlierCount >= MIN_EARLIER_COUNT && laterCount <= earlierCount / 2;
  const getReduction = ({ earlierCount, laterCount }: ErrorTrend): number => earlierCount - laterCount;
  return {
    improvements: trends
      .filter(hasImproved)
      .sort((first, second) => getReduction(second) - getReduction(first))
      .slice(0, MAX_LISTED_TAG_COUNT),
    practiceAreas: trends
      .filter((trend) => !hasImproved(trend) && trend.totalCount > trend.earlierCount)
      .sort((first, second) => second.totalCount - first.totalCount)
      .slice(0, MAX_LISTED_TAG_COUNT),
  };
}
