import { MAX_STUDENT_NAME_LENGTH } from '../../domain/studentName';
import type { DuplicateRow } from '../../documents/studentFile/findDuplicates';
import type { InvalidRow, ParsedStudent } from '../../documents/studentFile/parseStudentRows';
import {
  MAX_FILE_MEGABYTES,
  MAX_STUDENT_ROW_COUNT,
  MAX_UNCOMPRESSED_MEGABYTES,
  type StudentFileProblem,
} from '../../documents/studentFile/StudentFileError';
import { LANGUAGE_NAMES } from '../../domain/language';
import type { Formatters } from '../../i18n/Formatters';
import type { Translate } from '../../i18n/translator';

export function describeFileProblem(
  problem: StudentFileProblem,
  t: Translate,
  { formatNumber }: Formatters,
): string {
  switch (problem.reason) {
    case 'fileTooLarge':
      return t('studentImport.fileProblems.fileTooLarge', { megabytes: MAX_FILE_MEGABYTES });
    case 'contentsTooLarge':
      return t('studentImport.fileProblems.contentsTooLarge', { megabytes: MAX_UNCOMPRESSED_MEGABYTES });
    case 'tooManyRows':
      return t('studentImport.fileProblems.tooManyRows', { rowCount: formatNumber(MAX_STUDENT_ROW_COUNT) });
    case 'unbalancedQuote':
      return t('studentImport.fileProblems.unbalancedQuote', { rowNumber: problem.rowNumber });
    case 'repeatedColumn':
      return t('studentImport.fileProblems.repeatedColumn', {
        headers: `${problem.firstHeader}, ${problem.secondHeader}`,
      });
    default:
      return t(`studentImport.fileProblems.${problem.reason}`);
  }
}

/** The values of a valid row, as they were read. An unsupported language falls back to the language of `t`. */
export function describeStudent(student: ParsedStudent, t: Translate, formatters: Formatters): string {
  const { priceMinorUnits, currencyCode, commissionBasisPoints, platform, language } = student;
  const valuesText = [
    priceMinorUnits === null
      ? t('studentImport.noPrice')
      : formatters.formatMoney({ amountMinorUnits: priceMinorUnits, currencyCode }),
    commissionBasisPoints &&
      t('studentImport.commission', { percent: formatters.formatPercent(commissionBasisPoints) }),
    platform && t(`common.platforms.${platform}`),
    language && LANGUAGE_NAMES[language],
  ]
    .filter(Boolean)
    .join(' · ');
  return student.unsupportedLanguageText === undefined
    ? valuesText
    : `${valuesText}\n${t('studentImport.unsupportedLanguage', { text: student.unsupportedLanguageText })}`;
}

export function describeSkippedRow(row: DuplicateRow | InvalidRow, t: Translate): string {
  if ('reason' in row)
    return t(`studentImport.rowProblems.${row.reason}`, {
      text: row.cellText,
      maxLength: MAX_STUDENT_NAME_LENGTH,
    });
  return row.originalRowNumber === null
    ? t('studentImport.alreadyAdded')
    : t('studentImport.repeatsRow', { rowNumber: row.originalRowNumber });
}
