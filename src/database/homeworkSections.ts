import type { HomeworkState } from '../domain/homeworkState';
import type { DatabaseHandle } from './Database';
import { listHomework, type HomeworkItem } from './homework';

const SECTION_STATES: HomeworkState[] = ['open', 'toReview', 'done'];

export interface HomeworkSection {
  state: HomeworkState;
  items: HomeworkItem[];
  hasMoreItems: boolean;
}

/** Returns the sections that have items, each cut to its entry in `limits`. */
export async function listHomeworkSections(
  handle: DatabaseHandle,
  { studentId, nowMs, limits }: { studentId: string; nowMs: number; limits: Record<HomeworkState, number> },
): Promise<HomeworkSection[]> {
  const sections: HomeworkSection[] = [];
  for (const state of SECTION_STATES) {
    const limit = limits[state];
    const items = await listHomework(handle, { studentId, nowMs, states: [state], limit: limit + 1 });
    if (items.length > 0)
      sections.push({ state, items: items.slice(0, limit), hasMoreItems: items.length > limit });
  }
  return sections;
}
