import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AgendaItem } from '../../database/schedule';
import { countMinutesBetween } from '../../domain/agenda';
import { useFormatters } from '../../stores/useFormatters';
import { Avatar } from '../../ui/Avatar';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';

const MAX_FONT_SCALE = 1.3;

interface RowLeadingProps {
  item: AgendaItem;
  student: ComponentProps<typeof Avatar>['student'];
}

/** The start time, the duration and the avatar of an agenda row. */
export function RowLeading({ item: { startTimeMs, endTimeMs }, student }: RowLeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isCompact = useIsCompactLayout();
  return (
    <>
      <Column style={styles.time}>
        <Text variant="secondaryStrong" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatTime(startTimeMs)}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('common.minutes', { minutes: countMinutesBetween(startTimeMs, endTimeMs) })}
        </Text>
      </Column>
      {!isCompact && <Avatar student={student} />}
    </>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 44 } });
