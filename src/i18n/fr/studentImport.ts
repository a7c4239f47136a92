import type { studentImport as english } from '../en/studentImport';

export const studentImport: typeof english = {
  title: 'Importer des élèves',
  introTitle: 'Vous avez déjà une liste\u00a0?',
  introMessage: 'Choisissez un fichier Excel (.xlsx) ou CSV. Vous vérifierez chaque ligne avant tout ajout.',
  exampleTitle: 'À quoi ressemble le fichier',
  columns: {
    name: 'Nom',
    price: 'Tarif',
    commission: 'Commission',
    language: 'Langue',
  },
  exampleHint:
    'Seul le nom est obligatoire. L’ordre des colonnes est libre, et vous pouvez ajouter Devise et Plateforme.',
  limitsHint: 'Jusqu’à {{rowCount}} lignes et {{megabytes}} Mo.',
  chooseFile: 'Choisir un fichier',
  chooseAnotherFile: 'Choisir un autre fichier',
  openFailed: 'Impossible d’ouvrir le fichier. Veuillez réessayer.',
  refusedTitle: 'Impossible d’importer ce fichier',
  fileProblems: {
    fileTooLarge:
      'Il dépasse {{megabytes}} Mo. Copiez uniquement votre liste d’élèves dans un nouveau fichier.',
    contentsTooLarge:
      'Une fois ouvert, il dépasse {{megabytes}} Mo. Copiez uniquement votre liste d’élèves dans un nouveau fichier.',
    tooManyRows:
      'Il compte plus de {{rowCount}} lignes. Scindez-le ou copiez uniquement votre liste d’élèves dans un nouveau fichier.',
    unreadable:
      'Il est endommagé, protégé par un mot de passe ou dans un autre format. Enregistrez-le au format Excel (.xlsx) ou CSV.',
    noNameColumn:
      'Il n’a pas de colonne de noms. Saisissez «\u00a0Nom\u00a0» dans la cellule au-dessus des noms de vos élèves.',
    noRows: 'Il ne contient pas d’élèves. Ajoutez une ligne par élève sous les titres des colonnes.',
    unbalancedQuote:
      'La ligne {{rowNumber}} contient un guillemet isolé. Supprimez-le et enregistrez à nouveau le fichier.',
    repeatedColumn: 'Deux colonnes ont le même sens\u00a0: {{headers}}. Renommez-en une ou supprimez-la.',
  },
  ignoredColumns: 'Colonnes ignorées\u00a0: {{headers}}',
  rowGroups: 'Lignes',
  groups: {
    new: 'À ajouter',
    duplicate: 'Doublons',
    invalid: 'À corriger',
  },
  groupHints: {
    new: 'Vérifiez les tarifs et les commissions.',
    duplicate: 'Ces lignes sont ignorées et ne modifient aucune fiche.',
    invalid:
      'Ces lignes sont ignorées. Corrigez-les et réimportez le fichier\u00a0: personne n’est ajouté deux fois.',
  },
  row: 'Ligne {{rowNumber}}',
  noName: 'Sans nom',
  noPrice: 'Sans tarif',
  unsupportedLanguage: '«\u00a0{{text}}\u00a0» n’est pas disponible\u00a0: les messages seront en français.',
  commission: '{{percent}} de commission',
  willBeArchived: 'À archiver',
  alreadyAdded: 'Déjà dans votre carnet',
  repeatsRow: 'Même nom qu’à la ligne {{rowNumber}}',
  rowProblems: {
    missingName: 'Le nom est vide.',
    invalidName: 'Cela ne ressemble pas à un nom.',
    garbledName: 'Les accents sont illisibles. Enregistrez le fichier au format Excel (.xlsx).',
    nameTooLong: 'Le nom dépasse {{maxLength}} caractères.',
    extraCells: '«\u00a0{{text}}\u00a0» n’a pas de colonne. Cherchez une virgule en trop.',
    invalidPrice: '«\u00a0{{text}}\u00a0» n’est pas un tarif. Utilisez un nombre comme 22,50.',
    ambiguousPrice:
      '«\u00a0{{text}}\u00a0» peut se lire en milliers ou en décimales. Écrivez par exemple 1500 ou 1,50.',
    unknownCurrency:
      'La devise de «\u00a0{{text}}\u00a0» n’est pas claire. Utilisez un code comme EUR ou USD.',
    conflictingCurrency: '«\u00a0{{text}}\u00a0» ne correspond pas à la colonne de devise.',
    invalidCommission: '«\u00a0{{text}}\u00a0» n’est pas une commission entre 0 et 100\u00a0%.',
  },
  limitTitle_one: 'Il reste {{count}} place active',
  limitTitle_other: 'Il reste {{count}} places actives',
  limitReachedTitle: 'Limite gratuite atteinte',
  limitMessage:
    'La version gratuite permet de suivre {{limit}} élèves à la fois. Cochez vos élèves du moment.',
  limitReachedMessage:
    'La version gratuite permet de suivre {{limit}} élèves à la fois. Les fiches archivées ne comptent pas.',
  unlock: 'Lever la limite',
  selectionFull: 'Décochez d’abord quelqu’un, ou levez la limite.',
  archiveRest: 'Ajouter les autres aux archives',
  archiveAll: 'Ajouter aux archives',
  import_one: 'Importer {{count}} élève',
  import_other: 'Importer {{count}} élèves',
  nothingSelected: 'Personne à importer',
  importing: 'Ajout des élèves…',
  importFailed: 'L’import n’a pas abouti et personne n’a été ajouté. Veuillez réessayer.',
  resultTitle_one: 'Vous avez importé {{count}}\u00a0élève',
  resultTitle_other: 'Vous avez importé {{count}}\u00a0élèves',
  resultMessage: 'Les cours de votre calendrier sont associés aux fiches actives grâce au nom.',
  result: {
    activeCount: 'Fiches actives',
    archivedCount: 'Fiches archivées',
    overLimitCount: 'Au-delà de la limite gratuite',
    deselectedCount: 'Lignes décochées',
    duplicateCount: 'Doublons ignorés',
    invalidCount: 'Lignes à corriger',
  },
};
