import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  titles: {
    followUp: 'Seguimiento',
    winBack: 'Invitar a volver',
    renewal: 'Renovación del bono',
    paymentReminder: 'Recordatorio de pago',
  },
  language: 'Idioma de tu estudiante',
  text: 'Mensaje',
  hint: 'Toca el texto para editarlo. Las notas privadas nunca se incluyen.',
  editsKept: 'Tus cambios se conservan en {{languages}}, pero no se traducen.',
  reset: 'Restaurar el texto original',
  wasReset: 'Texto original restaurado',
  shareStatement: 'Detalle en PDF',
  allPaidTitle: 'Todo pagado',
  greeting: '¡Hola, {{name}}!',
  followUp: {
    thanksToday: 'Gracias por la clase de hoy, ha sido un placer.',
    thanksYesterday: 'Gracias por la clase de ayer, fue un placer.',
    thanksOnDate: 'Gracias por la clase del {{date}}. Fue un placer.',
    missed: 'Qué pena lo de la clase del {{date}}. Espero que todo vaya bien.',
    covered: 'Lo que vimos:',
    errors: 'Para repasar:',
    homework: 'Tus deberes:',
    plan: 'En la próxima clase:',
    closingWithDate: 'Si tienes alguna duda, escríbeme. ¡Nos vemos el {{date}}!',
    closing: 'Si tienes alguna duda, escríbeme. ¡Hasta pronto!',
  },
  winBack: {
    opening: 'Hace un tiempo que no tenemos clase y quería saber qué tal te va.',
    plan: 'Todavía tengo esto preparado para ti:',
    closing:
      'Si quieres retomar las clases, dime qué días te vienen bien y buscamos un hueco. Sin ningún compromiso. ¡Me encantaría volver a verte!',
  },
  renewal: {
    remaining_one: 'Te escribo para avisarte de que te queda {{count}} clase del bono.',
    remaining_other: 'Te escribo para avisarte de que te quedan {{count}} clases del bono.',
    finished: 'Te escribo para avisarte de que ya hemos terminado las clases del bono.',
    offer_one: '¿Quieres que sigamos? Puedo prepararte otro bono de {{count}} clase por {{price}}.',
    offer_other: '¿Quieres que sigamos? Puedo prepararte otro bono de {{count}} clases por {{price}}.',
    question: '¿Quieres que sigamos con uno nuevo?',
    closing: 'Dímelo cuando puedas. ¡Disfruto mucho de nuestras clases!',
  },
  paymentReminder: {
    opening:
      'Espero que todo vaya bien. Solo quería recordarte que hay un pago pendiente de {{total}} por nuestras clases.',
    closing:
      '¿Podrías hacerlo cuando tengas un momento? Si ya lo has hecho, no hagas caso de este mensaje. ¡Muchas gracias!',
  },
};
