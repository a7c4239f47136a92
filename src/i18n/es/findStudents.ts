import type { findStudents as english } from '../en/findStudents';

export const findStudents: typeof english = {
  title: 'Buscar a mis estudiantes',
  heading: '¿Das clase a estas personas?',
  message: 'Aparecen en tus eventos recientes y próximos.',
  add_one: 'Añadir {{count}} estudiante',
  add_other: 'Añadir {{count}} estudiantes',
  added_one: 'Has añadido {{count}} estudiante',
  added_other: 'Has añadido {{count}} estudiantes',
  unlockToAdd: 'Desbloquear para añadir',
  unsure: '{{count}} eventos · quizá no sean clases',
  emptySelection: 'Marca al menos un nombre',
  limitTitle: '{{limit}} estudiantes gratis',
  limitMessage: 'Desbloquea para añadir más',
  emptyTitle: 'No hay nombres nuevos',
  emptyMessage:
    'Los nombres se buscan en títulos como «Clase con Ana». También puedes añadir estudiantes a mano.',
  addManually: 'Añadir estudiante',
  deniedTitle: 'Sin acceso al calendario',
  deniedMessage: 'Permítelo y los nombres se leerán de los títulos de tus eventos.',
  allow: 'Permitir acceso',
};
