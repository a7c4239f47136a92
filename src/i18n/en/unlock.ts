export const unlock = {
  title: 'Room for every student',
  message: 'The free version has every feature, for up to {{limit}} active students.',
  unlimitedTitle: 'Unlimited students',
  unlimitedMessage: 'Add and import as many as you teach.',
  oneTimeTitle: 'Pay once',
  oneTimeMessage: 'No subscription, no account and no ads.',
  safeTitle: 'Nothing is ever locked',
  safeMessage: 'Your notes stay yours either way. Archived students don’t count.',
  buy: 'Unlock',
  buyForPrice: 'Unlock for {{price}}',
  restore: 'Restore purchase',
  notices: {
    pending: {
      title: 'Waiting for approval',
      message: 'The app unlocks by itself as soon as the payment is approved.',
    },
    unreachable: {
      title: 'Can’t reach the store',
      message: 'Check your connection and try again.',
    },
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Try again. If you have already paid, you won’t pay twice.',
    },
    nothingToRestore: {
      title: 'No purchase found',
      message: 'Check that this phone uses the store account you bought it with.',
    },
  },
  success: 'Unlocked. Thank you!',
};
