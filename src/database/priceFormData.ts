import type { DatabaseHandle } from './Database';
import { listPriceRecords } from './prices';
import type { PriceRecord } from './schema/money';
import { findStudent } from './students';

export interface PriceFormData {
  studentName: string | undefined;
  /** Newest first. */
  history: PriceRecord[];
}

export async function getPriceFormData(
  handle: DatabaseHandle,
  { studentId }: { studentId: string },
): Promise<PriceFormData> {
  return {
    studentName: (await findStudent(handle, { studentId }))?.name,
    history: await listPriceRecords(handle, { studentId }),
  };
}
