import type { note as english } from '../en/note';

export const note: typeof english = {
  draftStatus: {
    saved: 'Brouillon enregistré',
    failed: 'Brouillon non enregistré',
  },
  draftFailed: 'Impossible d’enregistrer le brouillon. Votre texte est toujours là.',
  status: 'Statut du cours',
  otherNotesLabel: 'Autres notes · pour vous uniquement',
  placeholders: {
    coveredText: 'Qu’avez-vous travaillé\u00a0?',
    errorsText: 'Corrections ou exemples',
    homeworkText: 'Quels sont les devoirs\u00a0?',
    planText: 'Et ensuite\u00a0?',
    otherNotesText: 'À ne pas oublier',
  },
  fieldTooLong: 'Ce champ est limité à {{limit}} caractères. Retirez-en {{excess}} pour enregistrer.',
  noteTooLong: 'Non enregistré\u00a0: chaque champ est limité à {{limit}} caractères.',
  sameAsPlanned: 'Comme prévu',
  earlierHomework: 'Devoirs précédents · cochez ce qui est fait',
  moreTags: 'Plus…',
  newTag: 'Étiquette',
  followUp: 'Suivi',
  saved: 'Note enregistrée',
  nextNote: 'Note suivante',
  unsavedTitle: 'Modifications non enregistrées',
  unsavedChanges: 'Elles ne sont pas encore dans la note enregistrée.',
  discardChanges: 'Abandonner',
  changesDiscarded: 'Retour à la note enregistrée',
};
