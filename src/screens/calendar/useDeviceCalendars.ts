import { useEffect, useState } from 'react';
import { listCalendarChoices } from '../../database/calendarChoices';
import { isCalendarSelected, type DeviceCalendar } from '../../domain/calendarSelection';
import { useLiveQuery, type LiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import type { QueryState } from '../../stores/watchQuery';

export interface SelectableCalendar extends DeviceCalendar {
  isSelected: boolean;
}

/** The list is empty without the calendar permission. The calling component must be an `observer`. */
export function useDeviceCalendars(): LiveQuery<SelectableCalendar[]> {
  const { services, permissions, clock } = useStores();
  const choices = useLiveQuery(listCalendarChoices);
  const [calendars, setCalendars] = useState<QueryState<DeviceCalendar[]>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const permissionStatus = permissions.statuses.calendar;
  const { isInForeground } = clock;

  useEffect(() => {
    if (permissionStatus === null || !isInForeground) return undefined;
    let isCurrent = true;
    const listing = permissionStatus === 'granted' ? services.calendar.listCalendars() : Promise.resolve([]);
    listing.then(
      (data) => isCurrent && setCalendars({ status: 'ready', data }),
      (error: unknown) => {
        console.warn(error);
        if (isCurrent) setCalendars({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [services, permissionStatus, isInForeground, retryCount]);

  function retryLoad(): void {
    choices.retry();
    setRetryCount(retryCount + 1);
  }

  if (calendars.status !== 'ready') return { status: calendars.status, retry: retryLoad };
  if (choices.status !== 'ready') return { status: choices.status, retry: retryLoad };
  const data = calendars.data.map((calendar) => ({
    ...calendar,
    isSelected: isCalendarSelected(calendar, choices.data),
  }));
  return { status: 'ready', data, retry: retryLoad };
}
