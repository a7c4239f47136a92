import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countMinutesBetween } from '../../domain/agenda';
import { useFormatters } from '../../stores/useFormatters';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const MAX_FONT_SCALE = 1.3;

interface TimeColumnProps {
  startTimeMs: number;
  endTimeMs: number;
}

export function TimeColumn({ startTimeMs, endTimeMs }: TimeColumnProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <Column style={styles.column}>
      <Text variant="secondaryStrong" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatTime(startTimeMs)}
      </Text>
      <Text variant="caption" color="textSecondary" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('common.minutes', { minutes: countMinutesBetween(startTimeMs, endTimeMs) })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ column: { minWidth: 46 } });
