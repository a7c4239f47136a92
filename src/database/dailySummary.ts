import type { LocalDate } from '../domain/localDate';
import { listBriefingPoints, type BriefingPoints } from './briefing';
import type { DatabaseHandle } from './Database';
import { listLessonsInRange, type LessonSummary } from './lessonSummaries';

export interface DailySummary {
  date: LocalDate;
  /** The scheduled and held lessons, in order of start. */
  entries: { lesson: LessonSummary; points: BriefingPoints }[];
}

export async function getDailySummary(
  handle: DatabaseHandle,
  { date, nowMs }: { date: LocalDate; nowMs: number },
): Promise<DailySummary> {
  const lessons = (await listLessonsInRange(handle, { startDate: date, endDate: date })).filter(
    ({ status }) => status === 'scheduled' || status === 'held',
  );
  const pointsByLessonId = await listBriefingPoints(handle, {
    lessonIds: lessons.map(({ id }) => id),
    nowMs,
  });
  return {
    date,
    entries: lessons.flatMap((lesson) => {
      const points = pointsByLessonId.get(lesson.id);
      return points ? [{ lesson, points }] : [];
    }),
  };
}
