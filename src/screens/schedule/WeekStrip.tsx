import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { addLocalDays, listDates, type DateRange, type LocalDate } from '../../domain/localDate';
import { capitalizeText } from '../../i18n/Formatters';
import { useFormatters } from '../../stores/useFormatters';
import { Card } from '../../ui/Card';
import { DatePicker } from '../../ui/form/DateTimePickers';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { WeekDay } from './WeekDay';

/** Below this width, seven touch targets do not fit inside the screen's margins. */
const MIN_INSET_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * (spacing.lg + spacing.xs);

interface WeekStripProps {
  weekRange: DateRange;
  selectedDate: LocalDate;
  todayDate: LocalDate;
  /** One entry for each lesson. */
  lessonDates: LocalDate[];
  onSelectDate: (date: LocalDate) => void;
}

export function WeekStrip(props: WeekStripProps): ReactElement {
  const { weekRange, selectedDate, todayDate, lessonDates, onSelectDate } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthText = capitalizeText(formatDate(selectedDate, 'monthYear'));

  const isNarrow = useWindowDimensions().width < MIN_INSET_WIDTH;

  return (
    <Card style={[styles.card, isNarrow && styles.wideCard]}>
      <Row gap="xs">
        <IconButton
          icon={ChevronLeft}
          label={t('schedule.previousWeek')}
          onPress={() => onSelectDate(addLocalDays(selectedDate, -7))}
        />
        <Touchable
          aria-label={`${monthText}, ${t('schedule.chooseDate')}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.month}
        >
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} isCentered style={styles.monthText}>
            {monthText}
          </Text>
          <Icon icon={ChevronDown} size={16} color="textSecondary" />
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label={t('schedule.nextWeek')}
          onPress={() => onSelectDate(addLocalDays(selectedDate, 7))}
        />
      </Row>
      <View role="tablist" style={styles.days}>
        {listDates(weekRange).map((date) => (
          <WeekDay
            key={date}
            date={date}
            lessonCount={lessonDates.filter((lessonDate) => lessonDate === date).length}
            isSelected={date === selectedDate}
            isToday={date === todayDate}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </View>
      {isPickerOpen && (
        <DatePicker
          title={t('schedule.chooseDate')}
          value={selectedDate}
          onChange={onSelectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingBottom: spacing.md, gap: 0 },
  wideCard: { marginHorizontal: -spacing.md, paddingHorizontal: 0 },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  monthText: { flexShrink: 1 },
  days: { flexDirection: 'row' },
});
