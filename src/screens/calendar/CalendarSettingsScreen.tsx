import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addLocalDays, type LocalDate } from '../../domain/localDate';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { Card, ListCard } from '../../ui/Card';
import { DateField } from '../../ui/form/DateTimeFields';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { useCalendarBanner } from '../schedule/useCalendarBanner';
import { CalendarSelectionList } from './CalendarSelectionList';

const MAX_HISTORY_DAY_COUNT = 20 * 365;

export const CalendarSettingsScreen = observer(function CalendarSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, permissions, settings } = useStores();
  const banner = useCalendarBanner();
  const saveStartDate = useAsyncAction((trackingStartDate: LocalDate) =>
    settings.updateSettings({ trackingStartDate }),
  );

  return (
    <Screen header={{ title: t('calendar.settingsTitle') }}>
      <ScreenScrollView>
        {banner && <Banner {...banner} />}
        {permissions.statuses.calendar === 'granted' && (
          <>
            <SectionHeading title={t('calendar.calendarsHeading')} />
            <CalendarSelectionList />
          </>
        )}
        <SectionHeading title={t('calendar.historyHeading')} />
        <Card>
          <DateField
            label={t('calendar.trackingStartDate')}
            hint={t('calendar.trackingStartHint')}
            value={settings.values.trackingStartDate}
            minimumDate={addLocalDays(clock.todayDate, -MAX_HISTORY_DAY_COUNT)}
            maximumDate={clock.todayDate}
            onChange={saveStartDate.run}
          />
        </Card>
        <ListCard>
          <ListRow
            title={t('calendar.rulesTitle')}
            subtitle={t('calendar.rulesSubtitle')}
            leading={<IconTile icon={Link} />}
            hasChevron
            onPress={() => navigation.navigate('EventRules')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
});
