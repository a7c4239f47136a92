import { eq } from 'drizzle-orm';
import { PERSONAL_CALENDAR_ID } from '../../dev/fakes/FakeCalendar';
import { CALENDAR_PLATFORMS } from '../../dev/fakes/fakeOccurrences';
import { lessons } from '../../src/database/schema/lessons';
import { HOUR_MS } from '../../src/domain/localDate';
import { insertLesson } from '../builders';
import { createCalendarContext, createEvent, createSpan } from '../calendarContext';

describe.each(CALENDAR_PLATFORMS)('on %s', (platform) => {
  let context;
  let fakeCalendar;

  beforeEach(async () => {
    context = await createCalendarContext(platform);
    fakeCalendar = context.fakeCalendar;
  });

  async function syncEvent(start = '2027-01-13T10:00', overrides = {}) {
    fakeCalendar.addEvent(createEvent(start, overrides));
    return (await context.syncLessons())[0];
  }

  function syncSeries() {
    fakeCalendar.addWeeklySeries(createEvent('2027-01-05T09:00'), 4);
    return context.syncLessons();
  }

  describe('a series', () => {
    test('is four lessons with one note when the second occurrence has a note', async () => {
      await context.saveNote((await syncSeries())[1]);

      expect((await context.syncLessons()).map((lesson) => lesson.noteText)).toEqual([
        null,
        'Past tense',
        null,
        null,
      ]);
    });

    test.each([true, false])(
      'follows a moved occurrence when doesIosReplaceDetachedIds is %s',
      async (value) => {
        fakeCalendar.doesIosReplaceDetachedIds = value;
        const seriesLessons = await syncSeries();

        fakeCalendar.editEvent('event-2', createSpan('2027-01-24T15:00'));

        const syncedLessons = await context.syncLessons();
        expect(syncedLessons.map(({ id }) => id)).toEqual(seriesLessons.map(({ id }) => id));
        expect(syncedLessons[2]).toMatchObject({ start: '2027-01-24T15:00', localDate: '2027-01-24' });
      },
    );

    test('keeps its lessons when every occurrence moves by an hour', async () => {
      await context.saveNote((await syncSeries())[1]);

      fakeCalendar.shiftSeries('event', HOUR_MS);

      expect(await context.syncStartTimes()).toEqual([
        '2027-01-05T10:00',
        '2027-01-12T09:00',
        '2027-01-19T10:00',
        '2027-01-26T10:00',
      ]);
    });

    test('stays at 18:00 across the October clock change', async () => {
      context.setTime('2027-10-20T09:00');
      fakeCalendar.addWeeklySeries(createEvent('2027-10-26T18:00'), 2);

      expect(await context.syncStartTimes()).toEqual(['2027-10-26T18:00', '2027-11-02T18:00']);
    });

    test('keeps its lessons and notes when every event and calendar id changes', async () => {
      const seriesLessons = await syncSeries();
      await context.saveNote(seriesLessons[1]);

      fakeCalendar.replaceAllIds();

      const syncedLessons = await context.syncLessons();
      expect(syncedLessons.map(({ id }) => id)).toEqual(seriesLessons.map(({ id }) => id));
      expect(syncedLessons[1]).toMatchObject({ noteText: 'Past tense', calendarEventId: 'new-event' });
    });

    test('loses an occurrence that was deleted while the ids changed', async () => {
      await syncSeries();

      fakeCalendar.removeEvent('event-3');
      fakeCalendar.replaceAllIds();

      expect(await context.syncLessons()).toHaveLength(3);
    });
  });

  describe('a moved event', () => {
    test('moves its lesson from 10:00 to 15:00', async () => {
      const { id } = await syncEvent();

      fakeCalendar.editEvent('event', createSpan('2027-01-13T15:00'));

      expect(await context.syncLessons()).toMatchObject([{ id, start: '2027-01-13T15:00' }]);
    });

    test('moves an unconfirmed lesson from before the read range', async () => {
      const { id } = await syncEvent('2026-12-20T10:00');

      fakeCalendar.editEvent('event', createSpan('2027-01-15T10:00'));

      expect(await context.syncLessons()).toMatchObject([{ id, start: '2027-01-15T10:00' }]);
    });

    test('neither moves nor duplicates a held lesson, even after the ids change', async () => {
      await context.saveNote(await syncEvent('2027-01-11T10:00'));

      fakeCalendar.editEvent('event', createSpan('2027-01-11T15:00'));
      await context.syncLessons();
      fakeCalendar.replaceAllIds();

      expect(await context.syncStartTimes()).toEqual(['2027-01-11T10:00']);
    });

    test('is a new lesson when a held lesson’s event is reused for a coming day', async () => {
      await context.saveNote(await syncEvent('2027-01-11T10:00'));

      fakeCalendar.editEvent('event', createSpan('2027-01-18T10:00'));

      expect(await context.syncLessons()).toMatchObject([
        { noteText: 'Past tense' },
        { start: '2027-01-18T10:00', status: 'scheduled' },
      ]);
    });

    test('is a new lesson when the cancellation was confirmed', async () => {
      await context.setStatus(await syncEvent(), 'cancelled', true);

      fakeCalendar.editEvent('event', createSpan('2027-01-15T10:00'));

      expect(await context.syncLessons()).toMatchObject([
        { start: '2027-01-13T10:00', status: 'cancelled', isCharged: true },
        { start: '2027-01-15T10:00', status: 'scheduled' },
      ]);
    });
  });

  describe('a deleted event', () => {
    test('removes an untouched lesson', async () => {
      await syncEvent();

      fakeCalendar.removeEvent('event');

      expect(await context.syncLessons()).toEqual([]);
    });

    const setFields = (fields) => (lesson) =>
      context.database.write((handle) => handle.update(lessons).set(fields).where(eq(lessons.id, lesson.id)));

    test.each([
      ['note', (lesson) => context.saveNote(lesson), 'held'],
      ['status', (lesson) => context.setStatus(lesson, 'noShow'), 'noShow'],
      ['draft', (lesson) => context.saveDraft(lesson), 'scheduled'],
      ['payment', setFields({ paidAtMs: 1 }), 'scheduled'],
      ['price', setFields({ overridePriceMinorUnits: 0 }), 'scheduled'],
    ])('keeps a past lesson with a %s', async (_name, addRecord, expectedStatus) => {
      await addRecord(await syncEvent('2027-01-11T10:00'));

      fakeCalendar.removeEvent('event');

      expect(await context.syncLessons()).toMatchObject([{ status: expectedStatus }]);
    });

    test('cancels a kept future lesson without a charge', async () => {
      await context.saveDraft(await syncEvent());

      fakeCalendar.removeEvent('event');

      expect(await context.syncLessons()).toMatchObject([{ status: 'cancelled', isCharged: false }]);
    });
  });

  describe('a cancelled event', () => {
    test.each([
      { title: 'Canceled: Lesson with Lucia' },
      { title: 'Cancelado: Lesson with Lucia' },
      { title: 'Annulé\u00a0: Lesson with Lucia' },
      { isCancelled: true },
    ])('cancels its lesson without a charge after %j', async (changes) => {
      const { id } = await syncEvent();

      fakeCalendar.editEvent('event', changes);

      expect(await context.syncLessons()).toMatchObject([{ id, status: 'cancelled', isCharged: false }]);
    });

    test('is scheduled again when it is reinstated', async () => {
      const { id } = await syncEvent(undefined, { isCancelled: true });

      fakeCalendar.editEvent('event', { isCancelled: false });

      expect(await context.syncLessons()).toMatchObject([{ id, status: 'scheduled' }]);
    });

    test('stays charged when the tutor recorded a charge and the event then changes', async () => {
      await context.setStatus(await syncEvent(), 'cancelled', true);

      fakeCalendar.editEvent('event', { title: 'Canceled: Lesson with Lucia' });

      expect(await context.syncLessons()).toMatchObject([{ status: 'cancelled', isCharged: true }]);
    });

    test('is separate from a new booking in its slot', async () => {
      await syncEvent(undefined, { isCancelled: true });

      fakeCalendar.addEvent(createEvent('2027-01-13T10:00', { id: 'rebooking' }));

      expect(await context.syncLessons()).toMatchObject([{ status: 'cancelled' }, { status: 'scheduled' }]);
    });

    test('is separate from a new booking after it was confirmed and deleted', async () => {
      await context.setStatus(await syncEvent(), 'cancelled', true);
      fakeCalendar.removeEvent('event');
      await context.syncLessons();

      fakeCalendar.addEvent(createEvent('2027-01-13T10:00', { id: 'rebooking' }));

      expect(await context.syncLessons()).toMatchObject([{ status: 'cancelled' }, { status: 'scheduled' }]);
    });
  });

  test('skips an all-day event', async () => {
    expect(await syncEvent('2027-01-13T00:00', { isAllDay: true })).toBeUndefined();
  });

  test('makes one lesson of the same student and start in two calendars', async () => {
    await syncEvent();

    fakeCalendar.addEvent(createEvent('2027-01-13T10:00', { id: 'copy', calendarId: PERSONAL_CALENDAR_ID }));

    expect(await context.syncLessons()).toHaveLength(1);
  });

  test('makes two lessons of back-to-back events', async () => {
    await syncEvent();

    fakeCalendar.addEvent(createEvent('2027-01-13T10:50', { id: 'second' }));

    expect(await context.syncLessons()).toHaveLength(2);
  });

  test('links an event to the app lesson of the same student and start', async () => {
    const { id } = await insertLesson(context.database, { studentId: 'lucia', start: '2027-01-13T10:00' });

    await syncEvent();

    expect(await context.listLessons()).toMatchObject([{ id, calendarEventId: 'event' }]);
  });

  test('leaves a draft with its student when the event is renamed to another', async () => {
    await context.saveDraft(await syncEvent());

    fakeCalendar.editEvent('event', { title: 'Lesson with Tom' });

    expect(await context.syncLessons()).toMatchObject([
      { studentId: 'lucia', status: 'cancelled' },
      { studentId: 'tom', status: 'scheduled' },
    ]);
  });
});
