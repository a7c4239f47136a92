import type { atRisk as english } from '../en/atRisk';

export const atRisk: typeof english = {
  description: 'Aucun cours depuis plus de {{days}} jours, et rien de réservé.',
  sections: {
    atRisk: 'Ne réservent plus',
    singleLesson: 'Un seul cours suivi',
    snoozed: 'Relances reportées',
  },
  history: '{{lessons}} · dernier le {{date}}',
  messageOpenedToday: 'Vous avez ouvert un message aujourd’hui',
  messageOpenedDays_one: 'Vous avez ouvert un message hier',
  messageOpenedDays_other: 'Vous avez ouvert un message il y a {{count}} jours',
  message: 'Écrire',
  messageLabel: 'Écrire à {{name}}',
  snooze: 'Reporter',
  snoozeLabel: 'Reporter la relance de {{name}}',
  snoozedUntil: 'Relance reportée au {{date}}',
  endSnooze: 'Réactiver',
  endSnoozeLabel: 'Réactiver la relance de {{name}}',
  snoozeEnded: 'Relance réactivée',
  emptyMessage: 'Vos élèves apparaissent ici après plus de {{days}} jours sans cours ni réservation.',
  changeThreshold: 'Modifier le délai',
};
