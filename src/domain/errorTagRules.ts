import { BUILT_IN_ERROR_TAG_IDS, type ErrorTag } from './errorTag';
import { normalizeText } from './normalizeText';

export const MAX_ERROR_TAG_LABEL_LENGTH = 40;

export type LabelError = 'empty' | 'tooLong' | 'duplicate';

export function isBuiltInTag({ id }: ErrorTag): boolean {
  return BUILT_IN_ERROR_TAG_IDS.some((builtInId) => builtInId === id);
}

export function normalizeLabelSpacing(label: string): string {
  return label.trim().replace(/\s+/g, ' ');
}

/** Ignores case, accents and spacing. */
export function areLabelsEqual(firstLabel: string, secondLabel: string): boolean {
  return (
    normalizeText(normalizeLabelSpacing(firstLabel)) === normalizeText(normalizeLabelSpacing(secondLabel))
  );
}

export function findLabelError(label: string, otherLabels: string[]): LabelError | null {
  const { length } = normalizeLabelSpacing(label);
  if (length === 0) return 'empty';
  if (length > MAX_ERROR_TAG_LABEL_LENGTH) return 'tooLong';
  return otherLabels.some((otherLabel) => areLabelsEqual(label, otherLabel)) ? 'duplicate' : null;
}

/** The tags of `frequentTagIds` in that order, and then the others in their own order. */
export function sortErrorTags<Tag extends ErrorTag>(errorTags: Tag[], frequentTagIds: string[]): Tag[] {
  return [
    ...frequentTagIds.flatMap((tagId) => errorTags.filter(({ id }) => id === tagId)),
    ...errorTags.filter(({ id }) => !frequentTagIds.includes(id)),
  ];
}

export function toggleErrorTagId(errorTagIds: string[], errorTagId: string): string[] {
  return errorTagIds.includes(errorTagId)
    ? errorTagIds.filter((id) => id !== errorTagId)
    : [...errorTagIds, errorTagId];
}
