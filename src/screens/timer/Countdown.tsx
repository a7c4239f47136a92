import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ActiveTimer } from '../../database/lessonTimers';
import { formatCountdown, getRemainingMs } from '../../domain/lessonTimer';
import { MINUTE_MS, SECOND_MS } from '../../domain/localDate';
import { useFormatters } from '../../stores/useFormatters';
import { useServices, useStores } from '../../stores/useStores';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { TimerRing } from './TimerRing';

const MAX_RING_SIZE = 312;
const MIN_RING_SIZE = 180;
/** The header, heading, tags and footer, which should fit on the screen with the ring. */
const RESERVED_HEIGHT = 520;
const MAX_LARGE_NAME_LENGTH = 18;

function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.setScreenKeptAwake(true).catch(console.warn);
      return () => void keepAwake.setScreenKeptAwake(false).catch(console.warn);
    }, [keepAwake]),
  );
}

/** The only part of the timer screen that renders on a tick. It keeps the screen awake while it is visible. */
export const Countdown = observer(function Countdown({ timer }: { timer: ActiveTimer }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatDuration } = useFormatters();
  const { width, height } = useWindowDimensions();
  useKeepAwake();

  // The clock store can be up to one tick behind the time at which the timer started.
  const remainingMs = Math.min(getRemainingMs(timer, useStores().clock.nowMs), timer.durationMs);
  const isOvertime = remainingMs <= -SECOND_MS;
  const isPaused = timer.pausedAtMs !== null;
  const size = Math.max(MIN_RING_SIZE, Math.min(MAX_RING_SIZE, width * 0.78, height - RESERVED_HEIGHT));
  const digits = formatCountdown(remainingMs);
  const fontSize = size * (digits.length > 6 ? 0.19 : 0.24);
  const runningColor = isOvertime ? colors.warning : colors.accent;
  const endTime = formatTime(timer.endTimeMs);
  const endText = isOvertime ? t('timer.endedAt', { time: endTime }) : t('timer.endsAt', { time: endTime });

  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="xs" style={styles.heading}>
        <Text
          role="heading"
          variant={timer.studentName.length > MAX_LARGE_NAME_LENGTH ? 'smallTitle' : 'largeTitle'}
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {timer.studentName}
        </Text>
        <Text color="textSecondary" isCentered>
          {isPaused ? t('timer.paused') : endText}
        </Text>
      </Column>
      <View accessible role="timer" style={[styles.dial, { width: size, height: size }]}>
        <TimerRing
          size={size}
          fraction={isOvertime ? 1 : Math.max(remainingMs, 0) / timer.durationMs}
          color={isPaused ? colors.textSecondary : runningColor}
        />
        <Text
          color={isOvertime ? 'warning' : 'text'}
          isTabular
          allowFontScaling={false}
          style={[styles.digits, { fontSize, lineHeight: fontSize * 1.15 }]}
        >
          {digits}
        </Text>
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {isOvertime
            ? t('timer.overtime')
            : t('timer.ofDuration', { duration: formatDuration(Math.round(timer.durationMs / MINUTE_MS)) })}
        </Text>
      </View>
    </Column>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', paddingBottom: spacing.sm },
  heading: { maxWidth: '100%' },
  dial: { alignItems: 'center', justifyContent: 'center' },
  digits: { fontWeight: '300', letterSpacing: -1.5 },
});
