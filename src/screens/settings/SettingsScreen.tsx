import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../stores/useStores';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { LargeTitle } from '../../ui/ScreenHeader';
import { SectionHeading } from '../../ui/SectionHeading';
import { BackupWarningBanner } from '../backups/BackupWarningBanner';
import { DataSettings } from './DataSettings';
import { GeneralSettings } from './GeneralSettings';
import { NotificationAccessBanner } from './NotificationAccessBanner';
import { ReminderSettings } from './ReminderSettings';
import { SettingRow } from './SettingRows';
import { TeachingSettings } from './TeachingSettings';

export const SettingsScreen = observer(function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isUnlocked } = useStores().purchase;

  return (
    <Screen header={{ navigationButton: 'menu' }}>
      <ScreenScrollView>
        <LargeTitle title={t('common.drawer.Settings')} />
        <BackupWarningBanner />
        <NotificationAccessBanner />
        {!isUnlocked && (
          <ListCard>
            <SettingRow
              icon={LockOpen}
              title={t('settings.unlockTitle')}
              subtitle={t('settings.unlockSubtitle')}
              onPress={() => navigation.navigate('Unlock')}
            />
          </ListCard>
        )}
        <GeneralSettings />
        <SectionHeading title={t('settings.sections.reminders')} />
        <ReminderSettings />
        <SectionHeading title={t('settings.sections.teaching')} />
        <TeachingSettings />
        <SectionHeading title={t('settings.sections.data')} />
        <DataSettings />
        {isUnlocked && (
          <ListCard>
            <ListRow
              leading={<IconTile icon={BadgeCheck} />}
              title={t('settings.unlockedTitle')}
              subtitle={t('settings.unlockedSubtitle')}
            />
          </ListCard>
        )}
      </ScreenScrollView>
    </Screen>
  );
});
