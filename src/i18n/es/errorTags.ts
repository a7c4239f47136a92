import type { errorTags as english } from '../en/errorTags';

export const errorTags: typeof english = {
  title: 'Etiquetas de errores',
  introduction: 'Tócalas en una nota o durante la clase para ver qué errores se repiten.',
  newTag: 'Nueva etiqueta',
  label: 'Nombre',
  labelPlaceholder: 'P. ej., Ser y estar',
  labelErrors: {
    empty: 'Ponle un nombre a la etiqueta.',
    tooLong: 'Usa {{limit}} caracteres como máximo.',
    duplicate: 'Ya tienes una etiqueta con este nombre.',
  },
  customSection: 'Tus etiquetas',
  builtInSection: 'Etiquetas predefinidas',
  archivedSection: 'Archivadas',
  rename: 'Cambiar el nombre',
  resetLabel: 'Usar el nombre original',
  archive: 'Archivar',
  archiveHint: 'Se oculta en las notas nuevas y sigue en las antiguas',
  restore: 'Restaurar',
  deleteHint: 'Ninguna nota usa esta etiqueta',
  added: 'Etiqueta añadida',
  renamed: 'Nombre cambiado',
  archived: 'Etiqueta archivada',
  restored: 'Etiqueta restaurada',
  deleted: 'Etiqueta eliminada',
};
