import type { studentForm as english } from '../en/studentForm';

export const studentForm: typeof english = {
  newTitle: 'Ajouter un élève',
  editTitle: 'Modifier la fiche',
  name: 'Nom',
  nameRequired: 'Saisissez un nom.',
  tooLong: 'Utilisez au maximum {{limit}} caractères.',
  duplicateName:
    'Quelqu’un porte déjà ce nom. Ajoutez un nom de famille ou une initiale pour que les cours du calendrier soient bien associés.',
  duplicateArchivedName:
    'Une fiche archivée porte ce nom. S’il s’agit de la même personne, désarchivez-la pour garder tout son historique.',
  matchKeys: 'Mots-clés du calendrier',
  matchKeysHint: 'Autres noms figurant dans vos événements, séparés par des virgules.',
  optional: 'Facultatif',
  language: 'Langue des messages et des bilans',
  priceSection: 'Tarif',
  priceChangeHint: 'Un nouveau tarif s’applique dès aujourd’hui. Les cours passés gardent le leur.',
  teachingSection: 'Enseignement',
  level: 'Niveau',
  noLevel: 'Non précisé',
  goal: 'Objectif',
  goalPlaceholder: 'Un examen, un emploi, un voyage…',
  meetingUrl: 'Lien de visioconférence',
  meetingUrlPlaceholder: 'https://…',
  meetingUrlInvalid: 'Saisissez un lien web, par exemple https://meet.example.com/abc.',
  notes: 'Notes privées',
  notesHint: 'Jamais incluses dans les messages ni les bilans.',
  isActive: 'Fiche active',
  isActiveHint: 'Désactivez pour archiver. Les notes et les revenus sont conservés.',
  limitTitle: 'Pas encore enregistré',
  limitMessage:
    'La version gratuite accepte {{limit}} élèves actifs. Débloquez-la, ou archivez quelqu’un puis enregistrez à nouveau.',
  added: 'Vous avez ajouté {{name}}',
  saved: 'Modifications enregistrées',
  delete: 'Supprimer la fiche',
  deleteTitle: 'Supprimer {{name}}\u00a0?',
  deleteMessage:
    'Cela supprime aussi {{lessons}}, {{notes}} et {{packages}}, et les retire de vos revenus. Une sauvegarde est d’abord créée. Pour garder l’historique, archivez plutôt la fiche.',
  packageCount_one: '{{count}} forfait',
  packageCount_other: '{{count}} forfaits',
  deleted: 'Vous avez supprimé {{name}}',
  deleteFailed: 'Impossible de sauvegarder puis de supprimer. Rien n’a été effacé.',
};
