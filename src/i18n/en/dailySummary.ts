export const dailySummary = {
  title: 'Daily summary',
  plan: 'Plan',
  lastLesson: 'Last lesson · {{date}}',
  errors: 'Errors to watch',
  moreHomework_one: 'and {{count}} more',
  moreHomework_other: 'and {{count}} more',
  noPoints: 'No notes from earlier lessons.',
  emptyTitle: 'No lessons on this day',
  addLesson: 'Add lesson',
  print: 'Print',
  printFailed: 'Couldn’t print. Try again, or share the PDF.',
};
