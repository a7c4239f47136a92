import type { WidgetLessonRow } from '../database/widgetLessons';
import { formatDeepLink } from '../domain/deepLinks';
import {
  addLocalDays,
  listDates,
  toLocalDate,
  toTimeMs,
  type DateRange,
  type LocalDate,
} from '../domain/localDate';
import { capitalizeText, type Formatters } from '../i18n/Formatters';
import { getTranslator } from '../i18n/translator';
import type { WidgetEntry, WidgetLesson } from '../services/WidgetBridge';

const WIDGET_DAY_COUNT = 7;
const LATER_LESSON_LIMIT = 3;
const TODAY_URL = formatDeepLink({ target: 'today' });

export interface WidgetSchedule {
  /** In start order, without cancelled lessons. */
  lessons: WidgetLessonRow[];
  nowMs: number;
  formatters: Formatters;
}

/** The days for which a snapshot has entries. */
export function getWidgetRange(nowMs: number): DateRange {
  const startDate = toLocalDate(nowMs);
  return { startDate, endDate: addLocalDays(startDate, WIDGET_DAY_COUNT - 1) };
}

/** The scheduled lessons that have not ended at `timeMs`. */
export function listRemainingLessons(lessons: WidgetLessonRow[], timeMs: number): WidgetLessonRow[] {
  return lessons.filter((lesson) => lesson.isScheduled && lesson.endTimeMs > timeMs);
}

/** Midnight, and each start and end of a lesson on `date`, in order. */
function listBoundaryTimes(lessons: WidgetLessonRow[], date: LocalDate): number[] {
  const dayStartMs = toTimeMs(date);
  const dayEndMs = toTimeMs(addLocalDays(date, 1));
  const lessonTimesMs = listRemainingLessons(lessons, dayStartMs)
    .flatMap((lesson) => [lesson.startTimeMs, lesson.endTimeMs])
    .filter((timeMs) => timeMs > dayStartMs && timeMs < dayEndMs);
  return [dayStartMs, ...new Set(lessonTimesMs)].sort((first, second) => first - second);
}

function buildDayEntries({ lessons, formatters }: WidgetSchedule, date: LocalDate): WidgetEntry[] {
  const t = getTranslator(formatters.language);
  const todayCount = lessons.filter((lesson) => lesson.localDate === date).length;
  const todayCountText =
    todayCount === 0 ? t('widgets.noLessonsToday') : t('widgets.todayCount', { count: todayCount });
  const emptyText = t('widgets.noUpcomingLessons');

  // A lesson appears in several entries of a day, and Intl calls are slow on Hermes.
  const startTextsById = new Map<string, string>();

  function formatStart(lesson: WidgetLessonRow): string {
    const cachedText = startTextsById.get(lesson.id);
    if (cachedText) return cachedText;
    const time = formatters.formatTime(lesson.startTimeMs);
    const text = lesson.localDate > date ? `${formatDay(lesson)} ${time}` : time;
    startTextsById.set(lesson.id, text);
    return text;
  }

  function formatDay(lesson: WidgetLessonRow): string {
    return capitalizeText(formatters.formatRelativeDate(lesson.localDate, date));
  }

  function toWidgetLesson(lesson: WidgetLessonRow, scheduleText: string): WidgetLesson {
    return {
      studentName: lesson.studentName,
      scheduleText,
      url: formatDeepLink({ target: 'briefing', lessonId: lesson.id }),
    };
  }

  function describeLesson(lesson: WidgetLessonRow, timeMs: number): { heading: string; shortText: string } {
    if (lesson.startTimeMs <= timeMs) {
      const time = formatters.formatTime(lesson.endTimeMs);
      return { heading: t('widgets.now'), shortText: t('widgets.lessonUntil', { time }) };
    }
    if (lesson.localDate > date) return { heading: formatDay(lesson), shortText: formatStart(lesson) };
    return { heading: t('widgets.next'), shortText: t('widgets.nextAt', { time: formatStart(lesson) }) };
  }

  return listBoundaryTimes(lessons, date).map((startTimeMs) => {
    const [nextLesson, ...laterLessons] = listRemainingLessons(lessons, startTimeMs);
    const lesson = nextLesson ? toWidgetLesson(nextLesson, formatters.formatTimeRange(nextLesson)) : null;
    return {
      startTimeMs,
      ...(nextLesson
        ? describeLesson(nextLesson, startTimeMs)
        : { heading: t('common.today'), shortText: emptyText }),
      lesson,
      laterLessons: laterLessons
        .slice(0, LATER_LESSON_LIMIT)
        .map((laterLesson) => toWidgetLesson(laterLesson, formatStart(laterLesson))),
      emptyText,
      todayTimeText: nextLesson && nextLesson.localDate <= date ? formatStart(nextLesson) : null,
      todayCount,
      todayCountText,
      url: lesson?.url ?? TODAY_URL,
    };
  });
}

function buildExpiredEntry({ formatters }: WidgetSchedule, startTimeMs: number): WidgetEntry {
  const t = getTranslator(formatters.language);
  return {
    startTimeMs,
    heading: t('common.appName'),
    lesson: null,
    laterLessons: [],
    emptyText: t('widgets.openToUpdate'),
    shortText: t('widgets.openApp'),
    todayTimeText: null,
    todayCount: null,
    todayCountText: '',
    url: TODAY_URL,
  };
}

/** A widget cannot run the app, so this computes in advance what it shows after each boundary. */
export function buildWidgetEntries(schedule: WidgetSchedule): WidgetEntry[] {
  const range = getWidgetRange(schedule.nowMs);
  const entries = listDates(range).flatMap((date) => buildDayEntries(schedule, date));
  const currentIndex = entries.findLastIndex((entry) => entry.startTimeMs <= schedule.nowMs);
  return [
    ...entries.slice(currentIndex),
    buildExpiredEntry(schedule, toTimeMs(addLocalDays(range.endDate, 1))),
  ];
}
