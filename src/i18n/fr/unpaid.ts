import type { unpaid as english } from '../en/unpaid';

export const unpaid: typeof english = {
  title: 'Impayés',
  totalOwed: 'On vous doit',
  notPaid: 'Non payé',
  markPaid: 'Marquer comme payé',
  markUnpaid: 'Marquer comme impayé',
  markItemPaid: 'Marquer comme payé\u00a0: {{item}}',
  markAllPaid: 'Tout est payé',
  markAllPaidLabel: 'Tout est payé\u00a0: {{name}}',
  markedPaid: 'Paiement enregistré',
  markedUnpaid: 'Paiement annulé',
  remind: 'Relancer',
  remindLabel: 'Relancer {{name}}',
  statement: 'Relevé',
  statementLabel: 'Relevé pour {{name}}',
  packageItem_one: 'Forfait de {{count}} cours',
  packageItem_other: 'Forfait de {{count}} cours',
  packageCount_one: '{{count}} forfait',
  packageCount_other: '{{count}} forfaits',
  emptyTitle: 'Tout est réglé',
  emptyMessage: 'Les cours particuliers et les forfaits restent ici jusqu’à leur règlement.',
};
