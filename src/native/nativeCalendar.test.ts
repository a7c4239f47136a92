import { ExpoCalendar, getCalendars, listEvents } from 'expo-calendar';
import { nativeCalendar } from './nativeCalendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  ExpoCalendar: { get: jest.fn() },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));
jest.mock('react-native-localize', () => ({ getTimeZone: () => 'Europe/Madrid' }));

const START = '2027-01-12T09:00:00.000Z';
const SPAN = { startTimeMs: Date.parse(START), endTimeMs: Date.parse('2027-01-12T10:00:00.000Z') };
const REFERENCE = { id: '7', calendarId: '1', startTimeMs: SPAN.startTimeMs };

function stubEvent(overrides = {}) {
  const event = {
    id: '7',
    calendarId: '1',
    title: 'Ana',
    startDate: START,
    endDate: '2027-01-12T10:00:00.000Z',
    update: jest.fn(),
    delete: jest.fn(),
    ...overrides,
  };
  listEvents.mockResolvedValue([event]);
  return event;
}

async function readEvent(overrides) {
  stubEvent(overrides);
  return (await nativeCalendar.listEvents({ ...SPAN, calendarIds: ['1'] }))[0];
}

test('lists only event calendars, which are visible on iOS', async () => {
  getCalendars.mockResolvedValue([
    { id: '1', title: 'Work', source: { name: 'iCloud' }, color: '#112233', allowsModifications: true },
  ]);

  expect(await nativeCalendar.listCalendars()).toEqual([
    { id: '1', title: 'Work', sourceName: 'iCloud', color: '#112233', isWritable: true, isVisible: true },
  ]);
  expect(getCalendars).toHaveBeenCalledWith('event');
});

test.each([
  [
    'a single iOS event',
    { originalStartDate: START },
    { seriesId: null, originalStartTimeMs: null, ...SPAN },
  ],
  ['an Android occurrence', { recurrenceRule: {} }, { seriesId: '7', originalStartTimeMs: SPAN.startTimeMs }],
  [
    'a detached Android occurrence',
    { originalId: '3' },
    { seriesId: '3', originalStartTimeMs: null, isDetached: true },
  ],
  [
    'a detached iOS occurrence',
    { isDetached: true, originalStartDate: '1970-01-01T00:00:01.000Z' },
    { seriesId: '7', originalStartTimeMs: 1000, isDetached: true },
  ],
  ['the cancelled status of iOS', { status: 'cancelled' }, { isCancelled: true }],
  ['the cancelled status of Android', { status: 'canceled' }, { isCancelled: true }],
  ['a missing title', { title: null }, { title: '' }],
])('maps %s', async (_name, nativeFields, expectedFields) => {
  expect(await readEvent(nativeFields)).toMatchObject(expectedFields);
});

test('omits the events of calendars that were not requested', async () => {
  expect(await readEvent({ calendarId: '2' })).toBeUndefined();
});

test('rejects when the read fails', async () => {
  listEvents.mockRejectedValue(new Error('missing permission'));

  await expect(nativeCalendar.deleteEvent(REFERENCE)).rejects.toThrow('missing permission');
});

test('creates an event in the time zone of the device', async () => {
  const createEvent = jest.fn().mockResolvedValue({ id: '9' });
  ExpoCalendar.get.mockResolvedValue({ createEvent });

  expect(await nativeCalendar.createEvent({ ...SPAN, calendarId: '1', title: 'Ana' })).toBe('9');
  expect(createEvent).toHaveBeenCalledWith({
    title: 'Ana',
    startDate: new Date(START),
    endDate: new Date(SPAN.endTimeMs),
    timeZone: 'Europe/Madrid',
  });
});

test('moves an event', async () => {
  const event = stubEvent();

  expect(await nativeCalendar.moveEvent(REFERENCE, { startTimeMs: 1, endTimeMs: 2 })).toBe(true);
  expect(event.update).toHaveBeenCalledWith({ startDate: new Date(1), endDate: new Date(2) });
});

test('reports that an event to move does not exist', async () => {
  stubEvent({ id: '8' });

  expect(await nativeCalendar.moveEvent(REFERENCE, SPAN)).toBe(false);
});

test('deletes an event', async () => {
  const event = stubEvent();

  await nativeCalendar.deleteEvent(REFERENCE);

  expect(event.delete).toHaveBeenCalled();
});

test.each(['arab', 'arabext', 'deva', 'beng', 'mymr'])(
  'parses a start that Android writes in the numbering system %s',
  async (numberingSystem) => {
    const numberFormat = new Intl.NumberFormat('en', { numberingSystem });
    const startDate = START.replace(/\d/g, (digit) => numberFormat.format(Number(digit)));

    expect((await readEvent({ startDate })).startTimeMs).toBe(SPAN.startTimeMs);
  },
);
