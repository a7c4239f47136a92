import { eq, sql } from 'drizzle-orm';
import type { LessonTimer } from '../domain/lessonTimer';
import type { DatabaseHandle } from './Database';
import { lessonTimers } from './schema/lessonTimers';
import { lessons } from './schema/lessons';
import { students } from './schema/students';

export interface ActiveTimer extends LessonTimer {
  studentName: string;
}

/** Returns the stored timer, even an expired one. A cancelled or missed lesson has none. */
export async function findLessonTimer(handle: DatabaseHandle): Promise<ActiveTimer | null> {
  const timer = await handle
    .select({
      lessonId: lessonTimers.lessonId,
      studentName: students.name,
      durationMs: lessonTimers.durationMs,
      endTimeMs: lessonTimers.endTimeMs,
      pausedAtMs: lessonTimers.pausedAtMs,
    })
    .from(lessonTimers)
    .crossJoin(lessons)
    .innerJoin(students, eq(students.id, lessons.studentId))
    .where(sql`${lessons.id} = ${lessonTimers.lessonId} and ${lessons.status} in ('scheduled', 'held')`)
    .get();
  return timer ?? null;
}

/** Replaces the stored timer, because only one runs at a time. null removes it. */
export async function replaceLessonTimer(
  handle: DatabaseHandle,
  { timer }: { timer: LessonTimer | null },
): Promise<void> {
  await handle.delete(lessonTimers);
  if (timer) await handle.insert(lessonTimers).values(timer);
}
