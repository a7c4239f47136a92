import type { ConfirmedLessonStatus } from './lessonStatus';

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
