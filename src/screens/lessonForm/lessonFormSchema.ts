import * as z from 'zod/mini';
import {
  getMaxSeriesEndDate,
  MAX_LESSON_MINUTES,
  MAX_SERIES_YEARS,
  MIN_LESSON_MINUTES,
  type LessonTime,
} from '../../domain/lessonSchedule';
import type { LocalDate } from '../../domain/localDate';
import type { Translate } from '../../i18n/translator';

export interface LessonFormValues {
  studentId: string;
  date: LocalDate;
  minuteOfDay: number;
  durationText: string;
  /** null keeps the lesson only in the app. */
  calendarId: string | null;
  isWeekly: boolean;
  endDate: LocalDate;
}

export function isValidDuration(durationText: string): boolean {
  const minutes = Number(durationText);
  return /^\s*\d+\s*$/.test(durationText) && minutes >= MIN_LESSON_MINUTES && minutes <= MAX_LESSON_MINUTES;
}

export function createLessonFormSchema(t: Translate): z.ZodMiniType<LessonFormValues, LessonFormValues> {
  const durationMessage = t('lessonForm.durationError', {
    minimum: MIN_LESSON_MINUTES,
    maximum: MAX_LESSON_MINUTES,
  });
  return z
    .object({
      studentId: z.string().check(z.minLength(1, t('lessonForm.studentError'))),
      date: z.string(),
      minuteOfDay: z.number(),
      durationText: z.string().check(z.refine(isValidDuration, durationMessage)),
      calendarId: z.nullable(z.string()),
      isWeekly: z.boolean(),
      endDate: z.string(),
    })
    .check(
      z.refine(({ isWeekly, date, endDate }) => !isWeekly || endDate >= date, {
        path: ['endDate'],
        error: t('lessonForm.endDateEarlyError'),
      }),
      z.refine(({ isWeekly, date, endDate }) => !isWeekly || endDate <= getMaxSeriesEndDate(date), {
        path: ['endDate'],
        error: t('lessonForm.endDateLateError', { years: MAX_SERIES_YEARS }),
      }),
    );
}

export function toLessonTime({ date, minuteOfDay, durationText }: LessonFormValues): LessonTime {
  return { date, minuteOfDay, durationMinutes: Number(durationText) };
}
