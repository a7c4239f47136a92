import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEarningsOverview } from '../../database/earningsOverview';
import { containsDate, getEarningsPeriod, PERIOD_UNITS, type PeriodUnit } from '../../domain/earningsPeriod';
import type { LocalDate } from '../../domain/localDate';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { useVisibleCalendarRange } from '../../stores/useVisibleCalendarRange';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { LargeTitle } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EarningsContent } from './EarningsContent';
import { NoPricesState } from './NoPricesState';
import { PeriodStepper } from './PeriodStepper';
import { useExportEarnings } from './useExportEarnings';

export const EarningsScreen = observer(function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const { firstWeekdayIndex } = useFormatters();
  const { clock } = useStores();
  const [unit, setUnit] = useState<PeriodUnit>('month');
  // null follows today's date.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const period = getEarningsPeriod(unit, selectedDate ?? clock.todayDate, firstWeekdayIndex);
  const query = useLiveQuery(getEarningsOverview, { period, nowMs: clock.minuteStartMs });
  const exportEarnings = useExportEarnings(period);

  useVisibleCalendarRange(period);

  function selectDate(date: LocalDate): void {
    setSelectedDate(
      containsDate(getEarningsPeriod(unit, date, firstWeekdayIndex), clock.todayDate) ? null : date,
    );
  }

  const actions = (
    <>
      {!containsDate(period, clock.todayDate) && (
        <Button
          label={t('common.today')}
          accessibilityLabel={t('earnings.backToToday')}
          variant="secondary"
          size="medium"
          onPress={() => setSelectedDate(null)}
        />
      )}
      {!!query.data?.currencies.length && (
        <IconButton icon={Share} label={t('earnings.export')} onPress={exportEarnings.run} />
      )}
    </>
  );

  const title = (
    <LargeTitle title={t('common.drawer.Earnings')}>
      <SegmentedControl
        label={t('earnings.period')}
        role="tab"
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`earnings.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
    </LargeTitle>
  );

  return (
    <Screen
      header={{
        navigationButton: 'menu',
        actions,
        title: query.status === 'failed' ? t('common.drawer.Earnings') : undefined,
      }}
    >
      <QueryView query={query}>
        {(overview) =>
          overview.hasAnyPrice ? (
            <EarningsContent
              overview={overview}
              title={title}
              periodStepper={<PeriodStepper period={period} onSelectDate={selectDate} />}
            />
          ) : (
            <NoPricesState overview={overview} />
          )
        }
      </QueryView>
    </Screen>
  );
});
