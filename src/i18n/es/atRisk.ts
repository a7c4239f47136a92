import type { atRisk as english } from '../en/atRisk';

export const atRisk: typeof english = {
  description: 'Más de {{days}} días sin clase y nada reservado.',
  sections: {
    atRisk: 'Ya no reservan',
    singleLesson: 'Solo tuvieron una clase',
    snoozed: 'Avisos pospuestos',
  },
  history: '{{lessons}} · última el {{date}}',
  messageOpenedToday: 'Has abierto un mensaje hoy',
  messageOpenedDays_one: 'Abriste un mensaje ayer',
  messageOpenedDays_other: 'Abriste un mensaje hace {{count}} días',
  message: 'Escribir',
  messageLabel: 'Escribir a {{name}}',
  snooze: 'Posponer',
  snoozeLabel: 'Posponer el aviso de {{name}}',
  snoozedUntil: 'Pospuesto hasta el {{date}}',
  endSnooze: 'Reactivar',
  endSnoozeLabel: 'Reactivar el aviso de {{name}}',
  snoozeEnded: 'Aviso reactivado',
  emptyMessage: 'Aquí aparece quien lleve más de {{days}} días sin clase y no tenga nada reservado.',
  changeThreshold: 'Cambiar el plazo',
};
