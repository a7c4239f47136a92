import { findEditableLesson } from '../../../src/database/appLessons';
import { confirmLessons, unconfirmLesson } from '../../../src/database/confirmLessons';
import { setHomeworkDone } from '../../../src/database/homework';
import { setLessonPrice } from '../../../src/database/lessonCharges';
import { setItemsPaid } from '../../../src/database/payments';
import { saveNote } from '../../../src/database/saveNote';
import { DAY_MS } from '../../../src/domain/localDate';
import { createEmptyNoteContent } from '../../../src/domain/noteContent';
import { addLessons, removeLessons, rescheduleLessons } from '../../../src/stores/lessonScheduling';
import type { ActionContext } from './ActionContext';

function pickConfirmation(context: ActionContext) {
  return {
    status: context.pickItem(['held', 'held', 'cancelled', 'noShow']),
    isCharged: context.pickItem([true, true, false]),
  };
}

async function pickAppLesson(context: ActionContext, isEligible) {
  const { id: lessonId } = await context.pickLesson(
    (lesson) => lesson.source === 'app' && isEligible(lesson),
  );
  return (await context.readDatabase(findEditableLesson, { lessonId })).lesson;
}

export const LESSON_ACTIONS = {
  async addLessons(context: ActionContext) {
    const { stores, services } = context.app;
    const { id: studentId, name } = context.pickStudent();
    const { startTimeMs, endTimeMs } = context.pickSpan();
    const spans = context.pickItem([[0], [0, 7, 14]]).map((dayOffset) => ({
      startTimeMs: startTimeMs + dayOffset * DAY_MS,
      endTimeMs: endTimeMs + dayOffset * DAY_MS,
    }));
    const calendarId = context.pickItem([null, services.calendar.state.calendars[0].id]);
    await addLessons(stores, { studentId, eventTitle: `Lesson with ${name}`, spans, calendarId });
    await stores.calendar.syncCalendar();
  },

  async rescheduleLesson(context: ActionContext) {
    const { stores } = context.app;
    const lesson = await pickAppLesson(context, ({ status }) => status === 'scheduled');
    await rescheduleLessons(stores, [lesson], [context.pickSpan()]);
    await stores.calendar.syncCalendar();
  },

  async deleteLesson(context: ActionContext) {
    const { stores } = context.app;
    const lesson = await pickAppLesson(context, () => true);
    await removeLessons(stores, [lesson]);
    await stores.calendar.syncCalendar();

    context.model.deleteRecord(lesson.id);
  },

  async confirmLesson(context: ActionContext) {
    const lesson = await context.pickLesson();
    const { status, isCharged } = pickConfirmation(context);
    const lessonIds = [lesson.id];
    await context.writeLessonsWithUndo(lessonIds, confirmLessons, { lessonIds, status, isCharged });

    context.model.confirmLesson(lesson, status, isCharged);
  },

  async confirmAll(context: ActionContext) {
    const endedLessons = (await context.listLessons())
      .filter(({ status, endTimeMs }) => status === 'scheduled' && endTimeMs <= context.nowMs)
      .sort((first, second) => first.startTimeMs - second.startTimeMs);
    context.assertDistinctStarts(
      endedLessons.map(({ studentId, startTimeMs }) => `${studentId} ${startTimeMs}`),
    );
    const lessonIds = endedLessons.map(({ id }) => id);
    await context.writeLessonsWithUndo(lessonIds, confirmLessons, {
      lessonIds,
      status: 'held',
      isCharged: true,
    });

    for (const lesson of endedLessons) context.model.confirmLesson(lesson, 'held', true);
  },

  async reinstateLesson(context: ActionContext) {
    const lesson = await context.pickLesson(
      ({ status, confirmedAtMs, endTimeMs }) =>
        status === 'cancelled' && confirmedAtMs !== null && endTimeMs > context.nowMs,
    );
    await context.writeLessonsWithUndo([lesson.id], unconfirmLesson, { lessonId: lesson.id });

    Object.assign(context.model.getRecord(lesson), { confirmation: null, packageId: null });
  },

  async setOwnPrice(context: ActionContext) {
    const lesson = await context.pickLesson();
    const override = context.pickItem([
      { ...context.pickPriceTerms(), isTrial: context.pickBoolean() },
      null,
    ]);
    await context.writeLessonsWithUndo([lesson.id], setLessonPrice, { lessonId: lesson.id, override });

    const record = Object.assign(context.model.getRecord(lesson), { override });
    if (override) record.packageId = null;
    context.model.assignCredit(record);
  },

  async toggleLessonPaid(context: ActionContext) {
    const { model } = context;
    const lesson = await context.pickLesson((candidate) => model.isPaidDirectly(model.getRecord(candidate)));
    const record = model.getRecord(lesson);
    record.isPaid = !record.isPaid;
    await context.writeLessonsWithUndo([lesson.id], setItemsPaid, {
      items: [{ kind: 'lesson', id: lesson.id }],
      paidAtMs: record.isPaid ? context.nowMs : null,
    });
  },

  async saveNote(context: ActionContext) {
    const lesson = await context.pickLesson();
    const { status, isCharged } = pickConfirmation(context);
    const note = {
      coveredText: `${context.pickItem(['Past tense', 'Articles'])} in ${lesson.id}`,
      homeworkText: context.pickItem(['Page 12', 'An essay', '']),
    };
    const values = { ...createEmptyNoteContent(), ...note, status, isCharged };
    await context.writeDatabase(saveNote, { lessonId: lesson.id, values });

    context.model.confirmLesson(lesson, status, isCharged);
    const record = Object.assign(context.model.getRecord(lesson), { note });
    if (note.homeworkText === '') record.isHomeworkDone = false;
  },

  async toggleHomework(context: ActionContext) {
    const [lessonId, record] = context.pickItem(
      Object.entries(context.model.state.records).filter(([, { note }]) => note?.homeworkText),
    );
    record.isHomeworkDone = !record.isHomeworkDone;
    await context.writeDatabase(setHomeworkDone, { lessonId, isDone: record.isHomeworkDone });
  },
};
