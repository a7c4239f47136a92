import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Tags from 'lucide-react-native/icons/tags';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { ListCard } from '../../ui/Card';
import { ChoiceRow, SettingRow } from './SettingRows';
import { useUpdateSettings } from './useUpdateSettings';

const AT_RISK_DAY_CHOICES = [7, 10, 14, 21, 30, 45, 60, 90];

export const TeachingSettings = observer(function TeachingSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { values } = useStores().settings;
  const updateSettings = useUpdateSettings();

  return (
    <ListCard>
      <SettingRow
        icon={CalendarDays}
        title={t('calendar.settingsTitle')}
        subtitle={t('settings.trackingSince', { date: formatDate(values.trackingStartDate, 'dayMonthYear') })}
        onPress={() => navigation.navigate('CalendarSettings')}
      />
      <SettingRow
        icon={Tags}
        title={t('settings.errorTags')}
        subtitle={t('settings.errorTagsSubtitle')}
        onPress={() => navigation.navigate('ErrorTags')}
      />
      <ChoiceRow
        icon={UserRoundSearch}
        title={t('settings.atRiskThreshold')}
        options={AT_RISK_DAY_CHOICES.map((count) => ({
          value: count,
          label: t('settings.daysWithoutLesson', { count }),
        }))}
        value={values.atRiskThresholdDays}
        onChange={(atRiskThresholdDays) => updateSettings({ atRiskThresholdDays })}
      />
    </ListCard>
  );
});
