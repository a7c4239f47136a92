import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../../ui/ProgressBar';
import { radius } from '../../ui/theme/tokens';
import { createStylesHook, useTheme } from '../../ui/theme/useTheme';

const MAX_SEGMENT_COUNT = 24;

interface CreditMeterProps {
  lessonCount: number;
  remainingLessonCount: number;
  isRenewalDue: boolean;
}

/** One segment per lesson, filled while the lesson is unused. */
export function CreditMeter({
  lessonCount,
  remainingLessonCount,
  isRenewalDue,
}: CreditMeterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isRenewalDue ? 'warning' : 'accent';
  const label = t('packages.remainingOfTotal', { count: remainingLessonCount, total: lessonCount });

  if (lessonCount > MAX_SEGMENT_COUNT)
    return <ProgressBar fraction={remainingLessonCount / lessonCount} label={label} color={color} />;
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: lessonCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index >= lessonCount - remainingLessonCount && { backgroundColor: colors[color] },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  meter: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: colors.surfaceMuted },
}));
