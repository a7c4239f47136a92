export const notesExport = {};
