export const atRisk = {
  description: 'No lesson for over {{days}} days, and nothing booked.',
  sections: {
    atRisk: 'Stopped booking',
    singleLesson: 'Left after one lesson',
    snoozed: 'Snoozed',
  },
  history: '{{lessons}} · last on {{date}}',
  messageOpenedToday: 'You opened a message today',
  messageOpenedDays_one: 'You opened a message yesterday',
  messageOpenedDays_other: 'You opened a message {{count}} days ago',
  message: 'Message',
  messageLabel: 'Message {{name}}',
  snooze: 'Snooze',
  snoozeLabel: 'Snooze {{name}}',
  snoozedUntil: 'Snoozed until {{date}}',
  endSnooze: 'End snooze',
  endSnoozeLabel: 'End snooze for {{name}}',
  snoozeEnded: 'Snooze ended',
  emptyMessage:
    'A student appears here after more than {{days}} days without a lesson and with nothing booked.',
  changeThreshold: 'Change in Settings',
};
