import type { search as english } from '../en/search';

export const search: typeof english = {
  placeholder: 'Estudiantes y notas',
  notes: 'Notas',
  promptTitle: 'Busca en tu cuaderno',
  promptMessage: 'Encuentra un nombre, un tema o una corrección en cualquier clase.',
  noMatchesMessage: 'Prueba con menos palabras o solo con el principio de una.',
};
