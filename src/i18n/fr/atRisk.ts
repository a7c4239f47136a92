import type { atRisk as english } from '../en/atRisk';

export const atRisk: typeof english = {
  description: 'Aucun cours depuis plus de {{days}} jours, et rien de réservé.',
  sections: {
    atRisk: 'Ne réservent plus',
    singleLesson: 'Un seul cours suivi',
    snoozed: 'En pause',
  },
  history: '{{lessons}} · dernier le {{date}}',
  messageOpenedToday: 'Vous avez ouvert un message aujourd’hui',
  messageOpenedDays_one: 'Vous avez ouvert un message hier',
  messageOpenedDays_other: 'Vous avez ouvert un message il y a {{count}} jours',
  message: 'Écrire',
  messageLabel: 'Écrire à {{name}}',
  snooze: 'Reporter',
  snoozeLabel: 'Reporter le rappel pour {{name}}',
  snoozedUntil: 'En pause jusqu’au {{date}}',
  endSnooze: 'Arrêter la pause',
  endSnoozeLabel: 'Arrêter la pause pour {{name}}',
  snoozeEnded: 'Pause arrêtée',
  emptyMessage: 'Vos élèves apparaissent ici après plus de {{days}} jours sans cours ni réservation.',
  changeThreshold: 'Modifier dans les réglages',
};
