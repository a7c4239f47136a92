import { insertLesson, insertPriceRecord, insertStudent } from './builders';
import { createScreenTestContext } from './renderApp';

/** One student, by default private at 30.00 EUR, and their `lessons`. A null `price` adds no price record. */
export async function createMoneyScreenContext({ price = {}, lessons = [] } = {}) {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database);
  if (price) await insertPriceRecord(context.database, { studentId, ...price });
  const lessonIds = [];
  for (const lesson of lessons)
    lessonIds.push((await insertLesson(context.database, { studentId, ...lesson })).id);
  return { ...context, studentId, lessonIds };
}
