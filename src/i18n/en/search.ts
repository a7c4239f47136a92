export const search = {
  placeholder: 'Students and notes',
  notes: 'Notes',
  promptTitle: 'Search your notebook',
  promptMessage: 'Find a student, a topic or a correction in any lesson.',
  noMatchesMessage: 'Try fewer words, or the start of one.',
};
