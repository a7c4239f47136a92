import type { studentForm as english } from '../en/studentForm';

export const studentForm: typeof english = {
  newTitle: 'Añadir estudiante',
  editTitle: 'Editar ficha',
  name: 'Nombre',
  nameRequired: 'Escribe un nombre.',
  tooLong: 'Usa como máximo {{limit}} caracteres.',
  duplicateName:
    'Ya tienes a alguien con este nombre. Añade un apellido o una inicial para que las clases del calendario se vinculen bien.',
  duplicateArchivedName:
    'Hay alguien con este nombre en el archivo. Si es la misma persona, desarchívala para conservar todo su historial.',
  matchKeys: 'Palabras clave del calendario',
  matchKeysHint: 'Otros nombres que aparecen en tus eventos, separados por comas.',
  optional: 'Opcional',
  language: 'Idioma de los mensajes e informes',
  priceSection: 'Precio',
  priceChangeHint: 'Un precio nuevo se aplica desde hoy. Las clases pasadas conservan el suyo.',
  teachingSection: 'Enseñanza',
  level: 'Nivel',
  noLevel: 'Sin indicar',
  goal: 'Objetivo',
  goalPlaceholder: 'Un examen, un trabajo, un viaje…',
  meetingUrl: 'Enlace de la videollamada',
  meetingUrlPlaceholder: 'https://…',
  meetingUrlInvalid: 'Escribe un enlace web, como https://meet.example.com/abc.',
  notes: 'Notas privadas',
  notesHint: 'Nunca se incluyen en mensajes ni informes.',
  isActive: 'En activo',
  isActiveHint: 'Desactívalo para archivar. Se conservan las notas y los ingresos.',
  limitTitle: 'Aún sin guardar',
  limitMessage:
    'La versión gratuita admite {{limit}} estudiantes en activo. Desbloquéala, o archiva a alguien y vuelve a guardar.',
  added: 'Has añadido a {{name}}',
  saved: 'Cambios guardados',
  delete: 'Eliminar ficha',
  deleteTitle: '¿Eliminar a {{name}}?',
  deleteMessage:
    'También se eliminan {{lessons}}, {{notes}} y {{packages}}, y dejan de contar en tus ingresos. Antes se hace una copia de seguridad. Para conservar el historial, archiva la ficha.',
  packageCount_one: '{{count}} bono',
  packageCount_other: '{{count}} bonos',
  deleted: 'Has eliminado a {{name}}',
  deleteFailed: 'No se pudo hacer la copia y eliminar. No se ha borrado nada.',
};
