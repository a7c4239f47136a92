import type { StudentRecordCounts } from '../../database/deleteStudent';
import type { Translate } from '../../i18n/translator';

/** Lists only the kinds of record that the student has. */
export function formatDeleteMessage(
  { lessonCount, noteCount, packageCount }: StudentRecordCounts,
  t: Translate,
): string {
  const countTexts = [
    lessonCount > 0 && t('common.lessonCount', { count: lessonCount }),
    noteCount > 0 && t('common.noteCount', { count: noteCount }),
    packageCount > 0 && t('studentForm.packageCount', { count: packageCount }),
  ].filter((text) => text !== false);
  const lastText = countTexts.pop();
  if (lastText === undefined) return t('studentForm.deleteMessageNoRecords');

  const records =
    countTexts.length === 0
      ? lastText
      : t('studentForm.recordList', { first: countTexts.join(', '), last: lastText });
  return t('studentForm.deleteMessage', { records });
}
