export const MAX_FILE_MEGABYTES = 5;
export const MAX_UNCOMPRESSED_MEGABYTES = 50;
export const MAX_STUDENT_ROW_COUNT = 5000;
export const MEGABYTE_BYTES = 1024 * 1024;

export type StudentFileProblem =
  | { reason: 'fileTooLarge' | 'contentsTooLarge' | 'tooManyRows' | 'unreadable' | 'noNameColumn' | 'noRows' }
  | { reason: 'unbalancedQuote'; rowNumber: number }
  | { reason: 'repeatedColumn'; firstHeader: string; secondHeader: string };

/** Refuses the whole file. A problem that affects one row is an InvalidRow instead. */
export class StudentFileError extends Error {
  constructor(
    readonly problem: StudentFileProblem,
    options?: ErrorOptions,
  ) {
    super(`student file refused with problem ${JSON.stringify(problem)}`, options);
    this.name = 'StudentFileError';
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MEGABYTES * MEGABYTE_BYTES) throw new StudentFileError({ reason: 'fileTooLarge' });
}
