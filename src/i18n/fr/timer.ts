import type { timer as english } from '../en/timer';

export const timer: typeof english = {
  endsAt: 'Fin à {{time}}',
  endedAt: 'Fin prévue à {{time}}',
  paused: 'En pause',
  ofDuration: 'sur {{duration}}',
  overtime: 'de dépassement',
  tagPrompt: 'Une erreur\u00a0? Cochez-la',
  pause: 'Pause',
  resume: 'Reprendre',
  endLesson: 'Terminer',
  overTitle: 'Ce cours est terminé',
  overMessage: 'Le minuteur s’est arrêté. Les erreurs que vous avez cochées vous attendent dans la note.',
};
