import type { notesExport as english } from '../en/notesExport';

export const notesExport: typeof english = {};
