import { makeAutoObservable } from 'mobx';
import type { Calendar, DeviceCalendar, NewCalendarEvent } from '../../src/services/Calendar';
import type { FakeDependencies } from './FakeDependencies';

export const TEACHING_CALENDAR_ID = 'teaching';

// SKELETON
export class FakeCalendar implements Calendar {
  readonly state = { events: [] as (NewCalendarEvent & { id: string })[] };

  constructor(readonly dependencies: FakeDependencies) {
    makeAutoObservable(this, { dependencies: false });
  }

  async listCalendars(): Promise<DeviceCalendar[]> {
    return [
      {
        id: TEACHING_CALENDAR_ID,
        title: 'Teaching',
        sourceName: 'Google',
        color: '#2E8B6F',
        isWritable: true,
        isVisible: true,
      },
    ];
  }

  addEvent(event: NewCalendarEvent & { id: string }): void {
    this.state.events.push(event);
  }
}
