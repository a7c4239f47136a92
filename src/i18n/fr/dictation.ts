import type { dictation as english } from '../en/dictation';

export const dictation: typeof english = {
  dictate: 'Dicter',
  title: 'Dictez la note',
  privacy: 'Votre voix ne quitte jamais ce téléphone.',
  language: 'Langue de la dictée',
  listening: 'À l’écoute…',
  paused: 'Micro coupé',
  example:
    '«\u00a0On a vu le passé composé. Erreurs\u00a0: prépositions. Devoirs\u00a0: page 12. La prochaine fois, le futur.\u00a0»',
  exampleLabel: 'Dites par exemple',
  pause: 'Pause',
  keepTalking: 'Continuer',
  reviewTitle: 'Vérifiez avant d’ajouter',
  reviewSubtitle: 'Le texte s’ajoute à ce que vous avez déjà écrit.',
  insert: 'Ajouter à la note',
  dismissed: 'Dictée non ajoutée',
  deniedTitle: 'Le micro est désactivé',
  deniedMessage:
    'Autorisez le micro et la reconnaissance vocale pour dicter. Vous pouvez toujours écrire la note.',
  allowMicrophone: 'Autoriser le micro',
  failures: {
    noSpeech: 'Aucun son détecté. Rapprochez-vous et réessayez.',
    languageUnavailable:
      'Ce téléphone ne reconnaît pas cette langue hors ligne. Téléchargez-la dans ses réglages de dictée.',
    permissionDenied: 'Le micro ou la reconnaissance vocale est désactivé dans les réglages du téléphone.',
    interrupted: 'La dictée a été interrompue. Tout ce qui a été entendu est conservé.',
  },
};
