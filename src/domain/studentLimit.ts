export const FREE_ACTIVE_STUDENT_LIMIT = 5;

export class StudentLimitError extends Error {
  constructor(requestedCount: number, availableSlotCount: number) {
    super(`requestedCount ${requestedCount} exceeds availableSlotCount ${availableSlotCount}`);
    this.name = 'StudentLimitError';
  }
}

/** Returns how many more students can become active: Infinity when unlocked, and never a negative number. */
export function countAvailableStudentSlots({
  activeStudentCount,
  isUnlocked,
}: {
  activeStudentCount: number;
  isUnlocked: boolean;
}): number {
  return isUnlocked ? Infinity : Math.max(0, FREE_ACTIVE_STUDENT_LIMIT - activeStudentCount);
}
