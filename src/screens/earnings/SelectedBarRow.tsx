import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartBar, PeriodUnit } from '../../domain/earningsPeriod';
import { useFormatters } from '../../stores/useFormatters';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/theme/tokens';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { formatDateRange } from './formatDateRange';

interface SelectedBarRowProps {
  /** The bars that have lessons. */
  bars: ChartBar[];
  selectedBar: ChartBar;
  periodUnit: PeriodUnit;
  currencyCode: string;
  onSelect: (bar: ChartBar) => void;
  onOpen: () => void;
}

/** The selected bar's amounts. A bar is narrower than a finger, so these full-size controls correct a near miss. */
export function SelectedBarRow(props: SelectedBarRowProps): ReactElement {
  const { bars, selectedBar, periodUnit, currencyCode, onSelect, onOpen } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const { earnedMinorUnits, pendingMinorUnits, lessonCount } = selectedBar;
  const barUnit = periodUnit === 'year' ? 'month' : 'day';
  const previousBar = bars[bars.indexOf(selectedBar) - 1];
  const nextBar = bars[bars.indexOf(selectedBar) + 1];

  const formatAmount = (amountMinorUnits: number): string =>
    formatters.formatMoney({ amountMinorUnits, currencyCode });
  const amountTexts = [
    (earnedMinorUnits > 0 || pendingMinorUnits === 0) &&
      t('earnings.earnedAmount', { amount: formatAmount(earnedMinorUnits) }),
    pendingMinorUnits > 0 && t('earnings.expectedAmount', { amount: formatAmount(pendingMinorUnits) }),
  ];

  return (
    <Row gap="xs" style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t(`earnings.previous.${barUnit}`)}
        variant="secondary"
        isDisabled={!previousBar}
        onPress={() => previousBar && onSelect(previousBar)}
      />
      <Touchable aria-live="polite" onPress={onOpen} style={styles.summary}>
        <Text variant="secondaryStrong" isCentered>
          {formatDateRange(selectedBar, formatters)}
        </Text>
        <Text variant="secondary" isCentered isTabular>
          {amountTexts.filter(Boolean).join('\n')}
        </Text>
        <Text variant="secondaryStrong" color="accent" isCentered>
          {t('earnings.seeLessons', { count: lessonCount })}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t(`earnings.next.${barUnit}`)}
        variant="secondary"
        isDisabled={!nextBar}
        onPress={() => nextBar && onSelect(nextBar)}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { marginTop: spacing.sm, borderRadius: radius.field, backgroundColor: colors.accentMuted },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
}));
