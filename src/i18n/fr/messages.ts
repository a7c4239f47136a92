import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  titles: {
    followUp: 'Message de suivi',
    winBack: 'Reprendre contact',
    renewal: 'Renouvellement',
    paymentReminder: 'Rappel de paiement',
  },
  language: 'Langue de l’élève',
  text: 'Message',
  hint: 'Touchez le texte pour le modifier. Vos notes privées n’y figurent jamais.',
  editsKept: 'Vos modifications sont conservées en {{languages}}, mais ne sont pas traduites.',
  reset: 'Rétablir le texte d’origine',
  wasReset: 'Texte d’origine rétabli',
  shareStatement: 'Relevé PDF',
  allPaidTitle: 'Tout est réglé',
  greeting: 'Bonjour {{name}},',
  followUp: {
    thanksToday: 'Merci pour le cours d’aujourd’hui, c’était un plaisir.',
    thanksYesterday: 'Merci pour le cours d’hier, c’était un plaisir.',
    thanksOnDate: 'Merci pour le cours du {{date}}, c’était un plaisir.',
    missed: 'Dommage pour notre cours du {{date}}. J’espère que tout va bien.',
    covered: 'Ce que nous avons vu\u00a0:',
    errors: 'À revoir\u00a0:',
    homework: 'Vos devoirs\u00a0:',
    plan: 'La prochaine fois\u00a0:',
    closingWithDate: 'Écrivez-moi si vous avez la moindre question. Rendez-vous le {{date}}\u00a0!',
    closing: 'Écrivez-moi si vous avez la moindre question. À bientôt\u00a0!',
  },
  winBack: {
    opening: 'Notre dernier cours remonte un peu, et je voulais prendre de vos nouvelles.',
    plan: 'J’ai gardé ceci de côté pour vous\u00a0:',
    closing:
      'Si vous avez envie de reprendre, dites-moi quels jours vous conviennent et nous trouverons un créneau. Rien ne presse. Ce serait un plaisir de vous retrouver\u00a0!',
  },
  renewal: {
    remaining_one: 'Un petit mot pour vous dire qu’il reste {{count}} cours dans votre forfait.',
    remaining_other: 'Un petit mot pour vous dire qu’il reste {{count}} cours dans votre forfait.',
    finished: 'Un petit mot pour vous dire que nous avons terminé votre forfait.',
    offer_one:
      'Souhaitez-vous continuer\u00a0? Je peux vous proposer un nouveau forfait de {{count}} cours à {{price}}.',
    offer_other:
      'Souhaitez-vous continuer\u00a0? Je peux vous proposer un nouveau forfait de {{count}} cours à {{price}}.',
    question: 'Souhaitez-vous le renouveler\u00a0?',
    closing: 'Dites-le-moi quand vous voulez. J’ai beaucoup de plaisir à travailler avec vous\u00a0!',
  },
  paymentReminder: {
    opening:
      'J’espère que vous allez bien. Un petit rappel\u00a0: il reste {{total}} à régler pour nos cours.',
    closing:
      'Pourriez-vous vous en occuper quand vous aurez un moment\u00a0? Si c’est déjà fait, ne tenez pas compte de ce message. Merci beaucoup\u00a0!',
  },
};
