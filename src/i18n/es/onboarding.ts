import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: 'Paso {{stepNumber}} de {{stepCount}}',
  skip: 'Omitir',
  notNow: 'Ahora no',
  welcome: {
    title: 'Llega a cada clase con todo listo',
    briefingTitle: 'Cada clase, preparada',
    briefingMessage: 'El plan, los deberes y los errores a los que prestar atención.',
    noteTitle: 'Notas en segundos',
    noteMessage: 'Toca o dicta. Tus ingresos se suman solos.',
    privacyTitle: 'Siempre privado',
    privacyMessage: 'Sin cuenta ni rastreo. Tus notas se quedan en tu teléfono y en tu propia nube.',
    start: 'Empezar',
    restore: 'Restaurar una copia',
    backupFoundTitle: 'Hola de nuevo',
    backupFoundMessage: 'Hay una copia de seguridad de tu cuaderno.',
  },
  calendar: {
    title: 'Tu calendario es tu agenda',
    message:
      'Las clases de Preply, italki o tus propias reservas se vinculan a cada estudiante por el nombre del título.',
    allow: 'Conectar calendario',
    selectTitle: '¿Dónde están tus clases?',
    selectMessage: 'Solo se leen los calendarios que marques.',
  },
  profile: {
    title: 'Un poco sobre ti',
    message: 'Podrás cambiarlo en Ajustes.',
    name: 'Tu nombre (opcional)',
    currencyHint: 'Cada estudiante puede tener la suya.',
  },
  notifications: {
    title: 'Que no se te escape ninguna nota',
    message: 'Recibe el plan justo antes de cada clase y un aviso para escribir la nota al terminar.',
    allow: 'Activar recordatorios',
  },
};
