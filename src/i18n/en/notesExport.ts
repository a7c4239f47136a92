export const notesExport = {
  fileName: 'Lesson notes',
  progress: 'Exporting your notes…',
  empty: 'There are no notes to export yet.',
  failed: 'Couldn’t export the notes. Please try again.',
  columns: {
    student: 'Student',
    date: 'Date',
    time: 'Time',
    minutes: 'Minutes',
    status: 'Status',
    errorTags: 'Error tags',
  },
};
