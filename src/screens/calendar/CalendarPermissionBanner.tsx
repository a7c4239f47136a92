import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';

/** Renders nothing while the calendar permission is granted. */
export const CalendarPermissionBanner = observer(function CalendarPermissionBanner({
  message,
}: {
  message: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useStores();
  const requestAccess = useAsyncAction(() => permissions.requestOrOpenSettings('calendar'));
  const status = permissions.statuses.calendar;
  if (status === null || status === 'granted') return null;

  const label = status === 'blocked' ? t('common.openSettings') : t('calendar.allowAccess');
  return (
    <Banner
      icon={CalendarOff}
      title={t('calendar.accessOffTitle')}
      message={message}
      action={{ label, onPress: requestAccess.run }}
    />
  );
});
