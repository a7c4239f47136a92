import { TEACHING_CALENDAR_ID } from '../../dev/fakes/FakeCalendar';
import { CALENDAR_PLATFORMS } from '../../dev/fakes/fakeOccurrences';
import { DAY_MS } from '../../src/domain/localDate';
import { createCalendarContext, createEvent, createSpan, formatStart } from '../calendarContext';
import { silenceWarnings } from '../silenceWarnings';

describe.each(CALENDAR_PLATFORMS)('on %s', (platform) => {
  let context;
  let fakeCalendar;

  beforeEach(async () => {
    context = await createCalendarContext(platform);
    fakeCalendar = context.fakeCalendar;
  });

  async function syncAndListQuerySpans() {
    const listEvents = jest.spyOn(fakeCalendar, 'listEvents');
    await context.syncLessons();
    return listEvents.mock.calls.map(
      ([query]) => `${formatStart(query.startTimeMs)} ${formatStart(query.endTimeMs)}`,
    );
  }

  test.each([
    ['the permission is revoked', () => context.services.permissions.setStatus('calendar', 'blocked')],
    ['the read throws', () => fakeCalendar.setState({ shouldFailReads: true })],
    ['the calendar is hidden', () => fakeCalendar.setCalendarVisibility(TEACHING_CALENDAR_ID, false)],
    [
      'the calendar is missing',
      () => fakeCalendar.setState({ calendars: fakeCalendar.state.calendars.slice(1) }),
    ],
  ])('changes no lesson when %s', async (_name, breakCalendar) => {
    silenceWarnings();
    fakeCalendar.addWeeklySeries(createEvent('2027-01-04T09:00'), 4);
    const expectedLessons = await context.syncLessons();

    breakCalendar();

    expect(await context.syncLessons()).toEqual(expectedLessons);
  });

  test('removes only the untouched future lessons of a deselected calendar', async () => {
    fakeCalendar.addWeeklySeries(createEvent('2027-01-11T09:00'), 3);
    await context.saveDraft((await context.syncLessons())[2]);

    await context.stores.calendar.setCalendarSelected(TEACHING_CALENDAR_ID, false);

    expect(await context.syncStartTimes()).toEqual(['2027-01-11T09:00', '2027-01-25T09:00']);
  });

  test('keeps the calendar selection when the ids change', async () => {
    await context.stores.calendar.setCalendarSelected('personal', false);
    fakeCalendar.addEvent(createEvent('2027-01-13T09:00'));
    fakeCalendar.addEvent(createEvent('2027-01-14T09:00', { id: 'other', calendarId: 'personal' }));

    fakeCalendar.replaceAllIds();

    expect(await context.syncStartTimes()).toEqual(['2027-01-13T09:00']);
  });

  test('adds the lessons of six weeks during which the app was closed', async () => {
    await context.syncLessons();
    fakeCalendar.addWeeklySeries(createEvent('2027-01-13T09:00'), 6);

    context.setTime('2027-02-23T10:00');

    expect(await context.syncLessons()).toHaveLength(6);
  });

  test('adds the lessons of the weeks during which a calendar was deselected', async () => {
    await context.stores.calendar.setCalendarSelected(TEACHING_CALENDAR_ID, false);
    fakeCalendar.addWeeklySeries(createEvent('2027-01-13T09:00'), 6);
    context.setTime('2027-02-23T10:00');
    await context.syncLessons();

    await context.stores.calendar.setCalendarSelected(TEACHING_CALENDAR_ID, true);

    expect(await context.syncLessons()).toHaveLength(6);
  });

  test('removes no lesson when the phone drops events older than a month', async () => {
    fakeCalendar.addWeeklySeries(createEvent('2027-01-05T09:00'), 8);
    await context.syncLessons();

    context.setTime('2027-02-23T10:00');
    fakeCalendar.dropEventsBefore(context.services.clock.getNowMs() - 30 * DAY_MS);

    expect(await context.syncLessons()).toHaveLength(8);
  });

  test('reads from a week before the previous sync to the end of next month', async () => {
    await context.syncLessons();
    context.setTime('2027-01-20T10:00');

    expect(await syncAndListQuerySpans()).toEqual(['2027-01-05T00:00 2027-03-01T00:00']);
  });

  test('reads a later period that is on screen, and keeps its lessons afterwards', async () => {
    fakeCalendar.addEvent(createEvent('2027-06-08T09:00'));
    context.stores.calendar.setVisibleRange({ startDate: '2027-06-07', endDate: '2027-06-13' });
    await context.syncLessons();

    context.stores.calendar.setVisibleRange(null);

    expect(await context.syncStartTimes()).toEqual(['2027-06-08T09:00']);
  });

  test('never reads before the tracking start date', async () => {
    await context.stores.settings.updateSettings({ trackingStartDate: '2027-01-12' });
    fakeCalendar.addEvent(createEvent('2027-01-11T23:30', createSpan('2027-01-11T23:30', 60)));

    expect(await context.syncLessons()).toEqual([]);
  });

  test('reads the gap a year at a time when the tracking start date moves back', async () => {
    await context.syncLessons();

    await context.stores.settings.updateSettings({ trackingStartDate: '2025-01-01' });

    expect(await syncAndListQuerySpans()).toEqual([
      '2025-01-01T00:00 2026-01-01T00:00',
      '2026-01-01T00:00 2027-01-01T00:00',
      '2027-01-01T00:00 2027-03-01T00:00',
    ]);
  });

  test('reads the gap only once', async () => {
    await context.stores.settings.updateSettings({ trackingStartDate: '2025-01-01' });
    await context.syncLessons();

    expect(await syncAndListQuerySpans()).toEqual(['2027-01-05T00:00 2027-03-01T00:00']);
  });
});
