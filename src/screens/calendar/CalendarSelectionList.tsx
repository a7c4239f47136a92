import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/Card';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { QueryView } from '../../ui/QueryView';
import { CalendarColorDot } from './CalendarColorDot';
import { useDeviceCalendars } from './useDeviceCalendars';

/** Each change is saved at once. Render it only while the calendar permission is granted. */
export const CalendarSelectionList = observer(function CalendarSelectionList(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const calendarsQuery = useDeviceCalendars();

  // useAsyncAction would drop a tap on a second calendar while the first is being saved.
  function saveSelection(calendarId: string, isSelected: boolean): void {
    stores.calendar
      .setCalendarSelected(calendarId, isSelected)
      .catch((error: unknown) => stores.toasts.showFailure(error, t('common.actionFailed')));
  }

  return (
    <QueryView query={calendarsQuery}>
      {(calendars) =>
        calendars.length === 0 ? (
          <Banner
            icon={CalendarOff}
            title={t('calendar.noCalendarsTitle')}
            message={t('calendar.noCalendarsMessage')}
          />
        ) : (
          <ListCard>
            {calendars.map(({ id, title, sourceName, color, isVisible, isSelected }) => (
              <CheckboxRow
                key={id}
                label={title}
                subtitle={isVisible ? sourceName : t('calendar.hiddenCalendar')}
                isChecked={isSelected}
                onChange={(isChecked) => saveSelection(id, isChecked)}
                trailing={<CalendarColorDot color={color} />}
              />
            ))}
          </ListCard>
        )
      }
    </QueryView>
  );
});
