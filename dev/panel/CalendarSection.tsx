import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { DAY_MS } from '../../src/domain/localDate';
import type { FakeCalendar } from '../fakes/FakeCalendar';
import { CALENDAR_PLATFORMS } from '../fakes/fakeOccurrences';
import { parseIcsFile } from '../fakes/parseIcsFile';
import { CalendarEventList } from './CalendarEventList';
import { PanelSection, PanelSelect, type SectionProps } from './PanelSection';

/** Events within this distance of the clock are loaded, which keeps the state within the localStorage quota. */
const ICS_HORIZON_MS = 365 * DAY_MS;
const RETENTION_MS = 30 * DAY_MS;

export const CalendarSection = observer(function CalendarSection({ services }: SectionProps): ReactElement {
  const { calendar, clock, appLifecycle } = services;
  const { platform, shouldFailReads, calendars } = calendar.state;
  const calendarId = calendars[0]?.id ?? '';
  const [fileMessage, setFileMessage] = useState('');

  // A tutor edits the calendar in another app, and then returns to this one.
  function changeCalendar(change: (calendar: FakeCalendar) => void): void {
    change(calendar);
    appLifecycle.reopenApp();
  }

  async function loadIcsFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) return;
    try {
      const nowMs = clock.getNowMs();
      const fileEvents = parseIcsFile(await file.text(), {
        calendarId,
        endTimeMs: nowMs + ICS_HORIZON_MS,
      }).filter((event) => event.startTimeMs > nowMs - ICS_HORIZON_MS);
      const loadedIds = new Set(fileEvents.map((event) => event.series?.id ?? event.id));
      const otherEvents = calendar.state.events.filter(
        (event) => !loadedIds.has(event.series?.id ?? event.id),
      );
      changeCalendar(() => calendar.setState({ events: [...otherEvents, ...fileEvents] }));
      setFileMessage(`Loaded ${fileEvents.length} events from ${file.name}.`);
    } catch (error) {
      setFileMessage(`Could not load ${file.name}. ${String(error)}`);
    }
    input.value = '';
  }

  return (
    <PanelSection title="Calendar">
      <label>
        Load an .ics file
        <input type="file" accept=".ics,text/calendar" onChange={(event) => loadIcsFile(event.target)} />
      </label>
      {fileMessage !== '' && <output>{fileMessage}</output>}
      <CalendarEventList services={services} changeCalendar={changeCalendar} />
      <PanelSelect
        label="Behave as"
        values={CALENDAR_PLATFORMS}
        value={platform}
        onChange={(value) => changeCalendar(() => calendar.setState({ platform: value }))}
      />
      <label>
        Reads fail
        <input
          type="checkbox"
          checked={shouldFailReads}
          onChange={({ target }) =>
            changeCalendar(() => calendar.setState({ shouldFailReads: target.checked }))
          }
        />
      </label>
      {platform === 'android' && (
        <label>
          Hide the Teaching calendar
          <input
            type="checkbox"
            checked={!calendars[0]?.isVisible}
            onChange={({ target }) =>
              changeCalendar(() => calendar.setCalendarVisibility(calendarId, !target.checked))
            }
          />
        </label>
      )}
      <div className="row">
        <button onClick={() => changeCalendar(() => calendar.replaceAllIds())}>Replace every id</button>
        <button
          onClick={() => changeCalendar(() => calendar.dropEventsBefore(clock.getNowMs() - RETENTION_MS))}
        >
          Drop events older than a month
        </button>
      </div>
    </PanelSection>
  );
});
