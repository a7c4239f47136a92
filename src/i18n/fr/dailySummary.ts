import type { dailySummary as english } from '../en/dailySummary';

export const dailySummary: typeof english = {
  title: 'Résumé du jour',
  plan: 'Au programme',
  lastLesson: 'Dernier cours · {{date}}',
  errors: 'Erreurs à surveiller',
  moreHomework_one: 'et {{count}} autre',
  moreHomework_other: 'et {{count}} autres',
  noPoints: 'Aucune note des cours précédents.',
  emptyTitle: 'Aucun cours ce jour-là',
  addLesson: 'Ajouter un cours',
  print: 'Imprimer',
  printFailed: 'Impossible d’imprimer. Réessayez ou envoyez le PDF.',
};
