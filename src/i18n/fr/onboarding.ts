import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: 'Étape {{stepNumber}} sur {{stepCount}}',
  skip: 'Passer',
  notNow: 'Plus tard',
  welcome: {
    title: 'Abordez chaque cours en confiance',
    briefingTitle: 'Chaque cours préparé',
    briefingMessage: 'Le programme, les devoirs et les erreurs à surveiller.',
    noteTitle: 'Des notes en un instant',
    noteMessage: 'Touchez ou dictez. Vos revenus se calculent tout seuls.',
    privacyTitle: 'Toujours confidentiel',
    privacyMessage:
      'Sans compte ni pistage. Vos notes restent sur votre téléphone et dans votre propre cloud.',
    start: 'Commencer',
    restore: 'Restaurer une sauvegarde',
    backupFoundTitle: 'Quel plaisir de vous revoir',
    backupFoundMessage: 'Une sauvegarde de votre carnet a été trouvée.',
  },
  calendar: {
    title: 'Votre calendrier devient votre planning',
    message:
      'Les cours de Preply, d’italki ou de vos propres réservations sont associés aux élèves grâce au nom dans leur titre.',
    allow: 'Connecter le calendrier',
    selectTitle: 'Où sont vos cours\u00a0?',
    selectMessage: 'Seuls les calendriers cochés sont lus.',
  },
  profile: {
    title: 'Un mot sur vous',
    message: 'Vous pourrez tout modifier dans les réglages.',
    name: 'Votre nom (facultatif)',
    currencyHint: 'Chaque élève peut avoir la sienne.',
  },
  notifications: {
    title: 'N’oubliez plus aucune note',
    message: 'Recevez le programme juste avant chaque cours, puis un rappel pour écrire la note à la fin.',
    allow: 'Activer les rappels',
  },
};
