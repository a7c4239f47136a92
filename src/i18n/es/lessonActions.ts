import type { lessonActions as english } from '../en/lessonActions';

export const lessonActions: typeof english = {
  cancelLesson: 'Cancelar clase',
  oppositeCharge: {
    held: 'Clase gratis',
    noShow: 'Cobrar como ausencia',
    cancelled: 'Cancelar y cobrar',
  },
  addCharge: 'Cobrar esta clase',
  removeCharge: 'No cobrar',
  reinstate: 'Volver a programar',
  reinstated: 'Clase programada de nuevo',
  skipNote: 'Omitir la nota',
  notesSkipped_one: 'Nota omitida',
  notesSkipped_other: '{{count}} notas omitidas',
  setPrice: 'Prueba o precio especial',
  confirmedCharged: {
    held: 'Clase impartida',
    noShow: 'No asistió, se cobra',
    cancelled: 'Cancelada, se cobra',
  },
  confirmedUncharged: {
    held: 'Clase impartida gratis',
    noShow: 'No asistió, no se cobra',
    cancelled: 'Cancelada, no se cobra',
  },
  confirmedAll_one: '{{count}} clase marcada como impartida',
  confirmedAll_other: '{{count}} clases marcadas como impartidas',
  fromPackage_one: 'Del bono · quedará {{count}}',
  fromPackage_other: 'Del bono · quedarán {{count}}',
  noCreditUsed: 'No se descuenta del bono',
  notCounted: 'No cuenta en los ingresos',
  atTrialPrice: 'A precio de prueba',
  atOwnPrice: 'A un precio especial',
  atUsualPrice: 'Al precio habitual',
  noPriceYet: 'Aún no tiene precio',
  throughPlatform: 'Se paga a través de {{platform}}',
};
