import { getTranslator } from '../../i18n/translator';
import { formatDeleteMessage } from './formatDeleteMessage';

test.each([
  [{ lessonCount: 29, noteCount: 17, packageCount: 2 }, 'deletes 29 lessons, 17 notes and 2 packages,'],
  [{ lessonCount: 2, noteCount: 1, packageCount: 0 }, 'deletes 2 lessons and 1 note,'],
  [{ lessonCount: 0, noteCount: 0, packageCount: 1 }, 'deletes 1 package,'],
  [{ lessonCount: 0, noteCount: 0, packageCount: 0 }, 'no lessons, notes or packages'],
])('describes the deletion of %j', (counts, expectedText) => {
  expect(formatDeleteMessage(counts, getTranslator('en'))).toContain(expectedText);
});
