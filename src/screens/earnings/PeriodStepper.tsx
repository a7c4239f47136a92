import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EarningsPeriod } from '../../domain/earningsPeriod';
import { addLocalDays, type LocalDate } from '../../domain/localDate';
import { useFormatters } from '../../stores/useFormatters';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { formatDateRange } from './formatDateRange';

interface PeriodStepperProps {
  period: EarningsPeriod;
  /** Receives a date of the previous or next period. */
  onSelectDate: (date: LocalDate) => void;
}

export function PeriodStepper({ period, onSelectDate }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={t(`earnings.previous.${period.unit}`)}
        onPress={() => onSelectDate(addLocalDays(period.startDate, -1))}
      />
      <Text role="heading" aria-live="polite" variant="bodyStrong" isCentered style={styles.title}>
        {formatDateRange(period, formatters)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t(`earnings.next.${period.unit}`)}
        onPress={() => onSelectDate(addLocalDays(period.endDate, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -spacing.md, marginTop: -spacing.md, marginBottom: -spacing.sm },
  title: { flex: 1 },
});
