import type { errorTags as english } from '../en/errorTags';

export const errorTags: typeof english = {
  title: 'Étiquettes d’erreurs',
  introduction: 'Touchez-les dans une note ou pendant le cours pour voir quelles erreurs reviennent.',
  newTag: 'Nouvelle étiquette',
  label: 'Nom',
  labelPlaceholder: 'Par exemple, Subjonctif',
  labelErrors: {
    empty: 'Donnez un nom à l’étiquette.',
    tooLong: 'Utilisez {{limit}} caractères au maximum.',
    duplicate: 'Vous avez déjà une étiquette de ce nom.',
  },
  customSection: 'Vos étiquettes',
  builtInSection: 'Étiquettes prédéfinies',
  archivedSection: 'Archivées',
  rename: 'Renommer',
  resetLabel: 'Reprendre le nom d’origine',
  archive: 'Archiver',
  archiveHint: 'Masquée dans les nouvelles notes, conservée dans les anciennes',
  restore: 'Restaurer',
  deleteHint: 'Aucune note n’utilise cette étiquette',
  added: 'Étiquette ajoutée',
  renamed: 'Étiquette renommée',
  archived: 'Étiquette archivée',
  restored: 'Étiquette restaurée',
  deleted: 'Étiquette supprimée',
};
