/** A built-in tag's id is also its translation key. */
export const BUILT_IN_ERROR_TAG_IDS = [
  'verbTenses',
  'prepositions',
  'wordOrder',
  'articles',
  'pronunciation',
  'falseFriends',
  'vocabulary',
  'conjugation',
  'gender',
  'agreement',
  'plurals',
  'pronouns',
  'spelling',
  'questions',
  'fluency',
] as const;
export type BuiltInErrorTagId = (typeof BUILT_IN_ERROR_TAG_IDS)[number];

export interface ErrorTag {
  id: string;
  /** null for a built-in tag that has not been renamed. */
  customLabel: string | null;
}
