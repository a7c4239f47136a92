import type { notesExport as english } from '../en/notesExport';

export const notesExport: typeof english = {
  fileName: 'Notas de clase',
  progress: 'Exportando tus notas…',
  empty: 'Aún no hay notas que exportar.',
  failed: 'No se han podido exportar las notas. Inténtalo de nuevo.',
  columns: {
    student: 'Estudiante',
    date: 'Fecha',
    time: 'Hora',
    minutes: 'Minutos',
    status: 'Estado',
    errorTags: 'Etiquetas de errores',
  },
};
