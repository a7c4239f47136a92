import { sql } from 'drizzle-orm';
import { findLinkTarget, saveEventChoice, undoEventChoice } from '../../../src/database/eventRules';
import { unmatchedEvents } from '../../../src/database/schema/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/localDate';
import { setTimeZone } from '../../setTimeZone';
import type { ActionContext } from './ActionContext';
import { STUDENT_NAMES } from './studentActions';

const TITLES = [...STUDENT_NAMES, 'Spanish class', `Canceled: ${STUDENT_NAMES[0]}`];

function createEvent(context: ActionContext) {
  const { calendar } = context.app.services;
  const calendarId = context.pickItem(calendar.state.calendars.slice(0, 2)).id;
  return { id: calendar.createId(), calendarId, title: context.pickItem(TITLES), ...context.pickSpan() };
}

function editRandomEvent(editEvent) {
  return (context: ActionContext) => {
    const { calendar } = context.app.services;
    editEvent(calendar, context.pickItem(calendar.state.events), context);
  };
}

/** Links the target to an active student or ignores it. Resolves to that student's id, or to null. */
async function chooseStudent(context: ActionContext, targetId) {
  const { model, app } = context;
  const target = await context.readDatabase(findLinkTarget, targetId);
  const activeStudentIds = model.state.students.filter(({ isArchived }) => !isArchived).map(({ id }) => id);
  const studentId = context.pickItem([...activeStudentIds, null]);
  const scope = context.pickItem(['occurrence', 'title', ...(target.seriesId === null ? [] : ['series'])]);
  const savedChoice = await context.writeDatabase(saveEventChoice, { target, scope, studentId });
  await app.stores.calendar.syncCalendar();

  if (studentId !== null || !target.lesson?.hasRecords) {
    model.undoInApp = async () => {
      await context.writeDatabase(undoEventChoice, savedChoice);
      await app.stores.calendar.syncCalendar();
    };
  }
  return studentId;
}

export const CALENDAR_ACTIONS = {
  syncCalendar: ({ app }: ActionContext) => app.stores.calendar.syncCalendar(),
  addEvent: (context: ActionContext) => context.app.services.calendar.addEvent(createEvent(context)),
  addSeries: (context: ActionContext) =>
    context.app.services.calendar.addWeeklySeries(createEvent(context), 3),
  moveEvent: editRandomEvent((calendar, { id }, context) => calendar.editEvent(id, context.pickSpan())),
  removeEvent: editRandomEvent((calendar, { id }) => calendar.removeEvent(id)),
  shiftSeries: editRandomEvent((calendar, { series }) => series && calendar.shiftSeries(series.id, HOUR_MS)),
  replaceAllIds: ({ app }: ActionContext) => app.services.calendar.replaceAllIds(),
  dropOldEvents: ({ app, nowMs }: ActionContext) =>
    app.services.calendar.dropEventsBefore(nowMs - 10 * DAY_MS),

  /** Syncs at once, because a link that is chosen for an outdated title need not apply to the new one. */
  async renameEvent(context: ActionContext) {
    const { services, stores } = context.app;
    const { id } = context.pickItem(services.calendar.state.events);
    services.calendar.editEvent(id, { title: context.pickItem(TITLES) });
    await stores.calendar.syncCalendar();
  },

  changeClock(context: ActionContext) {
    context.app.services.clock.advanceTime(
      context.pickItem([40 * MINUTE_MS, 7 * HOUR_MS, DAY_MS, 6 * DAY_MS, -DAY_MS]),
    );
  },

  changeTimeZone(context: ActionContext) {
    setTimeZone(context.pickItem(['Europe/Madrid', 'America/Mexico_City', 'Asia/Tokyo']));
  },

  async linkEvent(context: ActionContext) {
    const events = await context.readDatabase((handle) =>
      handle
        .select()
        .from(unmatchedEvents)
        .orderBy(sql`rowid`),
    );
    await chooseStudent(context, {
      unmatchedEventId: context.pickItem(events.filter((event) => !event.isIgnored)).id,
    });
  },

  async changeLink(context: ActionContext) {
    const { model } = context;
    const lesson = await context.pickLesson(({ source }) => source === 'calendar');
    const studentId = await chooseStudent(context, { lessonId: lesson.id });

    if (studentId === null) model.deleteRecord(lesson.id);
    else if (studentId !== lesson.studentId)
      model.assignCredit(Object.assign(model.getRecord(lesson), { studentId, packageId: null }));
    const changedLesson = (await context.listLessons()).find(({ id }) => id === lesson.id);
    // Sync may have merged the lesson with the new student's lesson in the same slot.
    expect(changedLesson?.studentId ?? studentId).toBe(studentId);
  },
};
