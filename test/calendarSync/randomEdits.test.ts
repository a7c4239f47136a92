import fc from 'fast-check';
import { CALENDAR_PLATFORMS } from '../../dev/fakes/fakeOccurrences';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/localDate';
import { createCalendarContext } from '../calendarContext';
import { runCleanups } from '../cleanup';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 25);
const FIRST_START_MS = Date.parse('2027-01-07T09:00');
const TITLES = ['Lesson with Lucia', 'Lesson with Tom', 'Canceled: Lesson with Lucia', 'Spanish class'];

function pickItem(items, index) {
  return items[index % items.length];
}

// Few distinct slots, so that events often collide.
function createSlot(index) {
  const startTimeMs = FIRST_START_MS + (index % 5) * 3.5 * DAY_MS;
  return { startTimeMs, endTimeMs: startTimeMs + 50 * MINUTE_MS };
}

function createRandomEvent({ fakeCalendar }, first, second) {
  const calendarId = fakeCalendar.state.calendars[first % 2].id;
  return { id: fakeCalendar.createId(), calendarId, title: pickItem(TITLES, second), ...createSlot(first) };
}

function withEvent(edit) {
  return ({ fakeCalendar }, first, second) => {
    const event = pickItem(fakeCalendar.state.events, first);
    if (event) edit(fakeCalendar, event, second);
  };
}

function withLesson(edit) {
  return async (context, first, second) => {
    const lesson = pickItem(await context.listLessons(), first);
    if (lesson && lesson.noteText === null) await edit(context, lesson, second);
  };
}

const EDITS = {
  addEvent: (context, first, second) =>
    context.fakeCalendar.addEvent(createRandomEvent(context, first, second)),
  addSeries: (context, first, second) =>
    context.fakeCalendar.addWeeklySeries(createRandomEvent(context, first, second), 4),
  moveEvent: withEvent((calendar, event, index) => calendar.editEvent(event.id, createSlot(index))),
  renameEvent: withEvent((calendar, event, index) =>
    calendar.editEvent(event.id, { title: pickItem(TITLES, index) }),
  ),
  removeEvent: withEvent((calendar, event) => calendar.removeEvent(event.id)),
  shiftSeries: withEvent((calendar, event) => event.series && calendar.shiftSeries(event.series.id, HOUR_MS)),
  setVisibility: withEvent((calendar, event, index) =>
    calendar.setCalendarVisibility(event.calendarId, index % 2 === 0),
  ),
  replaceAllIds: ({ fakeCalendar }) => fakeCalendar.replaceAllIds(),
  dropOldEvents: ({ fakeCalendar, services }) =>
    fakeCalendar.dropEventsBefore(services.clock.getNowMs() - 10 * DAY_MS),
  advanceClock: ({ services }, first) => services.clock.advanceTime((first % 9) * DAY_MS),
  saveNote: withLesson((context, lesson) => context.saveNote(lesson, `Note of ${lesson.id}`)),
  saveDraft: withLesson((context, lesson) => context.saveDraft(lesson)),
  cancelLesson: withLesson((context, lesson) => context.setStatus(lesson, 'cancelled', true)),
  renameStudent: (context, first) =>
    context.updateStudent('tom', { name: pickItem(['Tom', 'Spanish', 'Thomas'], first) }),
  archiveStudent: (context, first) =>
    context.updateStudent('lucia', { archivedAtMs: first % 2 === 0 ? 1 : null }),
  async saveChoice(context, first, second) {
    const event = pickItem(await context.listUnmatched(), first);
    if (!event) return;
    const scope = pickItem(['occurrence', 'title', ...(event.eventSeriesId ? ['series'] : [])], first);
    await context.saveChoice({ unmatchedEventId: event.id }, scope, pickItem(['lucia', 'tom', null], second));
  },
};

const editArbitrary = fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(59), fc.nat(59));
const roundsArbitrary = fc.array(fc.array(editArbitrary, { minLength: 1, maxLength: 3 }), {
  maxLength: 20,
  size: 'max',
});

// Cases that a short random run does not reach. Each is a list of rounds, with the edits of a round joined by "+".
const EXAMPLES = [
  [
    'cancelLesson 21',
    'shiftSeries',
    'moveEvent 39 17 + addSeries 57 30 + archiveStudent',
    'shiftSeries 20 + addEvent',
  ],
  ['addEvent 15 45', 'replaceAllIds + removeEvent 39', 'renameStudent 1'],
  ['addEvent + cancelLesson', 'addEvent + advanceClock 2', 'addEvent', 'moveEvent 18 14'],
  ['archiveStudent + moveEvent 0 2'],
  ['moveEvent 53 6 + saveNote 29', 'addEvent 27', 'advanceClock 24'],
  [
    'moveEvent 0 17',
    'moveEvent 21 12',
    'archiveStudent',
    'removeEvent 34 + renameEvent 44',
    'saveChoice + addEvent',
  ],
  [
    'saveNote 13',
    'addEvent + saveNote',
    'shiftSeries + setVisibility',
    'addEvent + moveEvent 7 38 + addEvent',
    'advanceClock 21',
    'advanceClock 7 + addEvent',
  ],
  ['saveDraft 15 + addEvent', 'replaceAllIds + moveEvent 28'],
  ['moveEvent 15 59 + advanceClock 11 + removeEvent'],
].map((rounds) => [rounds.map((round) => round.split(' + ').map(parseEdit))]);

function parseEdit(text) {
  const [name, first = 0, second = 0] = text.split(' ');
  return [name, Number(first), Number(second)];
}

function listConfirmedFacts(lessons) {
  return lessons
    .filter((lesson) => lesson.confirmedAtMs !== null)
    .map(({ id, studentId, start, status, isCharged, noteText }) =>
      [id, studentId, start, status, isCharged, noteText].join(),
    )
    .sort();
}

/** Applies each round of edits to a new context, and calls `checkSync` to sync after it. */
function assertAfterEachRound(platform, checkSync) {
  const property = fc.asyncProperty(roundsArbitrary, async (rounds) => {
    const context = await createCalendarContext(platform);
    EDITS.addSeries(context, 0, 0);
    await context.syncLessons();
    for (const edits of rounds) {
      for (const [name, first, second] of edits) await EDITS[name](context, first, second);
      await checkSync(context);
      expect(context.stores.calendar.hasSyncFailed).toBe(false);
    }
  });
  return fc.assert(property.afterEach(runCleanups), {
    seed: 20270112,
    numRuns: RUN_COUNT,
    examples: EXAMPLES,
  });
}

describe.each(CALENDAR_PLATFORMS)('after random edits on %s', (platform) => {
  test('no note or confirmed lesson is lost, changed or moved to another student', () =>
    assertAfterEachRound(platform, async (context) => {
      const expectedFacts = listConfirmedFacts(await context.listLessons());

      expect(listConfirmedFacts(await context.syncLessons())).toEqual(expectedFacts);
    }));

  test('a second sync writes nothing', () =>
    assertAfterEachRound(platform, async (context) => {
      const expectedLessons = await context.syncLessons();
      const expectedRevision = context.database.databaseRevision;

      expect(await context.syncLessons()).toEqual(expectedLessons);
      expect(context.database.databaseRevision).toBe(expectedRevision);
    }));
});
