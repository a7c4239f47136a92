export const NOTE_TEXT_FIELDS = [
  'coveredText',
  'errorsText',
  'homeworkText',
  'planText',
  'otherNotesText',
] as const;
export type NoteTextField = (typeof NOTE_TEXT_FIELDS)[number];

export type NoteContent = Record<NoteTextField, string> & { errorTagIds: string[] };

export const MAX_NOTE_FIELD_LENGTH = 20_000;
