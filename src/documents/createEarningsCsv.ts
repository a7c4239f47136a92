import type { EarningsLesson } from '../domain/calculateEarnings';
import { formatAmountText } from '../domain/formatAmountText';
import type { DateRange } from '../domain/localDate';
import type { Translate } from '../i18n/translator';
import type { SharedFile } from '../services/Sharing';
import { createCsvFile, formatCsvRows, type CsvRow } from './createCsvFile';

const COLUMNS = [
  'date',
  'student',
  'status',
  'gross',
  'commission',
  'net',
  'currency',
  'platform',
  'category',
] as const;

interface EarningsCsvOptions {
  range: DateRange;
  t: Translate;
  /** Of the tutor's spreadsheet program. */
  decimalSeparator: string;
}

function createLessonRow(lesson: EarningsLesson, { t, decimalSeparator }: EarningsCsvOptions): CsvRow {
  const { amount } = lesson;
  const amountCells = amount
    ? [amount.grossMinorUnits, amount.commissionMinorUnits, amount.netMinorUnits].map((amountMinorUnits) =>
        formatAmountText({ amountMinorUnits, currencyCode: amount.currencyCode }, decimalSeparator),
      )
    : [t('prices.noPrice'), '', ''];
  return [
    lesson.localDate,
    lesson.studentName,
    t(`common.lessonStatus.${lesson.status}`),
    ...amountCells,
    amount?.currencyCode ?? '',
    t(`common.platforms.${lesson.platform}`),
    t(`earnings.categories.${lesson.category}`),
  ];
}

export function createEarningsCsv(lessons: EarningsLesson[], options: EarningsCsvOptions): SharedFile {
  const { range, t, decimalSeparator } = options;
  const rows = [
    COLUMNS.map((column) => t(`earnings.columns.${column}`)),
    ...lessons.map((lesson) => createLessonRow(lesson, options)),
  ];
  // Excel expects semicolons between cells in a locale whose decimal separator is a comma.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return createCsvFile(
    `${t('common.drawer.Earnings')} ${range.startDate} ${range.endDate}.csv`,
    formatCsvRows(rows, delimiter),
  );
}
