import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalDate } from '../../domain/localDate';
import { capitalizeText } from '../../i18n/Formatters';
import { useFormatters } from '../../stores/useFormatters';
import { useServices } from '../../stores/useStores';
import { SelectionFill } from '../../ui/SelectionFill';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/tokens';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

const MAX_DOT_COUNT = 5;

interface WeekDayProps {
  date: LocalDate;
  lessonCount: number;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

export function WeekDay({ date, lessonCount, isSelected, isToday, onPress }: WeekDayProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { haptics } = useServices();
  const unselectedColor = isToday ? 'accent' : 'text';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${formatDate(date, 'long')}, ${t('common.lessonCount', { count: lessonCount })}`}
      onPress={() => {
        haptics.playFeedback('selection');
        onPress();
      }}
      style={styles.day}
    >
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {capitalizeText(formatDate(date, 'shortWeekday'))}
      </Text>
      <View style={[styles.circle, isToday && styles.today]}>
        <SelectionFill isSelected={isSelected} />
        <Text
          variant="bodyStrong"
          color={isSelected ? 'onAccent' : unselectedColor}
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(date, 'day')}
        </Text>
      </View>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(lessonCount, MAX_DOT_COUNT) }, (_, dotIndex) => (
          <View key={dotIndex} style={styles.dot} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 38,
    height: 38,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.accentMuted },
  dots: { flexDirection: 'row', gap: 2, height: 4 },
  dot: { width: 4, height: 4, borderRadius: radius.full, backgroundColor: colors.accent },
}));
