import type { unpaid as english } from '../en/unpaid';

export const unpaid: typeof english = {
  title: 'Pendientes',
  totalOwed: 'Te deben',
  notPaid: 'Sin pagar',
  markPaid: 'Marcar como pagado',
  markUnpaid: 'Marcar como pendiente',
  markItemPaid: 'Marcar como pagado: {{item}}',
  markAllPaid: 'Todo pagado',
  markAllPaidLabel: 'Todo pagado: {{name}}',
  markedPaid: 'Pago registrado',
  markedUnpaid: 'Pago anulado',
  remind: 'Recordar',
  remindLabel: 'Recordar el pago a {{name}}',
  statement: 'Extracto',
  statementLabel: 'Extracto de {{name}}',
  packageItem_one: 'Bono de {{count}} clase',
  packageItem_other: 'Bono de {{count}} clases',
  packageCount_one: '{{count}} bono',
  packageCount_other: '{{count}} bonos',
  emptyTitle: 'Todo está pagado',
  emptyMessage: 'Las clases particulares y los bonos aparecen aquí hasta que registras su pago.',
};
