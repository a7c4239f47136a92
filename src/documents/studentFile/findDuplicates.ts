import { normalizeText } from '../../domain/normalizeText';
import type { ParsedStudent } from './parseStudentRows';

export interface DuplicateRow {
  rowNumber: number;
  name: string;
  /** The earlier row with the same name, or null when the student already exists. */
  originalRowNumber: number | null;
}

export interface DuplicateSplit {
  newStudents: ParsedStudent[];
  duplicateRows: DuplicateRow[];
}

function getNameKey(name: string): string {
  return normalizeText(name).replace(/’/g, "'").replace(/\s+/g, ' ').trim();
}

/** Compares names without case, accents or repeated spaces. `existingNames` includes archived students. */
export function findDuplicates(students: ParsedStudent[], existingNames: string[]): DuplicateSplit {
  const rowNumbersByKey = new Map<string, number | null>(
    existingNames.map((name) => [getNameKey(name), null]),
  );
  const split: DuplicateSplit = { newStudents: [], duplicateRows: [] };
  for (const student of students) {
    const { name, rowNumber } = student;
    const nameKey = getNameKey(name);
    const originalRowNumber = rowNumbersByKey.get(nameKey);
    if (originalRowNumber === undefined) {
      rowNumbersByKey.set(nameKey, rowNumber);
      split.newStudents.push(student);
    } else {
      split.duplicateRows.push({ rowNumber, name, originalRowNumber });
    }
  }
  return split;
}
