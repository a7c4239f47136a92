import type { unlock as english } from '../en/unlock';

export const unlock: typeof english = {
  title: 'De la place pour chaque élève',
  message: 'La version gratuite offre toutes les fonctions, jusqu’à {{limit}} élèves en activité.',
  unlimitedTitle: 'Élèves en illimité',
  unlimitedMessage: 'Ajoutez-en et importez-en autant qu’il vous faut.',
  oneTimeTitle: 'Un seul paiement',
  oneTimeMessage: 'Sans abonnement, sans compte et sans publicité.',
  safeTitle: 'Rien n’est jamais bloqué',
  safeMessage: 'Vos notes restent à vous, achat ou non. Les fiches archivées ne comptent pas.',
  buy: 'Débloquer',
  buyForPrice: 'Débloquer pour {{price}}',
  restore: 'Restaurer l’achat',
  notices: {
    pending: {
      title: 'En attente d’approbation',
      message: 'L’app se débloquera dès que le paiement sera approuvé.',
    },
    unreachable: {
      title: 'Boutique injoignable',
      message: 'Vérifiez votre connexion, puis réessayez.',
    },
    failed: {
      title: 'L’achat n’a pas abouti',
      message: 'Réessayez. Si vous avez déjà payé, vous ne paierez pas deux fois.',
    },
    nothingToRestore: {
      title: 'Aucun achat trouvé',
      message: 'Vérifiez que ce téléphone utilise le compte avec lequel vous avez fait l’achat.',
    },
  },
  success: 'C’est débloqué. Merci\u00a0!',
};
