import type { dailySummary as english } from '../en/dailySummary';

export const dailySummary: typeof english = {
  title: 'Resumen del día',
  plan: 'Plan',
  lastLesson: 'Última clase · {{date}}',
  errors: 'Errores a vigilar',
  moreHomework_one: 'y {{count}} más',
  moreHomework_other: 'y {{count}} más',
  noPoints: 'No hay notas de clases anteriores.',
  emptyTitle: 'No hay clases este día',
  addLesson: 'Añadir clase',
  print: 'Imprimir',
  printFailed: 'No se ha podido imprimir. Inténtalo de nuevo o envía el PDF.',
};
