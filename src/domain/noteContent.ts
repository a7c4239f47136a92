import type { ConfirmedLessonStatus, LessonStatus } from './lessonStatus';

export const NOTE_TEXT_FIELDS = [
  'coveredText',
  'errorsText',
  'homeworkText',
  'planText',
  'otherNotesText',
] as const;
export type NoteTextField = (typeof NOTE_TEXT_FIELDS)[number];

export type NoteContent = Record<NoteTextField, string> & { errorTagIds: string[] };

/** Everything that the note editor saves. */
export type NoteValues = NoteContent & { status: ConfirmedLessonStatus; isCharged: boolean };

export type NoteDraft = NoteValues & {
  /** The lesson's own status and charge when the draft was written. */
  lessonState: { status: LessonStatus; isCharged: boolean };
};

export const MAX_NOTE_FIELD_LENGTH = 20_000;

export function createEmptyNoteContent(): NoteContent {
  return {
    coveredText: '',
    errorsText: '',
    homeworkText: '',
    planText: '',
    otherNotesText: '',
    errorTagIds: [],
  };
}

export function isWithinNoteFieldLimit(text: string): boolean {
  return text.length <= MAX_NOTE_FIELD_LENGTH;
}

/** Joins two texts with a line break. Either may be empty. */
export function appendText(existingText: string, addedText: string): string {
  if (addedText === '') return existingText;
  return existingText.trim() === '' ? addedText : `${existingText.trimEnd()}\n${addedText}`;
}

/** Ignores the order of the tags and the whitespace that saving removes. */
export function areNoteValuesEqual(first: NoteValues, second: NoteValues): boolean {
  return (
    first.status === second.status &&
    first.isCharged === second.isCharged &&
    NOTE_TEXT_FIELDS.every((field) => first[field].trim() === second[field].trim()) &&
    first.errorTagIds.length === second.errorTagIds.length &&
    first.errorTagIds.every((id) => second.errorTagIds.includes(id))
  );
}

/** Appends each text of `addedContent` to its field, and adds its tags. */
export function mergeNoteContent(values: NoteValues, addedContent: NoteContent): NoteValues {
  const errorTagIds = [...new Set([...values.errorTagIds, ...addedContent.errorTagIds])];
  const mergedValues = { ...values, errorTagIds };
  for (const field of NOTE_TEXT_FIELDS) mergedValues[field] = appendText(values[field], addedContent[field]);
  return mergedValues;
}
