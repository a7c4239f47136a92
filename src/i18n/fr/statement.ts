import type { statement as english } from '../en/statement';

export const statement: typeof english = {
  title: 'Relevé',
  date: 'Date',
  description: 'Désignation',
  amount: 'Montant',
  lesson: 'Cours',
  cancelledLesson: 'Cours annulé',
  missedLesson: 'Cours manqué',
  package_one: 'Forfait de {{count}} cours',
  package_other: 'Forfait de {{count}} cours',
  total: 'Total à régler',
  closing: 'Merci de votre confiance. Si vous avez déjà réglé, ne tenez pas compte de ce relevé.',
  nothingOwed: 'Il ne reste aucun montant à régler.',
};
