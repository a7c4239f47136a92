import { TEACHING_CALENDAR_ID } from '../../dev/fakes/FakeCalendar';
import { CALENDAR_PLATFORMS } from '../../dev/fakes/fakeOccurrences';
import { insertStudent } from '../../test/builders';
import { createCalendarContext, createSpan, formatStart } from '../../test/calendarContext';
import { silenceWarnings } from '../../test/silenceWarnings';
import { findEditableLesson, listOverlaps } from '../database/appLessons';
import { addLessons, removeLessons, rescheduleLessons } from './lessonScheduling';

const START_TIMES = ['2027-01-13T10:00', '2027-01-20T10:00', '2027-01-27T10:00'];
const REQUEST = {
  studentId: 'lucia',
  eventTitle: 'Lesson with Lucía',
  calendarId: TEACHING_CALENDAR_ID,
  spans: START_TIMES.map((start) => createSpan(start)),
};
const MOVED_SPANS = [createSpan('2027-01-21T16:00'), createSpan('2027-01-28T16:00')];

describe.each(CALENDAR_PLATFORMS)('on %s', (platform) => {
  let context;

  beforeEach(async () => {
    context = await createCalendarContext(platform);
  });

  function listEventStartTimes() {
    return context.fakeCalendar.state.events.map((event) => formatStart(event.startTimeMs)).sort();
  }

  function failSecondCall(methodName) {
    const callMethod = context.fakeCalendar[methodName].bind(context.fakeCalendar);
    jest
      .spyOn(context.fakeCalendar, methodName)
      .mockImplementationOnce(callMethod)
      .mockRejectedValueOnce(new Error('write failed'));
  }

  /** Adds the series, and resolves to its second and third lesson. */
  async function addSeries() {
    await addLessons(context.stores, REQUEST);
    const lessonId = (await context.syncLessons())[1].id;
    const { lesson, followingLessons } = await context.database.read((handle) =>
      findEditableLesson(handle, { lessonId }),
    );
    return [lesson, ...followingLessons];
  }

  test('adds one event and one lesson for each week', async () => {
    await addLessons(context.stores, REQUEST);

    expect(await context.syncStartTimes()).toEqual(START_TIMES);
    expect(listEventStartTimes()).toEqual(START_TIMES);
  });

  test('adds a series without calendar access', async () => {
    context.services.permissions.setStatus('calendar', 'blocked');

    await addLessons(context.stores, { ...REQUEST, calendarId: null });

    expect(await context.syncStartTimes()).toEqual(START_TIMES);
  });

  test('keeps the chosen student when another has the same name', async () => {
    await insertStudent(context.database, { name: 'Lucía' });

    await addLessons(context.stores, REQUEST);

    expect((await context.syncLessons()).map(({ studentId }) => studentId)).toEqual([
      'lucia',
      'lucia',
      'lucia',
    ]);
  });

  test('books the slot of a cancelled lesson again', async () => {
    const [lesson] = await addSeries();
    await context.setStatus(lesson, 'cancelled');

    await addLessons(context.stores, REQUEST);

    expect((await context.syncLessons()).map(({ status }) => status)).toEqual([
      'scheduled',
      'cancelled',
      'scheduled',
      'scheduled',
    ]);
  });

  test('leaves no event or lesson after a failed write', async () => {
    failSecondCall('createEvent');

    await expect(addLessons(context.stores, REQUEST)).rejects.toThrow('write failed');

    expect(await context.syncLessons()).toEqual([]);
    expect(listEventStartTimes()).toEqual([]);
  });

  test('creates no duplicate on retry when the rollback failed too', async () => {
    silenceWarnings();
    failSecondCall('createEvent');
    jest.spyOn(context.fakeCalendar, 'deleteEvent').mockRejectedValue(new Error('delete failed'));
    await expect(addLessons(context.stores, REQUEST)).rejects.toThrow('write failed');

    await addLessons(context.stores, REQUEST);

    expect(await context.syncStartTimes()).toEqual(START_TIMES);
    expect(listEventStartTimes()).toEqual(START_TIMES);
  });

  test('moves lessons and their events from a date onward', async () => {
    await rescheduleLessons(context.stores, await addSeries(), MOVED_SPANS);

    const expectedStartTimes = ['2027-01-13T10:00', '2027-01-21T16:00', '2027-01-28T16:00'];
    expect(await context.syncStartTimes()).toEqual(expectedStartTimes);
    expect(listEventStartTimes()).toEqual(expectedStartTimes);
  });

  test('moves nothing when one move fails', async () => {
    const seriesLessons = await addSeries();
    failSecondCall('moveEvent');

    await expect(rescheduleLessons(context.stores, seriesLessons, MOVED_SPANS)).rejects.toThrow(
      'write failed',
    );

    expect(await context.syncStartTimes()).toEqual(START_TIMES);
  });

  test('deletes lessons and their events from a date onward', async () => {
    await removeLessons(context.stores, await addSeries());

    expect(await context.syncStartTimes()).toEqual(['2027-01-13T10:00']);
    expect(listEventStartTimes()).toEqual(['2027-01-13T10:00']);
  });

  test.each([
    ['2027-01-20T10:49', 1],
    ['2027-01-20T10:50', 0],
    ['2027-01-20T09:10', 0],
  ])('finds that a lesson at %s overlaps %i', async (start, expectedCount) => {
    await addSeries();

    const overlaps = await context.database.read((handle) =>
      listOverlaps(handle, { spans: [createSpan(start)], excludedLessonIds: [] }),
    );

    expect(overlaps).toHaveLength(expectedCount);
  });
});
