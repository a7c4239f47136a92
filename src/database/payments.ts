import { inArray } from 'drizzle-orm';
import type { DatabaseHandle } from './Database';
import { lessons } from './schema/lessons';
import { packages } from './schema/money';

export interface PayableItem {
  kind: 'lesson' | 'package';
  id: string;
}

/** A `paidAtMs` of null marks the items as unpaid. */
export async function setItemsPaid(
  handle: DatabaseHandle,
  { items, paidAtMs }: { items: PayableItem[]; paidAtMs: number | null },
): Promise<void> {
  const lessonIds = items.filter((item) => item.kind === 'lesson').map((item) => item.id);
  const packageIds = items.filter((item) => item.kind === 'package').map((item) => item.id);
  await handle.update(lessons).set({ paidAtMs }).where(inArray(lessons.id, lessonIds));
  await handle.update(packages).set({ paidAtMs }).where(inArray(packages.id, packageIds));
}
