export const timer = {
  endsAt: 'Ends at {{time}}',
  endedAt: 'Was due to end at {{time}}',
  paused: 'Paused',
  ofDuration: 'of {{duration}}',
  overtime: 'overtime',
  tagPrompt: 'Heard an error? Tap it',
  pause: 'Pause',
  resume: 'Resume',
  endLesson: 'End lesson',
  overTitle: 'This lesson is over',
  overMessage: 'The timer has stopped. Any errors you tapped are waiting in the note.',
};
