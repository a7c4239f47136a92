import type { atRisk as english } from '../en/atRisk';

export const atRisk: typeof english = {
  description: 'Más de {{days}} días sin clase y nada reservado.',
  sections: {
    atRisk: 'Han dejado de reservar',
    singleLesson: 'Solo tuvieron una clase',
    snoozed: 'En pausa',
  },
  history: '{{lessons}} · última el {{date}}',
  messageOpenedToday: 'Has abierto un mensaje hoy',
  messageOpenedDays_one: 'Abriste un mensaje ayer',
  messageOpenedDays_other: 'Abriste un mensaje hace {{count}} días',
  message: 'Escribir',
  messageLabel: 'Escribir a {{name}}',
  snooze: 'Pausar',
  snoozeLabel: 'Pausar el aviso de {{name}}',
  snoozedUntil: 'En pausa hasta el {{date}}',
  endSnooze: 'Quitar la pausa',
  endSnoozeLabel: 'Quitar la pausa de {{name}}',
  snoozeEnded: 'Pausa quitada',
  emptyMessage: 'Aquí aparece quien lleve más de {{days}} días sin clase y no tenga nada reservado.',
  changeThreshold: 'Cambiar en Ajustes',
};
