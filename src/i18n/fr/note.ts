import type { note as english } from '../en/note';

export const note: typeof english = {};
