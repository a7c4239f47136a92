import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toTimeMs } from '../../domain/localDate';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { ListCard } from '../../ui/Card';
import { TIME_REFERENCE_DATE, TimePicker } from '../../ui/form/DateTimePickers';
import { IconTile } from '../../ui/IconTile';
import { SwitchRow } from '../../ui/SwitchRow';
import { ChoiceRow, SettingRow } from './SettingRows';
import { useUpdateSettings } from './useUpdateSettings';

const LEAD_MINUTE_CHOICES = [5, 10, 15, 20, 30, 45, 60, 90, 120];

interface TimeRowProps {
  title: string;
  /** A minute of the day. */
  value: number;
  onChange: (minuteOfDay: number) => unknown;
}

function TimeRow(props: TimeRowProps): ReactElement {
  const { formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={Clock}
        title={props.title}
        subtitle={formatTime(toTimeMs(TIME_REFERENCE_DATE, props.value))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimePicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export const ReminderSettings = observer(function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { values } = useStores().settings;
  const updateSettings = useUpdateSettings();
  const leadTimeOptions = LEAD_MINUTE_CHOICES.map((minutes) => ({
    value: minutes,
    label: t('settings.leadTime', { duration: formatDuration(minutes) }),
  }));

  function setLeadTime(reminderLeadMinutes: number | null): Promise<void> {
    return updateSettings(
      reminderLeadMinutes === null
        ? { isLessonReminderEnabled: false }
        : { isLessonReminderEnabled: true, reminderLeadMinutes },
    );
  }

  return (
    <ListCard>
      <ChoiceRow
        icon={Bell}
        title={t('settings.lessonReminder')}
        options={[{ value: null, label: t('settings.off') }, ...leadTimeOptions]}
        value={values.isLessonReminderEnabled ? values.reminderLeadMinutes : null}
        onChange={setLeadTime}
      />
      <SwitchRow
        leading={<IconTile icon={PenLine} />}
        title={t('settings.notePrompt')}
        subtitle={t('settings.notePromptSubtitle')}
        value={values.isNotePromptEnabled}
        onChange={(isNotePromptEnabled) => updateSettings({ isNotePromptEnabled })}
      />
      <SwitchRow
        leading={<IconTile icon={Moon} />}
        title={t('settings.eveningSummary')}
        subtitle={t('settings.eveningSummarySubtitle')}
        value={values.isEveningSummaryEnabled}
        onChange={(isEveningSummaryEnabled) => updateSettings({ isEveningSummaryEnabled })}
      />
      {values.isEveningSummaryEnabled && (
        <TimeRow
          title={t('settings.eveningSummaryTime')}
          value={values.eveningSummaryMinuteOfDay}
          onChange={(eveningSummaryMinuteOfDay) => updateSettings({ eveningSummaryMinuteOfDay })}
        />
      )}
      <SwitchRow
        leading={<IconTile icon={Sunrise} />}
        title={t('settings.morningSummary')}
        subtitle={t('settings.morningSummarySubtitle')}
        value={values.isMorningSummaryEnabled}
        onChange={(isMorningSummaryEnabled) => updateSettings({ isMorningSummaryEnabled })}
      />
      {values.isMorningSummaryEnabled && (
        <TimeRow
          title={t('settings.morningSummaryTime')}
          value={values.morningSummaryMinuteOfDay}
          onChange={(morningSummaryMinuteOfDay) => updateSettings({ morningSummaryMinuteOfDay })}
        />
      )}
    </ListCard>
  );
});
