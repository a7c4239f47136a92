import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { useCalendarBanner } from '../schedule/useCalendarBanner';

/** Renders nothing while the calendar permission is granted. */
export const CalendarPermissionBanner = observer(function CalendarPermissionBanner({
  message,
}: {
  message: string;
}): ReactElement | null {
  const { permissions } = useStores();
  const banner = useCalendarBanner();
  return banner && permissions.statuses.calendar !== 'granted' ? (
    <Banner {...banner} message={message} />
  ) : null;
});
