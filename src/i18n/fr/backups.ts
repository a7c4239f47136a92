import type { backups as english } from '../en/backups';

export const backups: typeof english = {
  title: 'Sauvegardes',
  backUpNow: 'Sauvegarder maintenant',
  backedUp: 'Sauvegarde enregistrée',
  backedUpLocally: 'Sauvegarde enregistrée sur ce téléphone',
  backupFailed: 'La sauvegarde a échoué. Vos notes sont intactes, réessayez.',
  megabytes: '{{size}}\u00a0Mo',
  dateTime: '{{date}}, {{time}}',
  status: {
    today: 'Sauvegardé aujourd’hui à {{time}}',
    yesterday: 'Sauvegardé hier à {{time}}',
    earlier: 'Sauvegardé le {{date}}',
    none: 'Pas encore de sauvegarde',
    noneDetail: 'Une par jour, automatiquement',
    cloud: 'Sur votre propre iCloud',
    uploading: 'En attente d’envoi vers iCloud',
    directory: 'Dans votre dossier de sauvegarde',
    local: 'Sur ce téléphone uniquement',
  },
  schedule:
    'Une sauvegarde est faite chaque jour où vous utilisez l’app. Les {{count}} dernières sont conservées.',
  locations: {
    cloud: 'iCloud',
    uploading: 'Envoi en attente',
    directory: 'Votre dossier',
    local: 'Ce téléphone',
  },
  kinds: { automatic: 'Quotidienne', manual: 'Manuelle', safety: 'Copie de secours' },
  otherInstallation: 'D’un autre téléphone ou d’une installation précédente',
  listHeading: 'Vos sauvegardes',
  emptyTitle: 'Pas encore de sauvegarde',
  emptyMessage: 'Les sauvegardes quotidiennes commencent dès que vous ajoutez des élèves.',
  exportFile: 'Exporter une sauvegarde',
  exportHint: 'Tout en un seul fichier',
  exportFailed: 'Impossible d’exporter la sauvegarde. Réessayez.',
  importFile: 'Importer une sauvegarde',
  importHint: 'Un fichier de {{size}} au plus',
  chooseDirectory: 'Choisir un dossier',
  changeDirectory: 'Changer de dossier',
  directoryHint: 'Android ne garde que la dernière copie, jusqu’à 25\u00a0Mo. Un dossier les garde toutes.',
  directoryChosenHint:
    'Choisissez-en un qu’une autre app synchronise, pour garder vos sauvegardes si vous perdez le téléphone.',
  restore: 'Restaurer',
  restoreHint: 'Vous verrez d’abord son contenu',
  restoreTitle: 'Restaurer cette sauvegarde\u00a0?',
  restoreMessage: 'Elle contient {{students}} et {{notes}}. Elle remplace tout le contenu actuel de l’app.',
  safetyNotice: 'Une copie de secours est faite avant, pour pouvoir revenir en arrière.',
  unreadableNotice: 'Le carnet qui ne s’est pas ouvert reste sur ce téléphone.',
  restored: 'Sauvegarde restaurée',
  restoreUndone: 'Restauration annulée',
  restoreFailed: 'La restauration n’a pas abouti. Rien n’est perdu, réessayez.',
  recover: 'Restaurer une sauvegarde',
  noneFound: 'Aucune sauvegarde trouvée',
  noneFoundHints: {
    cloud: 'Si vous avez exporté une sauvegarde, importez son fichier.',
    directory: 'Choisissez le dossier où vous gardiez vos sauvegardes, ou importez un fichier.',
  },
  deleteTitle: 'Supprimer cette sauvegarde\u00a0?',
  deleteMessage:
    'Cette sauvegarde ({{date}}) sera supprimée définitivement. Vos élèves et vos notes ne changent pas.',
  deleted: 'Sauvegarde supprimée',
  steps: {
    copying: 'Copie de votre carnet…',
    reading: 'Ouverture de la sauvegarde…',
    checking: 'Vérification de la sauvegarde…',
    saving: 'Enregistrement de la sauvegarde…',
    safetyBackup: 'Création d’une copie de secours…',
    replacing: 'Restauration de votre carnet…',
  },
  invalid: {
    empty: 'Ce fichier est vide. Choisissez une autre sauvegarde.',
    tooLarge: 'Ce fichier dépasse la limite de {{size}} par sauvegarde.',
    foreign: 'Ce fichier n’est pas une sauvegarde de cette app.',
    damaged: 'Cette sauvegarde est endommagée ou incomplète. Choisissez-en une autre.',
    newer: 'Cette sauvegarde provient d’une version plus récente. Mettez l’app à jour pour la restaurer.',
    schemaMismatch: 'Cette sauvegarde a été modifiée hors de l’app et ne peut pas être restaurée.',
  },
  downloadFailed:
    'Impossible de télécharger cette sauvegarde depuis iCloud. Vérifiez votre connexion et réessayez.',
  warnings: {
    signedOut: {
      title: 'iCloud est désactivé',
      message:
        'Les sauvegardes restent sur ce téléphone pour l’instant. Dans les Réglages du téléphone, connectez-vous à iCloud et activez iCloud Drive pour cette app.',
    },
    cloudFull: {
      title: 'Votre iCloud est plein',
      message:
        'Les sauvegardes restent sur ce téléphone pour l’instant. Libérez de l’espace iCloud dans les Réglages du téléphone.',
    },
    cloudUnreachable: {
      title: 'iCloud ne répond pas',
      message:
        'Les sauvegardes restent sur ce téléphone pour l’instant. Vérifiez qu’iCloud Drive est activé, puis relancez une sauvegarde.',
    },
    directoryUnreachable: {
      title: 'Le dossier de sauvegarde est inaccessible',
      message:
        'Il est peut-être plein, déplacé ou supprimé. Les sauvegardes restent sur ce téléphone jusqu’à ce que vous choisissiez à nouveau un dossier.',
    },
    autoBackupLimit: {
      title: 'Votre carnet approche de la limite d’Android',
      message:
        'Android ne sauvegarde plus une app au-delà de 25\u00a0Mo. Choisissez un dossier pour protéger vos notes.',
    },
    storageFull: {
      title: 'Plus de place pour la sauvegarde du jour',
      message: 'Le stockage du téléphone est plein. Libérez de l’espace, puis relancez une sauvegarde.',
    },
    failed: {
      title: 'La sauvegarde du jour n’a pas abouti',
      message: 'Vos notes et vos sauvegardes précédentes sont intactes. Relancez une sauvegarde.',
    },
  },
};
