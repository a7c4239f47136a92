import type { notesExport as english } from '../en/notesExport';

export const notesExport: typeof english = {
  fileName: 'Notes de cours',
  progress: 'Export de vos notes…',
  empty: 'Il n’y a pas encore de notes à exporter.',
  failed: 'Impossible d’exporter les notes. Veuillez réessayer.',
  columns: {
    student: 'Élève',
    date: 'Date',
    time: 'Heure',
    minutes: 'Minutes',
    status: 'Statut',
    errorTags: 'Étiquettes d’erreurs',
  },
};
