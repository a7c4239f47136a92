import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import type { DayEarnings } from '../../domain/calculateEarnings';
import {
  getChartMaximum,
  listChartBars,
  type ChartBar,
  type EarningsPeriod,
} from '../../domain/earningsPeriod';
import { countDaysBetween, type DateRange, type LocalDate } from '../../domain/localDate';
import { useFormatters } from '../../stores/useFormatters';
import { useServices } from '../../stores/useStores';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { createStylesHook, useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { useTransitionValue } from '../../ui/useTransitionValue';
import { formatDateRange } from './formatDateRange';
import { SelectedBarRow } from './SelectedBarRow';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 6;
const MONTH_LABEL_INDEXES = [0, 7, 15, 23];
const LABEL_DATE_STYLES = { week: 'shortWeekday', month: 'day', year: 'narrowMonth' } as const;

function Bar({ bar, maximumMinorUnits }: { bar: ChartBar; maximumMinorUnits: number }): ReactElement {
  const styles = useStyles();
  const totalMinorUnits = bar.earnedMinorUnits + bar.pendingMinorUnits;
  const height = useTransitionValue(
    Math.max((totalMinorUnits / maximumMinorUnits) * PLOT_HEIGHT, MIN_BAR_HEIGHT),
    0,
  );
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }), [height]);

  return (
    <Animated.View style={[styles.bar, heightStyle]}>
      <View style={styles.pendingFill} />
      <View
        style={[styles.earnedFill, { height: `${(100 * bar.earnedMinorUnits) / (totalMinorUnits || 1)}%` }]}
      />
    </Animated.View>
  );
}

function AxisLabels({ period, bars }: { period: EarningsPeriod; bars: ChartBar[] }): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const isLabelled = (index: number): boolean =>
    period.unit !== 'month' || MONTH_LABEL_INDEXES.includes(index) || index === bars.length - 1;

  return (
    <View aria-hidden style={styles.axis}>
      {bars.map(({ startDate }, index) => (
        <View key={startDate} style={styles.axisCell}>
          {isLabelled(index) && (
            <Text
              variant="caption"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.axisLabel}
            >
              {formatDate(startDate, LABEL_DATE_STYLES[period.unit])}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

/** `bars` must not be empty. */
function findNearestBar(bars: ChartBar[], target: ChartBar): ChartBar {
  const getDistance = (bar: ChartBar): number => Math.abs(countDaysBetween(bar.startDate, target.startDate));
  return bars.reduce((nearestBar, bar) => (getDistance(bar) < getDistance(nearestBar) ? bar : nearestBar));
}

interface EarningsChartProps {
  period: EarningsPeriod;
  days: DayEarnings[];
  currencyCode: string;
  onOpenRange: (range: DateRange) => void;
}

/** Each bar is a button whose label gives its dates and amounts, which is the chart's text equivalent. */
export function EarningsChart({ period, days, currencyCode, onOpenRange }: EarningsChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const bars = listChartBars(period, days);
  const maximumMinorUnits = getChartMaximum(bars);
  const { haptics } = useServices();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const filledBars = bars.filter((bar) => bar.lessonCount > 0);
  const selectedBar = filledBars.find((bar) => bar.startDate === selectedDate);

  function toggleBar(bar: ChartBar): void {
    haptics.playFeedback('selection');
    setSelectedDate(bar === selectedBar ? null : bar.startDate);
  }

  function formatBarLabel(bar: ChartBar): string {
    return t('earnings.barLabel', {
      period: formatDateRange(bar, formatters),
      earned: formatters.formatMoney({ amountMinorUnits: bar.earnedMinorUnits, currencyCode }),
      pending: formatters.formatMoney({ amountMinorUnits: bar.pendingMinorUnits, currencyCode }),
    });
  }

  return (
    <Column role="group" aria-label={t('earnings.chart')}>
      <Column aria-hidden>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.maximum}>
          {formatters.formatShortMoney({ amountMinorUnits: maximumMinorUnits, currencyCode })}
        </Text>
        <Svg width="100%" height={1}>
          <Line x1="0" x2="100%" y1={0.5} y2={0.5} stroke={colors.border} strokeDasharray="3 3" />
        </Svg>
      </Column>
      <Row style={styles.plot}>
        {bars.map((bar) =>
          bar.lessonCount === 0 ? (
            <Touchable
              key={bar.startDate}
              aria-hidden
              tabIndex={-1}
              onPress={() => toggleBar(findNearestBar(filledBars, bar))}
              style={styles.column}
            >
              <View style={[styles.bar, styles.emptyBar]} />
            </Touchable>
          ) : (
            <Touchable
              key={bar.startDate}
              aria-label={formatBarLabel(bar)}
              aria-expanded={bar === selectedBar}
              onPress={() => toggleBar(bar)}
              style={[styles.column, bar === selectedBar && styles.selectedColumn]}
            >
              <Bar bar={bar} maximumMinorUnits={maximumMinorUnits} />
            </Touchable>
          ),
        )}
      </Row>
      <AxisLabels period={period} bars={bars} />
      {selectedBar && (
        <SelectedBarRow
          bars={filledBars}
          selectedBar={selectedBar}
          periodUnit={period.unit}
          currencyCode={currencyCode}
          onSelect={toggleBar}
          onOpen={() => onOpenRange({ startDate: selectedBar.startDate, endDate: selectedBar.endDate })}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  maximum: { alignSelf: 'flex-end' },
  plot: { height: PLOT_HEIGHT, gap: 0 },
  column: { flex: 1, height: '100%', alignItems: 'center', justifyContent: 'flex-end' },
  selectedColumn: { borderRadius: 8, boxShadow: `0 0 0 1.5px ${colors.textSecondary}` },
  bar: { width: '72%', maxWidth: 22, borderRadius: 8, justifyContent: 'flex-end', overflow: 'hidden' },
  emptyBar: { height: 3, backgroundColor: colors.surfaceMuted },
  pendingFill: { ...StyleSheet.absoluteFill, backgroundColor: colors.accent, opacity: 0.28 },
  earnedFill: { backgroundColor: colors.accent },
  axis: { flexDirection: 'row', marginTop: spacing.xs },
  axisCell: { flex: 1, minWidth: 0, alignItems: 'center' },
  axisLabel: { width: 44 },
}));
