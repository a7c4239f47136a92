import type { findStudents as english } from '../en/findStudents';

export const findStudents: typeof english = {
  title: 'Buscar a mis estudiantes',
  heading: '¿Das clase a estas personas?',
  message: 'Estos nombres aparecen en tus eventos recientes y próximos.',
  add_one: 'Añadir {{count}} estudiante',
  add_other: 'Añadir {{count}} estudiantes',
  added_one: 'Has añadido {{count}} estudiante',
  added_other: 'Has añadido {{count}} estudiantes',
  selectNone: 'Marca al menos un nombre',
  limitTitle: 'Hasta {{limit}} estudiantes gratis',
  limitMessage: 'Elige con quién empezar o desbloquea la app para añadir a todo el mundo.',
  emptyTitle: 'No hay nombres nuevos',
  emptyMessage:
    'Los nombres se buscan en títulos como «Clase con Ana». También puedes añadir estudiantes a mano.',
  addManually: 'Añadir estudiante',
  deniedTitle: 'Sin acceso al calendario',
  deniedMessage: 'Permítelo y los nombres se leerán de los títulos de tus eventos.',
  allow: 'Permitir acceso',
};
