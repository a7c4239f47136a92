export const messages = {
  titles: {
    followUp: 'Follow-up',
    winBack: 'Invite back',
    renewal: 'Package renewal',
    paymentReminder: 'Payment reminder',
  },
  language: 'Student’s language',
  text: 'Message',
  hint: 'Tap the text to edit it. Private notes are never included.',
  editsKept: 'Your edits are kept in {{languages}}. They aren’t translated.',
  reset: 'Restore the original text',
  wasReset: 'Original text restored',
  shareStatement: 'PDF statement',
  allPaidTitle: 'All paid',
  greeting: 'Hi {{name}},',
  followUp: {
    thanksToday: 'Thanks for today’s lesson. It was a pleasure.',
    thanksYesterday: 'Thanks for yesterday’s lesson. It was a pleasure.',
    thanksOnDate: 'Thanks for our lesson on {{date}}. It was a pleasure.',
    missed: 'I’m sorry our lesson on {{date}} didn’t work out. I hope all is well.',
    covered: 'What we worked on:',
    errors: 'Worth another look:',
    homework: 'Your homework:',
    plan: 'Next time:',
    closingWithDate: 'Write to me if you have any questions. See you on {{date}}!',
    closing: 'Write to me if you have any questions. See you soon!',
  },
  winBack: {
    opening: 'It’s been a little while since our last lesson, and I was wondering how you’re getting on.',
    plan: 'I still have this lined up for you:',
    closing:
      'If you’d like to pick up where we left off, tell me which days suit you and we’ll find a time. No pressure at all. It would be lovely to see you again!',
  },
  renewal: {
    remaining_one: 'Just a quick note to say that you have {{count}} lesson left in your package.',
    remaining_other: 'Just a quick note to say that you have {{count}} lessons left in your package.',
    finished: 'Just a quick note to say that we’ve used all the lessons in your package.',
    offer_one: 'Would you like to carry on? I can set up another {{count}} lesson for {{price}}.',
    offer_other: 'Would you like to carry on? I can set up another {{count}} lessons for {{price}}.',
    question: 'Would you like to carry on with a new one?',
    closing: 'Let me know whenever suits you. I really enjoy our lessons!',
  },
  paymentReminder: {
    opening:
      'I hope you’re well. Just a friendly reminder that {{total}} is still outstanding for our lessons.',
    closing:
      'Could you send it when you have a moment? If you already have, please ignore this message. Thank you!',
  },
};
