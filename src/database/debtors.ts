import { inArray } from 'drizzle-orm';
import { sortByName } from '../domain/sortByName';
import type { DatabaseHandle } from './Database';
import { students } from './schema/students';
import { listUnpaidGroups, listUnpaidItems, type UnpaidGroup, type UnpaidItem } from './unpaid';

export interface Debtor {
  id: string;
  name: string;
  groups: UnpaidGroup[];
}

export interface DebtorDetail extends Debtor {
  /** The oldest items. `groups` counts all of them. */
  items: UnpaidItem[];
}

/** Alphabetical, so that a student does not move when one of their lessons is paid. */
export async function listDebtors(
  handle: DatabaseHandle,
  parameters: { studentId?: string } = {},
): Promise<Debtor[]> {
  const groupsByStudentId = new Map<string, UnpaidGroup[]>();
  for (const group of await listUnpaidGroups(handle, parameters))
    groupsByStudentId.set(group.studentId, [...(groupsByStudentId.get(group.studentId) ?? []), group]);
  const rows = await handle
    .select({ id: students.id, name: students.name })
    .from(students)
    .where(inArray(students.id, [...groupsByStudentId.keys()]));
  return sortByName(rows).map((row) => ({ ...row, groups: groupsByStudentId.get(row.id) ?? [] }));
}

/** Returns null when the student owes nothing. */
export async function findDebtorDetail(
  handle: DatabaseHandle,
  { studentId, limit }: { studentId: string; limit: number },
): Promise<DebtorDetail | null> {
  const [debtor] = await listDebtors(handle, { studentId });
  return debtor ? { ...debtor, items: await listUnpaidItems(handle, { studentId, limit }) } : null;
}
