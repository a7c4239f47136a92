import type { Database } from '../database/Database';
import { listErrorTags } from '../database/errorTags';
import {
  countExportedNotes,
  listExportedNotes,
  type ExportedNoteCursor,
  type ExportedNoteRow,
} from '../database/notesExport';
import { findStudent } from '../database/students';
import { LESSON_STATUSES } from '../domain/lessonStatus';
import { getMinuteOfDay, MINUTE_MS, type LocalDate } from '../domain/localDate';
import { getErrorTagLabel } from '../i18n/getErrorTagLabel';
import type { Translate } from '../i18n/translator';
import type { LocaleSettings } from '../services/DeviceLocale';
import type { SharedFile } from '../services/Sharing';
import { createCsvFile, formatCsvRows, type CsvRow } from './createCsvFile';
import { formatFileName } from './formatFileName';
import { getCsvDelimiter } from './getCsvDelimiter';

const PAGE_ROW_COUNT = 1000;

interface NotesExportOptions {
  /** Omitted to export every student's notes. */
  studentId?: string;
  t: Translate;
  localeSettings: LocaleSettings;
  todayDate: LocalDate;
  onProgress?: (fraction: number) => void;
}

function createHeaderRow(t: Translate): CsvRow {
  return [
    t('notesExport.columns.student'),
    t('notesExport.columns.date'),
    t('notesExport.columns.time'),
    t('notesExport.columns.minutes'),
    t('notesExport.columns.status'),
    t('common.noteFields.coveredText'),
    t('common.noteFields.errorsText'),
    t('common.noteFields.homeworkText'),
    t('common.noteFields.planText'),
    t('common.noteFields.otherNotesText'),
    t('notesExport.columns.errorTags'),
  ];
}

/** HH:mm, which a spreadsheet reads as a time in every locale. */
function formatClockTime(timeMs: number): string {
  const minuteOfDay = getMinuteOfDay(timeMs);
  return `${String(Math.floor(minuteOfDay / 60)).padStart(2, '0')}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

/** Translates each label once, since a translation costs more than the rest of a row. */
async function createRowConverter(
  database: Database,
  t: Translate,
): Promise<(row: ExportedNoteRow) => CsvRow> {
  const tagLabels = new Map(
    (await database.read(listErrorTags)).map((tag) => [tag.id, getErrorTagLabel(t, tag)]),
  );
  const statusLabels = new Map(LESSON_STATUSES.map((status) => [status, t(`common.lessonStatus.${status}`)]));

  return ([, startTimeMs, endTimeMs, localDate, status, studentName, errorTagIds, ...noteTexts]) => [
    studentName,
    localDate,
    formatClockTime(startTimeMs),
    Math.round((endTimeMs - startTimeMs) / MINUTE_MS),
    statusLabels.get(status) ?? status,
    ...noteTexts,
    (errorTagIds?.split(',') ?? []).map((id) => tagLabels.get(id)).join(', '),
  ];
}

/** Reads in pages, so that other queries run in between. Resolves to null when there is no note. */
export async function createNotesCsvFile(
  database: Database,
  { studentId, t, localeSettings, todayDate, onProgress }: NotesExportOptions,
): Promise<SharedFile | null> {
  const noteCount = await database.read((handle) => countExportedNotes(handle, { studentId }));
  if (noteCount === 0) return null;

  const delimiter = getCsvDelimiter(localeSettings);
  const convertRow = await createRowConverter(database, t);
  const pages = [formatCsvRows([createHeaderRow(t)], delimiter)];
  let cursor: ExportedNoteCursor | undefined;
  let exportedCount = 0;
  for (;;) {
    onProgress?.(exportedCount / noteCount);
    const rows = await database.read((handle) =>
      listExportedNotes(handle, { studentId, cursor, limit: PAGE_ROW_COUNT }),
    );
    const lastRow = rows.at(-1);
    if (!lastRow) break;
    pages.push(formatCsvRows(rows.map(convertRow), delimiter));
    exportedCount += rows.length;
    const [lessonRowId, startTimeMs] = lastRow;
    cursor = { lessonRowId, startTimeMs };
  }

  const student = studentId ? await database.read((handle) => findStudent(handle, { studentId })) : null;
  const baseName = [t('notesExport.fileName'), todayDate, student?.name ?? ''].join(' ');
  return createCsvFile(formatFileName(baseName, 'csv'), pages.join(''));
}
