import type { note as english } from '../en/note';

export const note: typeof english = {
  draftStatus: {
    saved: 'Borrador guardado',
    failed: 'Borrador sin guardar',
  },
  draftFailed: 'No se ha podido guardar el borrador. Lo que has escrito sigue aquí.',
  status: 'Estado de la clase',
  otherNotesLabel: 'Otras notas · solo para ti',
  placeholders: {
    coveredText: '¿Qué se ha visto en clase?',
    errorsText: 'Correcciones o ejemplos',
    homeworkText: '¿Qué deberes hay?',
    planText: '¿Qué toca después?',
    otherNotesText: 'Algo que recordar',
  },
  fieldTooLong: 'Aquí caben hasta {{limit}} caracteres. Quita {{excess}} para guardar.',
  noteTooLong: 'No se ha guardado: cada campo admite hasta {{limit}} caracteres.',
  sameAsPlanned: 'Según lo previsto',
  earlierHomework: 'Deberes anteriores · marca los hechos',
  moreTags: 'Más…',
  newTag: 'Etiqueta',
  followUp: 'Seguimiento',
  saved: 'Nota guardada',
  nextNote: 'Siguiente nota',
  unsavedTitle: 'Cambios sin guardar',
  unsavedChanges: 'Aún no están en la nota guardada.',
  discardChanges: 'Descartar cambios',
  changesDiscarded: 'Has vuelto a la nota guardada',
};
