import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';

export const NotificationAccessBanner = observer(function NotificationAccessBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions, notifications, services } = useStores();
  const requestAccess = useAsyncAction(() => permissions.requestOrOpenSettings('notifications'));
  const openAlarmSettings = useAsyncAction(() => services.notifications.openExactAlarmSettings());
  const status = permissions.statuses.notifications;

  if (status === 'blocked' || status === 'requestable') {
    return (
      <Banner
        icon={BellOff}
        title={t('notifications.offTitle')}
        message={t('notifications.offMessage')}
        action={{
          label: t(status === 'blocked' ? 'common.openSettings' : 'notifications.turnOn'),
          onPress: requestAccess.run,
        }}
      />
    );
  }
  if (notifications.canScheduleExactAlarms) return null;
  return (
    <Banner
      icon={AlarmClock}
      title={t('notifications.inexactTitle')}
      message={t('notifications.inexactMessage')}
      action={{ label: t('common.openSettings'), onPress: openAlarmSettings.run }}
    />
  );
});
