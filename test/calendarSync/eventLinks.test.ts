import { PERSONAL_CALENDAR_ID } from '../../dev/fakes/FakeCalendar';
import { CALENDAR_PLATFORMS } from '../../dev/fakes/fakeOccurrences';
import { undoEventChoice } from '../../src/database/eventRules';
import { homework } from '../../src/database/schema/notes';
import { insertNote, insertPackage, insertStudent, listRows } from '../builders';
import { createCalendarContext, createEvent, createSpan } from '../calendarContext';

describe.each(CALENDAR_PLATFORMS)('on %s', (platform) => {
  let context;
  let fakeCalendar;

  beforeEach(async () => {
    context = await createCalendarContext(platform);
    fakeCalendar = context.fakeCalendar;
  });

  async function syncStudentIds() {
    return (await context.syncLessons()).map((lesson) => lesson.studentId);
  }

  /** Adds a series of three and a later single event with the same title. Resolves to the id of the first. */
  async function syncUnmatchedEvents() {
    fakeCalendar.addWeeklySeries(createEvent('2027-01-13T09:00', { title: 'Spanish class' }), 3);
    fakeCalendar.addEvent(createEvent('2027-02-05T12:00', { id: 'single', title: 'SPANISH  class' }));
    await context.syncLessons();
    return { unmatchedEventId: (await context.listUnmatched())[0].id };
  }

  async function syncLessonId(start = '2027-01-11T10:00') {
    fakeCalendar.addEvent(createEvent(start));
    return { lessonId: (await context.syncLessons())[0].id };
  }

  function undoChoice(savedChoice) {
    return context.database.write((handle) => undoEventChoice(handle, { ...savedChoice, nowMs: 0 }));
  }

  test('creates no lesson for an unmatched event', async () => {
    await syncUnmatchedEvents();

    expect(await context.listLessons()).toEqual([]);
  });

  test('lists an unmatched event once when two calendars hold it', async () => {
    fakeCalendar.addEvent(
      createEvent('2027-01-13T09:00', {
        id: 'copy',
        title: 'Spanish class',
        calendarId: PERSONAL_CALENDAR_ID,
      }),
    );
    await syncUnmatchedEvents();

    expect(await context.listUnmatched()).toHaveLength(4);
  });

  describe.each([
    ['occurrence', 1],
    ['series', 3],
    ['title', 4],
  ])('a choice for the %s', (scope, eventCount) => {
    test(`links ${eventCount} of four events`, async () => {
      await context.saveChoice(await syncUnmatchedEvents(), scope, 'tom');

      expect(await syncStudentIds()).toEqual(Array(eventCount).fill('tom'));
    });

    test(`ignores ${eventCount} of four events`, async () => {
      await context.saveChoice(await syncUnmatchedEvents(), scope, null);
      await context.syncLessons();

      expect(await context.listUnmatched()).toHaveLength(4 - eventCount);
    });

    test.each(['tom', null])('for student %s survives a change of every id', async (studentId) => {
      await context.saveChoice(await syncUnmatchedEvents(), scope, studentId);
      await context.syncLessons();

      fakeCalendar.replaceAllIds();
      await context.syncLessons();

      expect(await context.listUnmatched()).toHaveLength(4 - eventCount);
    });

    test('survives a move of the occurrence', async () => {
      await context.saveChoice(await syncUnmatchedEvents(), scope, 'tom');
      const [{ id }] = await context.syncLessons();

      fakeCalendar.editEvent('event-0', createSpan('2027-01-14T16:00'));

      expect((await context.syncLessons())[0]).toMatchObject({
        id,
        studentId: 'tom',
        start: '2027-01-14T16:00',
      });
    });

    test('can be undone', async () => {
      const savedChoice = await context.saveChoice(await syncUnmatchedEvents(), scope, 'tom');
      await context.syncLessons();

      await undoChoice(savedChoice);

      expect(await context.syncLessons()).toEqual([]);
      expect(await context.listUnmatched()).toHaveLength(4);
    });
  });

  test('prefers the choice for an occurrence to that for its series', async () => {
    await context.saveChoice(await syncUnmatchedEvents(), 'series', 'tom');

    await context.saveChoice({ lessonId: (await context.syncLessons())[1].id }, 'occurrence', 'lucia');

    expect(await syncStudentIds()).toEqual(['tom', 'lucia', 'tom']);
  });

  test('links a stored event without calendar access', async () => {
    const targetId = await syncUnmatchedEvents();
    context.services.permissions.setStatus('calendar', 'blocked');

    await context.saveChoice(targetId, 'occurrence', 'tom');

    expect(await syncStudentIds()).toEqual(['tom']);
  });

  test('prefers a manual choice to the name in the title', async () => {
    await context.saveChoice(await syncLessonId(), 'occurrence', 'tom');

    expect(await syncStudentIds()).toEqual(['tom']);
  });

  test('moves the note, homework and package credit with a corrected link', async () => {
    await insertPackage(context.database, { studentId: 'lucia' });
    await insertPackage(context.database, { id: 'tom-package', studentId: 'tom' });
    const targetId = await syncLessonId();
    const [lesson] = await context.listLessons();
    await context.setStatus(lesson, 'held');
    await insertNote(context.database, lesson, { coveredText: 'Past tense', homeworkText: 'Page 12' });

    await context.saveChoice(targetId, 'occurrence', 'tom');

    expect(await context.syncLessons()).toMatchObject([
      { studentId: 'tom', noteText: 'Past tense', packageId: 'tom-package' },
    ]);
    expect(await listRows(context.database, homework)).toMatchObject([{ studentId: 'tom' }]);
  });

  test('removes a lesson that is marked as not a lesson', async () => {
    await context.saveChoice(await syncLessonId(), 'occurrence', null);

    expect(await context.syncLessons()).toEqual([]);
  });

  test('restores an ignored lesson on undo after the phone dropped its event', async () => {
    const savedChoice = await context.saveChoice(await syncLessonId('2026-12-20T10:00'), 'occurrence', null);
    await context.syncLessons();
    fakeCalendar.removeEvent('event');

    await undoChoice(savedChoice);

    expect(await context.syncStartTimes()).toEqual(['2026-12-20T10:00']);
  });

  test('links past and coming events to an added student', async () => {
    fakeCalendar.addWeeklySeries(createEvent('2026-12-16T09:00', { title: 'Lesson with Noor' }), 6);
    await context.syncLessons();

    await insertStudent(context.database, { id: 'noor', name: 'Noor' });

    expect(await syncStudentIds()).toEqual(Array(6).fill('noor'));
  });

  test('relinks only unconfirmed lessons to a renamed student', async () => {
    fakeCalendar.addWeeklySeries(createEvent('2027-01-11T09:00', { title: 'Lesson with Lucia Roux' }), 2);
    await context.saveNote((await context.syncLessons())[0]);

    await context.updateStudent('tom', { name: 'Lucía Roux' });

    expect(await syncStudentIds()).toEqual(['lucia', 'tom']);
  });

  test('keeps the lessons of an archived student and links no new ones', async () => {
    await syncLessonId();
    await context.updateStudent('lucia', { archivedAtMs: 1 });

    fakeCalendar.addEvent(createEvent('2027-01-20T10:00', { id: 'later' }));

    expect(await context.syncStartTimes()).toEqual(['2027-01-11T10:00']);
  });
});
