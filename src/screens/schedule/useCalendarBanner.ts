import CalendarX from 'lucide-react-native/icons/calendar-x';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import type { Banner } from '../../ui/Banner';

export type BannerContent = ComponentProps<typeof Banner>;

/** The banner for denied access or a failed sync, or null. The calling component must be an observer. */
export function useCalendarBanner(): BannerContent | null {
  const { t } = useTranslation();
  const { permissions, calendar } = useStores();
  const requestAccess = useAsyncAction(() => permissions.requestOrOpenSettings('calendar'));
  const status = permissions.statuses.calendar;

  if (status === 'blocked' || status === 'requestable') {
    return {
      icon: CalendarX,
      title: t('schedule.calendarOffTitle'),
      message: t('schedule.calendarOffMessage'),
      action: {
        label: t(status === 'blocked' ? 'common.openSettings' : 'schedule.allowAccess'),
        onPress: requestAccess.run,
      },
    };
  }
  if (!calendar.hasSyncFailed) return null;
  return {
    icon: RefreshCwOff,
    title: t('schedule.syncFailedTitle'),
    message: t('schedule.syncFailedMessage'),
    action: { label: t('common.retry'), onPress: () => calendar.syncCalendar() },
  };
}
