import type { findStudents as english } from '../en/findStudents';

export const findStudents: typeof english = {
  title: 'Trouver mes élèves',
  heading: 'Ce sont vos élèves\u00a0?',
  message: 'D’après vos événements récents et à venir.',
  add_one: 'Ajouter {{count}} élève',
  add_other: 'Ajouter {{count}} élèves',
  added_one: 'Vous avez ajouté {{count}} élève',
  added_other: 'Vous avez ajouté {{count}} élèves',
  unlockToAdd: 'Débloquer pour ajouter',
  unsure: '{{count}} événements · peut-être pas des cours',
  emptySelection: 'Cochez au moins un nom',
  limitTitle: 'Gratuit jusqu’à {{limit}} élèves',
  limitMessage: 'Débloquez pour en ajouter plus',
  emptyTitle: 'Aucun nouveau nom',
  emptyMessage:
    'Les noms sont repérés dans des titres comme «\u00a0Cours avec Ana\u00a0». Vous pouvez aussi ajouter vos élèves à la main.',
  addManually: 'Créer une fiche élève',
  deniedTitle: 'Accès au calendrier désactivé',
  deniedMessage: 'Autorisez-le pour lire les noms de vos élèves dans les titres de vos événements.',
  allow: 'Autoriser l’accès',
};
