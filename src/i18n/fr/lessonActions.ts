import type { lessonActions as english } from '../en/lessonActions';

export const lessonActions: typeof english = {
  cancelLesson: 'Annuler le cours',
  oppositeCharge: {
    held: 'Cours offert',
    noShow: 'Facturer une absence',
    cancelled: 'Annuler et facturer',
  },
  addCharge: 'Facturer ce cours',
  removeCharge: 'Ne pas facturer',
  reinstate: 'Remettre au planning',
  reinstated: 'Cours remis au planning',
  skipNote: 'Ne pas écrire de note',
  notesSkipped_one: 'Cours laissé sans note',
  notesSkipped_other: '{{count}} cours laissés sans note',
  setPrice: 'Essai ou tarif spécial',
  confirmedCharged: {
    held: 'Cours donné',
    noShow: 'Absence facturée',
    cancelled: 'Cours annulé, facturé',
  },
  confirmedUncharged: {
    held: 'Cours offert',
    noShow: 'Absence non facturée',
    cancelled: 'Cours annulé, non facturé',
  },
  confirmedAll_one: '{{count}} cours marqué comme donné',
  confirmedAll_other: '{{count}} cours marqués comme donnés',
  fromPackage_one: 'Sur le forfait · il en restera {{count}}',
  fromPackage_other: 'Sur le forfait · il en restera {{count}}',
  noCreditUsed: 'Non décompté du forfait',
  notCounted: 'Non compté dans les revenus',
  atTrialPrice: 'Au tarif d’essai',
  atOwnPrice: 'À un tarif spécial',
  atUsualPrice: 'Au tarif habituel',
  noPriceYet: 'Aucun tarif défini',
  throughPlatform: 'Payé via {{platform}}',
};
