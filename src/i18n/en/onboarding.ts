export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  skip: 'Skip',
  notNow: 'Not now',
  welcome: {
    title: 'Walk into every lesson ready',
    briefingTitle: 'A briefing before each lesson',
    briefingMessage: 'The plan, homework and errors to watch.',
    noteTitle: 'A note in seconds',
    noteMessage: 'Tap or dictate. Your earnings add up by themselves.',
    privacyTitle: 'Private, always',
    privacyMessage: 'No account and no tracking. Your notes stay on your phone and in your own cloud.',
    start: 'Get started',
    restore: 'Restore a backup',
    backupFoundTitle: 'Welcome back',
    backupFoundMessage: 'We found a backup of your notebook.',
  },
  calendar: {
    title: 'Your calendar is your schedule',
    message:
      'Lessons from Preply, italki or your own bookings are linked to students by the name in their title.',
    allow: 'Connect calendar',
    selectTitle: 'Where are your lessons?',
    selectMessage: 'Only the calendars you tick are read.',
  },
  profile: {
    title: 'A little about you',
    message: 'You can change both later in Settings.',
    name: 'Your name (optional)',
    currencyHint: 'Each student can have a different one.',
  },
  notifications: {
    title: 'Never miss a note',
    message: 'Get the plan just before each lesson, and a nudge to write the note when it ends.',
    allow: 'Turn on reminders',
  },
};
