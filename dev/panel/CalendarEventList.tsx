import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { toTimeSpan } from '../../src/domain/calendarSync/readRange';
import { isInSpan } from '../../src/domain/calendarSync/syncModel';
import { getMinuteOfDay, MINUTE_MS, toLocalDate, toTimeMs } from '../../src/domain/localDate';
import type { FakeCalendar } from '../fakes/FakeCalendar';
import type { FakeOccurrence } from '../fakes/fakeOccurrences';
import { formatPickerText } from '../fakes/pickerText';
import type { SectionProps } from './PanelSection';

const NEW_EVENT_DURATION_MS = 50 * MINUTE_MS;
const WEEKLY_OCCURRENCE_COUNT = 12;

type ChangeCalendar = (change: (calendar: FakeCalendar) => void) => void;

function formatInputTime(timeMs: number): string {
  return `${toLocalDate(timeMs)}T${formatPickerText('time', new Date(timeMs))}`;
}

function readEventForm(formData: FormData): { title: string; startTimeMs: number } {
  return { title: String(formData.get('title')), startTimeMs: Date.parse(String(formData.get('start'))) };
}

function EventInputs({ title, startTimeMs }: { title: string; startTimeMs: number }): ReactElement {
  return (
    <>
      <input
        name="title"
        aria-label="Event title"
        placeholder="New event title"
        defaultValue={title}
        required
        style={{ width: '100%' }}
      />
      <input
        name="start"
        aria-label="Event start"
        type="datetime-local"
        defaultValue={formatInputTime(startTimeMs)}
        style={{ flex: 1, width: 0 }}
        required
      />
    </>
  );
}

function EventForm({
  event,
  changeCalendar,
}: {
  event: FakeOccurrence;
  changeCalendar: ChangeCalendar;
}): ReactElement {
  function saveEvent(formData: FormData): void {
    const { title, startTimeMs } = readEventForm(formData);
    const endTimeMs = startTimeMs + event.endTimeMs - event.startTimeMs;
    changeCalendar((calendar) => calendar.editEvent(event.id, { title, startTimeMs, endTimeMs }));
  }

  return (
    <form className="row" aria-label={event.title} action={saveEvent}>
      <EventInputs {...event} />
      <button>Update</button>
      <button type="button" onClick={() => changeCalendar((calendar) => calendar.removeEvent(event.id))}>
        Delete
      </button>
    </form>
  );
}

/** The events of one day, and a form that adds one to the first calendar. */
export const CalendarEventList = observer(function CalendarEventList({
  services,
  changeCalendar,
}: SectionProps & { changeCalendar: ChangeCalendar }): ReactElement {
  const [selectedDate, setSelectedDate] = useState('');
  const date = selectedDate || toLocalDate(services.clock.state.nowMs);
  const daySpan = toTimeSpan({ startDate: date, endDate: date });
  const { events, calendars } = services.calendar.state;
  const dayEvents = events
    .filter((event) => isInSpan(event.startTimeMs, daySpan))
    .sort((first, second) => first.startTimeMs - second.startTimeMs);
  const nextHourTimeMs = toTimeMs(date, Math.ceil(getMinuteOfDay(services.clock.state.nowMs) / 60) * 60);

  function addEvent(formData: FormData): void {
    const { title, startTimeMs } = readEventForm(formData);
    changeCalendar((calendar) => {
      const endTimeMs = startTimeMs + NEW_EVENT_DURATION_MS;
      const event = {
        id: calendar.createId(),
        calendarId: calendars[0]?.id ?? '',
        title,
        startTimeMs,
        endTimeMs,
      };
      if (formData.has('isWeekly')) calendar.addWeeklySeries(event, WEEKLY_OCCURRENCE_COUNT);
      else calendar.addEvent(event);
    });
  }

  return (
    <>
      <label>
        Events on
        <input type="date" value={date} onChange={(event) => setSelectedDate(event.target.value)} />
      </label>
      {dayEvents.length === 0 && <output>No events on this day.</output>}
      {dayEvents.map((event) => (
        <EventForm key={JSON.stringify(event)} event={event} changeCalendar={changeCalendar} />
      ))}
      <form key={date} className="row" aria-label="New event" action={addEvent}>
        <EventInputs title="" startTimeMs={nextHourTimeMs} />
        <label>
          <input name="isWeekly" type="checkbox" /> Weekly
        </label>
        <button>Add event</button>
      </form>
    </>
  );
});
