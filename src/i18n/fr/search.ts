import type { search as english } from '../en/search';

export const search: typeof english = {
  placeholder: 'Élèves et notes',
  notes: 'Notes',
  promptTitle: 'Cherchez dans votre carnet',
  promptMessage: 'Retrouvez un nom, un sujet ou une correction dans tous vos cours.',
  noMatchesMessage: 'Essayez avec moins de mots, ou seulement le début d’un mot.',
};
