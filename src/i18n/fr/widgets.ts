import type { widgets as english } from '../en/widgets';

export const widgets: typeof english = {
  now: 'En ce moment',
  next: 'À suivre',
  nextAt: 'Prochain cours à {{time}}',
  lessonUntil: 'Cours jusqu’à {{time}}',
  todayCount_one: '{{count}} cours aujourd’hui',
  todayCount_other: '{{count}} cours aujourd’hui',
  noLessonsToday: 'Aucun cours aujourd’hui',
  noUpcomingLessons: 'Aucun cours à venir',
  openToUpdate: 'Ouvrez l’app pour voir vos cours',
  openApp: 'Ouvrez l’app',
  earnings: 'En {{month}}, vous avez gagné {{amounts}} pour l’instant, commissions déduites.',
  amountList: '{{others}} et {{last}}',
  noEarnings: 'Vous n’avez pas encore de revenus en {{month}}.',
  earningsExpired: 'Ouvrez Lesson Notes pour actualiser les revenus de ce mois-ci.',
  countdownChannel: 'Compte à rebours du cours',
  countdownEnds: 'Se termine à {{time}}',
  countdownPaused: 'En pause',
  countdownFinished: 'Temps écoulé',
};
