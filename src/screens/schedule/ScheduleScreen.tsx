import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { getScheduleData } from '../../database/schedule';
import { getWeekRange, type LocalDate } from '../../domain/localDate';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { useVisibleCalendarRange } from '../../stores/useVisibleCalendarRange';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { LargeTitle } from '../../ui/ScreenHeader';
import { ScheduleDay } from './ScheduleDay';
import { useCalendarBanner } from './useCalendarBanner';
import { useRefreshControlProps } from './useRefreshControlProps';
import { WeekStrip } from './WeekStrip';

/** Without `date`, the screen follows today. */
type ScheduleScreenProps = StaticScreenProps<{ date?: LocalDate } | undefined>;

export const ScheduleScreen = observer(function ScheduleScreen({ route }: ScheduleScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useStores();
  const calendarBanner = useCalendarBanner();
  const refreshControlProps = useRefreshControlProps();
  const { todayDate, minuteStartMs: nowMs } = clock;
  const date = route.params?.date ?? todayDate;
  const weekRange = getWeekRange(date, useFormatters().firstWeekdayIndex);
  const query = useLiveQuery(getScheduleData, { date, weekRange, nowMs });
  useVisibleCalendarRange(weekRange);

  function selectDate(selectedDate: LocalDate | undefined): void {
    navigation.dispatch(CommonActions.setParams({ date: selectedDate }));
  }

  return (
    <Screen
      header={{
        navigationButton: 'menu',
        actions: date !== todayDate && (
          <Button
            label={t('common.today')}
            variant="secondary"
            size="medium"
            onPress={() => selectDate(undefined)}
          />
        ),
      }}
      footer={
        <Button
          label={t('schedule.addLesson')}
          icon={Plus}
          shouldFill
          onPress={() => navigation.navigate('LessonForm', { date })}
        />
      }
    >
      <ScreenScrollView refreshControl={<RefreshControl {...refreshControlProps} />}>
        <LargeTitle title={t('common.drawer.Schedule')} />
        <WeekStrip
          weekRange={weekRange}
          selectedDate={date}
          todayDate={todayDate}
          lessonDates={query.data?.weekLessonDates ?? []}
          onSelectDate={selectDate}
        />
        {calendarBanner && <Banner {...calendarBanner} />}
        <QueryView query={query}>{(data) => <ScheduleDay data={data} nowMs={nowMs} />}</QueryView>
      </ScreenScrollView>
    </Screen>
  );
});
