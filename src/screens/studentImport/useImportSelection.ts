import { useState } from 'react';
import type { ParsedStudent } from '../../documents/studentFile/parseStudentRows';

export interface ImportSelection {
  /** The rows to add as active students. */
  selectedRowNumbers: ReadonlySet<number>;
  unselectedCount: number;
  isOverLimit: boolean;
  isFull: boolean;
  /** True when the unselected rows are added as archived students. */
  shouldArchiveRest: boolean;
  setShouldArchiveRest: (shouldArchiveRest: boolean) => void;
  setRowSelected: (rowNumber: number, isSelected: boolean) => void;
}

/** Starts with the first rows that fit. The choice restarts when `availableSlotCount` changes, as after a purchase. */
export function useImportSelection(
  newStudents: ParsedStudent[],
  availableSlotCount: number,
): ImportSelection {
  const [choice, setChoice] = useState<{ availableSlotCount: number; rowNumbers: Set<number> } | null>(null);
  const [isArchivingRequested, setIsArchivingRequested] = useState(false);
  const rowNumbers = newStudents.map(({ rowNumber }) => rowNumber);
  const selectedRowNumbers = new Set(
    choice?.availableSlotCount === availableSlotCount
      ? rowNumbers.filter((rowNumber) => choice.rowNumbers.has(rowNumber))
      : rowNumbers.slice(0, availableSlotCount),
  );
  const isOverLimit = newStudents.length > availableSlotCount;

  return {
    selectedRowNumbers,
    unselectedCount: newStudents.length - selectedRowNumbers.size,
    isOverLimit,
    isFull: selectedRowNumbers.size >= availableSlotCount,
    shouldArchiveRest: isOverLimit && isArchivingRequested,
    setShouldArchiveRest: setIsArchivingRequested,
    setRowSelected(rowNumber, isSelected) {
      const nextRowNumbers = new Set(selectedRowNumbers);
      if (isSelected) nextRowNumbers.add(rowNumber);
      else nextRowNumbers.delete(rowNumber);
      setChoice({ availableSlotCount, rowNumbers: nextRowNumbers });
    },
  };
}
