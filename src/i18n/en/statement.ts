export const statement = {
  title: 'Statement',
  date: 'Date',
  description: 'Description',
  amount: 'Amount',
  lesson: 'Lesson',
  cancelledLesson: 'Cancelled lesson',
  missedLesson: 'Missed lesson',
  package_one: 'Package of {{count}} lesson',
  package_other: 'Package of {{count}} lessons',
  total: 'Total to pay',
  closing: 'Thank you for learning with me. If you’ve already paid, please ignore this statement.',
  nothingOwed: 'This student has nothing left to pay.',
};
