// The product rules, written without the app's code. The model holds what the tutor recorded. Which unconfirmed
// lessons exist, and when, is the calendar's decision, so those facts come from the stored rows.

export const EMPTY_RECORD = {
  /** The status, charge, start and local date, as of the tutor's confirmation. */
  confirmation: null,
  override: null,
  isPaid: false,
  packageId: null,
  note: null,
  isHomeworkDone: false,
};

function getNextReminderTime(nowMs: number) {
  const date = new Date(nowMs);
  if (date.setHours(9, 0, 0, 0) <= nowMs) date.setDate(date.getDate() + 1);
  return date.getTime();
}

export class TutorModel {
  /** `prices` and `packages` are in order of entry. `records` maps a lesson id to its studentId and EMPTY_RECORD's fields. */
  state = { students: [], prices: [], packages: [], records: {} };
  /** Reverts the previous action in the app. null when that action offered no Undo. */
  undoInApp = null;
  previousState = null;

  getRecord({ id, studentId }) {
    return (this.state.records[id] ??= { ...EMPTY_RECORD, studentId });
  }

  filterRecords(isKept) {
    this.state.records = Object.fromEntries(
      Object.entries(this.state.records).filter(([lessonId, record]) => isKept(record, lessonId)),
    );
  }

  deleteRecord(deletedId) {
    this.filterRecords((_record, lessonId) => lessonId !== deletedId);
  }

  /** Sync may delete or reassign a lesson on which nothing is recorded. */
  pruneEmptyRecords() {
    this.filterRecords(
      ({ confirmation, override, isPaid, note }) => confirmation || override || isPaid || note,
    );
  }

  findPrice(studentId, date) {
    return this.state.prices
      .filter((price) => price.studentId === studentId && (price.effectiveFromDate ?? '') <= date)
      .sort((first, second) => (first.effectiveFromDate ?? '').localeCompare(second.effectiveFromDate ?? ''))
      .at(-1);
  }

  /** Oldest first. */
  listPackages(studentId) {
    return this.state.packages
      .filter((lessonPackage) => lessonPackage.studentId === studentId)
      .sort((first, second) => first.purchaseDate.localeCompare(second.purchaseDate));
  }

  /** Earliest first. */
  listChargedRecords() {
    return Object.entries(this.state.records)
      .filter(([, record]) => record.confirmation?.isCharged)
      .sort(([, first], [, second]) => first.confirmation.startTimeMs - second.confirmation.startTimeMs);
  }

  listLinkedRecords(packageId) {
    return this.listChargedRecords().filter(([, record]) => record.packageId === packageId);
  }

  countCredits({ id, lessonCount, initialUsedCount }) {
    return lessonCount - initialUsedCount - this.listLinkedRecords(id).length;
  }

  countStudentCredits(studentId) {
    return this.listPackages(studentId).reduce(
      (sum, lessonPackage) => sum + this.countCredits(lessonPackage),
      0,
    );
  }

  assignCredit(record) {
    const { confirmation, override, isPaid, packageId, studentId } = record;
    if (!confirmation?.isCharged || override || isPaid || packageId) return;
    const lessonPackage = this.listPackages(studentId).find(
      (candidate) => candidate.purchaseDate <= confirmation.localDate && this.countCredits(candidate) > 0,
    );
    record.packageId = lessonPackage?.id ?? null;
  }

  confirmLesson(lesson, status, isCharged) {
    const record = this.getRecord(lesson);
    const wasCharged = record.confirmation?.isCharged;
    record.confirmation = { status, isCharged, startTimeMs: lesson.startTimeMs, localDate: lesson.localDate };
    if (!isCharged) record.packageId = null;
    else if (!wasCharged) this.assignCredit(record);
  }

  isPaidDirectly({ studentId, confirmation, packageId }) {
    if (!confirmation?.isCharged || packageId) return false;
    return (this.findPrice(studentId, confirmation.localDate)?.platform ?? 'private') === 'private';
  }

  /** Earliest first. `gross` is undefined for a lesson with no price. */
  listUnpaidLessons() {
    return this.listChargedRecords()
      .filter(([, record]) => this.isPaidDirectly(record) && !record.isPaid)
      .map(([id, record]) => {
        const terms = record.override ?? this.findPrice(record.studentId, record.confirmation.localDate);
        return { id, record, gross: terms?.priceMinorUnits ?? undefined, currencyCode: terms?.currencyCode };
      })
      .filter(({ gross }) => gross !== 0);
  }

  listUnpaidPackages() {
    return this.state.packages.filter(
      ({ paidAtMs, priceMinorUnits }) => paidAtMs === null && priceMinorUnits > 0,
    );
  }

  refreshReminders(nowMs) {
    for (const student of this.state.students) {
      const newestPackage = this.listPackages(student.id).at(-1);
      const isDue = newestPackage && this.countStudentCredits(student.id) <= newestPackage.renewalThreshold;
      student.reminderTimeMs = isDue ? (student.reminderTimeMs ?? getNextReminderTime(nowMs)) : null;
    }
  }
}
