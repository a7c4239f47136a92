import type { widgets as english } from '../en/widgets';

export const widgets: typeof english = {
  now: 'Ahora',
  next: 'Siguiente',
  nextAt: 'Próxima clase: {{time}}',
  lessonUntil: 'Clase hasta {{time, withArticle}}',
  todayCount_one: '{{count}} clase hoy',
  todayCount_other: '{{count}} clases hoy',
  noLessonsToday: 'Hoy no hay clases',
  noUpcomingLessons: 'No hay clases previstas',
  openToUpdate: 'Abre la app para ver tus clases',
  openApp: 'Abre la app',
  earnings: 'En lo que va de {{month}} has ganado {{amounts}}, descontadas las comisiones.',
  amountList: '{{others}} y {{last}}',
  noEarnings: 'Todavía no tienes ingresos en {{month}}.',
  earningsExpired: 'Abre Lesson Notes para actualizar los ingresos de este mes.',
  countdownChannel: 'Cuenta atrás de la clase',
  countdownEnds: 'Termina a {{time, withArticle}}',
  countdownPaused: 'En pausa',
  countdownFinished: 'Se acabó el tiempo',
};
