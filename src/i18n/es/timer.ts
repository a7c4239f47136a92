import type { timer as english } from '../en/timer';

export const timer: typeof english = {
  endsAt: 'Termina a {{time, withArticle}}',
  endedAt: 'Debía terminar a {{time, withArticle}}',
  paused: 'En pausa',
  ofDuration: 'de {{duration}}',
  overtime: 'de más',
  tagPrompt: '¿Has oído un error? Márcalo',
  pause: 'Pausar',
  resume: 'Reanudar',
  endLesson: 'Terminar clase',
  overTitle: 'Esta clase ha terminado',
  overMessage: 'El temporizador se ha detenido. Los errores que has marcado te esperan en la nota.',
};
