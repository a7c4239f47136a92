import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EarningsOverview } from '../../database/earningsOverview';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Card, Divider, ListCard, ListCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenList } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { Column } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';
import { PlatformEarningsRow, StudentEarningsRow } from './BreakdownRows';
import { EarningsChart } from './EarningsChart';
import { EarningsNotices } from './EarningsNotices';
import { CurrencyChips, EarningsFigures, EarningsStatistics } from './EarningsTotals';
import type { LessonSelection } from './selectLessons';

/** The rows that fit below the chart before scrolling. */
const VISIBLE_STUDENT_COUNT = 4;

interface EarningsContentProps {
  overview: EarningsOverview;
  title: ReactNode;
  periodStepper: ReactNode;
}

export const EarningsContent = observer(function EarningsContent({
  overview,
  title,
  periodStepper,
}: EarningsContentProps): ReactElement {
  const { t } = useTranslation();
  const { clock, settings } = useStores();
  const navigation = useNavigation();
  const [selectedCurrencyCode, setSelectedCurrencyCode] = useState(settings.values.currencyCode);
  const { period, currencies } = overview;
  const earnings =
    currencies.find(({ currencyCode }) => currencyCode === selectedCurrencyCode) ?? currencies[0];
  const currencyCode = earnings?.currencyCode ?? selectedCurrencyCode;
  const students = earnings?.students ?? [];

  function openLessons(selection: Partial<LessonSelection>): void {
    const { startDate, endDate } = period;
    navigation.navigate('EarningsLessons', { startDate, endDate, currencyCode, ...selection });
  }

  const header = (
    <>
      {title}
      <Card>
        {periodStepper}
        {currencies.length > 1 && (
          <CurrencyChips
            currencies={currencies}
            selectedCurrencyCode={currencyCode}
            onSelect={setSelectedCurrencyCode}
          />
        )}
        {earnings ? (
          <>
            <Column>
              <EarningsFigures
                earnings={earnings}
                isPast={period.endDate < clock.todayDate && earnings.upcoming.lessonCount === 0}
              />
              <EarningsChart
                key={period.unit}
                period={period}
                days={earnings.days}
                currencyCode={currencyCode}
                onOpenRange={openLessons}
              />
            </Column>
            <Divider />
            <EarningsStatistics earnings={earnings} />
          </>
        ) : (
          <EmptyState
            illustration="chart"
            title={t('earnings.emptyPeriodTitle')}
            message={t('earnings.emptyPeriodMessage')}
          />
        )}
      </Card>
      <EarningsNotices overview={overview} />
      {earnings && <SectionHeading title={t('earnings.byStudent')} />}
    </>
  );

  const footer = earnings && (
    <Column gap="md" style={styles.footer}>
      <SectionHeading title={t('earnings.byPlatform')} />
      <ListCard>
        {earnings.platforms.map((totals) => (
          <PlatformEarningsRow
            key={totals.platform}
            totals={totals}
            currencyCode={currencyCode}
            onPress={() => openLessons({ platform: totals.platform })}
          />
        ))}
      </ListCard>
      <Button
        label={t('earnings.allLessons')}
        variant="secondary"
        onPress={() => openLessons({ currencyCode: undefined })}
      />
    </Column>
  );

  return (
    <ScreenList
      data={students}
      initialNumToRender={VISIBLE_STUDENT_COUNT}
      keyExtractor={(student) => student.studentId}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={students.length}>
          <StudentEarningsRow
            totals={item}
            currencyCode={currencyCode}
            onPress={() => openLessons({ studentId: item.studentId })}
          />
        </ListCardItem>
      )}
    />
  );
});

const styles = StyleSheet.create({ footer: { marginTop: spacing.md } });
