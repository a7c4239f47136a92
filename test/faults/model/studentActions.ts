import { deleteStudent } from '../../../src/database/deleteStudent';
import { deletePackage, savePackage } from '../../../src/database/packages';
import { setItemsPaid } from '../../../src/database/payments';
import { deletePriceRecord, listPriceRecords, savePriceRecord } from '../../../src/database/prices';
import { createStudents, setStudentArchived } from '../../../src/database/students';
import type { ActionContext } from './ActionContext';

export const STUDENT_NAMES = ['Lucia Ortega', 'Tom Becker', 'Kenji Sato'];

async function findPriceRecordId(context: ActionContext, { studentId, effectiveFromDate }) {
  const records = await context.readDatabase(listPriceRecords, { studentId });
  return records.find((record) => record.effectiveFromDate === effectiveFromDate).id;
}

async function savePrice(context: ActionContext, studentId, correctedPrice = null) {
  const { state } = context.model;
  const price = {
    ...context.pickPriceTerms(),
    platform: context.pickItem(['private', 'private', 'preply']),
    effectiveFromDate: context.pickItem([null, context.pickDate()]),
  };
  if (correctedPrice && context.pickItem([false, false, true])) price.priceMinorUnits = null;
  const priceRecordId = correctedPrice ? await findPriceRecordId(context, correctedPrice) : undefined;
  await context.writeDatabase(savePriceRecord, { studentId, priceRecordId, price });

  const isReplaced = (other) =>
    other === correctedPrice ||
    (other.studentId === studentId && other.effectiveFromDate === price.effectiveFromDate);
  state.prices = [...state.prices.filter((other) => !isReplaced(other)), { ...price, studentId }];
}

async function savePackageTerms(context: ActionContext, studentId, editedPackage = null) {
  const { model } = context;
  const initialUsedCount = context.pickItem([0, 0, 1]);
  const linkedLessonCount = editedPackage ? model.listLinkedRecords(editedPackage.id).length : 0;
  const terms = {
    lessonCount: Math.max(initialUsedCount + linkedLessonCount + context.pickItem([3, 2, 1, 0]), 1),
    initialUsedCount,
    priceMinorUnits: context.pickItem([10_000, 25_001, 2, 0]),
    currencyCode: context.pickItem(['EUR', 'USD']),
    purchaseDate: context.pickDate(),
    paidAtMs: context.pickItem([null, context.nowMs]),
    renewalThreshold: context.pickItem([1, 0, 2]),
  };
  const shouldCoverUnpaid = context.pickBoolean();
  const coveredRecords = model
    .listUnpaidLessons()
    .map(({ record }) => record)
    .filter((record) => shouldCoverUnpaid && record.studentId === studentId && !record.override);
  context.assertDistinctStarts(coveredRecords.map((record) => record.confirmation.startTimeMs));
  const packageId = editedPackage?.id;
  const id = await context.writeDatabase(savePackage, { studentId, packageId, terms, shouldCoverUnpaid });

  const lessonPackage = Object.assign(editedPackage ?? { id, studentId }, terms);
  if (!editedPackage) {
    model.state.packages.push(lessonPackage);
    model.state.students.find((student) => student.id === studentId).reminderTimeMs = null;
  }
  for (const record of coveredRecords.slice(0, model.countCredits(lessonPackage))) record.packageId = id;
}

export const STUDENT_ACTIONS = {
  async addStudent(context: ActionContext) {
    const { students } = context.model.state;
    const name = context.pickItem(
      STUDENT_NAMES.filter((unused) => students.every((other) => other.name !== unused)),
    );
    const [id] = await context.writeDatabase(createStudents, {
      students: [{ name, language: 'en' }],
      isUnlocked: true,
    });
    students.push({ id, name, isArchived: false, reminderTimeMs: null });
  },

  async toggleArchived(context: ActionContext) {
    const student = context.pickStudent();
    student.isArchived = !student.isArchived;
    const { id: studentId, isArchived } = student;
    await context.writeDatabase(setStudentArchived, { studentId, isArchived, isUnlocked: true });
  },

  async deleteStudent(context: ActionContext) {
    const { state } = context.model;
    const { id: studentId } = context.pickItem(state.students.filter((student) => student.isArchived));
    await context.writeDatabase(deleteStudent, { studentId });

    const isKept = (row) => row.studentId !== studentId;
    state.students = state.students.filter((student) => student.id !== studentId);
    state.prices = state.prices.filter(isKept);
    state.packages = state.packages.filter(isKept);
    context.model.filterRecords(isKept);
  },

  addPrice: (context: ActionContext) => savePrice(context, context.pickStudent().id),

  correctPrice(context: ActionContext) {
    const price = context.pickItem(context.model.state.prices);
    return savePrice(context, price.studentId, price);
  },

  async removePrice(context: ActionContext) {
    const { model } = context;
    const price = context.pickItem(model.state.prices);
    const priceRecordId = await findPriceRecordId(context, price);
    await context.writeDatabase(deletePriceRecord, { priceRecordId });

    model.state.prices = model.state.prices.filter((other) => other !== price);
    model.undoInApp = () =>
      context.writeDatabase(savePriceRecord, { studentId: price.studentId, priceRecordId, price });
  },

  addPackage: (context: ActionContext) => savePackageTerms(context, context.pickStudent().id),

  editPackage(context: ActionContext) {
    const lessonPackage = context.pickItem(context.model.state.packages);
    return savePackageTerms(context, lessonPackage.studentId, lessonPackage);
  },

  async deletePackage(context: ActionContext) {
    const { model } = context;
    const { id: packageId, studentId } = context.pickItem(model.state.packages);
    const linkedRecords = model.listLinkedRecords(packageId).map(([, record]) => record);
    context.assertDistinctStarts(linkedRecords.map((record) => record.confirmation.startTimeMs));
    await context.writeDatabase(deletePackage, { studentId, packageId });

    model.state.packages = model.state.packages.filter(({ id }) => id !== packageId);
    for (const record of linkedRecords) model.assignCredit(Object.assign(record, { packageId: null }));
  },

  async markStudentPaid(context: ActionContext) {
    const { model, nowMs } = context;
    const { id: studentId } = context.pickStudent();
    const unpaidLessons = model.listUnpaidLessons().filter(({ record }) => record.studentId === studentId);
    const unpaidPackages = model.listUnpaidPackages().filter((unpaid) => unpaid.studentId === studentId);
    const items = [
      ...unpaidLessons.map(({ id }) => ({ kind: 'lesson', id })),
      ...unpaidPackages.map(({ id }) => ({ kind: 'package', id })),
    ];
    await context.writeDatabase(setItemsPaid, { items, paidAtMs: nowMs });

    for (const { record } of unpaidLessons) record.isPaid = true;
    for (const lessonPackage of unpaidPackages) lessonPackage.paidAtMs = nowMs;
    model.undoInApp = () => context.writeDatabase(setItemsPaid, { items, paidAtMs: null });
  },
};
