import type { timer as english } from '../en/timer';

export const timer: typeof english = {
  endsAt: 'Termina: {{time}}',
  endedAt: 'Fin previsto: {{time}}',
  paused: 'En pausa',
  ofDuration: 'de {{duration}}',
  overtime: 'de más',
  tagPrompt: '¿Has oído un error? Tócalo',
  pause: 'Pausar',
  resume: 'Reanudar',
  endLesson: 'Terminar clase',
  overTitle: 'Esta clase ha terminado',
  overMessage: 'El temporizador se ha detenido. Los errores que tocaste te esperan en la nota.',
};
