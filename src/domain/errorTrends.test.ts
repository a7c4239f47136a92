import { calculateErrorTrends } from './errorTrends';

/** Each string is one note, and each of its letters is a tag id. */
function calculateTrends(...notes: string[]) {
  return calculateErrorTrends(notes.map((tagIds) => [...tagIds].map((id) => ({ id, customLabel: null }))));
}

test('counts a tag as improved when it occurs half as often in the later half', () => {
  expect(calculateTrends('a', 'a', 'a', '')).toMatchObject({
    improvements: [{ earlierCount: 2, laterCount: 1 }],
    practiceAreas: [],
  });
});

test('keeps a tag that fell only slightly among the practice areas', () => {
  expect(calculateTrends('a', 'a', 'a', 'a', 'a', '')).toMatchObject({
    improvements: [],
    practiceAreas: [{ totalCount: 5 }],
  });
});

test('claims no improvement from three notes', () => {
  expect(calculateTrends('a', 'a', '').improvements).toEqual([]);
});

test('omits a single early occurrence', () => {
  expect(calculateTrends('a', '', '', '')).toEqual({ improvements: [], practiceAreas: [] });
});

test('orders practice areas by count and then by recency', () => {
  const { practiceAreas } = calculateTrends('ac', 'bc');

  expect(practiceAreas.map(({ errorTag }) => errorTag.id)).toEqual(['c', 'b', 'a']);
});
