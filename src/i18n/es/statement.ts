import type { statement as english } from '../en/statement';

export const statement: typeof english = {
  title: 'Estado de cuenta',
  date: 'Fecha',
  description: 'Concepto',
  amount: 'Importe',
  lesson: 'Clase',
  cancelledLesson: 'Clase cancelada',
  missedLesson: 'Falta de asistencia',
  package_one: 'Bono de {{count}} clase',
  package_other: 'Bono de {{count}} clases',
  total: 'Total pendiente',
  closing: 'Gracias por aprender conmigo. Si ya has pagado, no tienes que hacer nada.',
  nothingOwed: 'No tiene ningún importe pendiente.',
};
