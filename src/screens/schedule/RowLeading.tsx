import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { AgendaItem } from '../../database/schedule';
import { countMinutesBetween } from '../../domain/agenda';
import { useFormatters } from '../../stores/useFormatters';
import { Avatar } from '../../ui/Avatar';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const MAX_FONT_SCALE = 1.3;
/** Below this window width, relative to the text size, the name needs the avatar's space. */
const MIN_WIDTH_WITH_AVATAR = 350;

interface RowLeadingProps {
  item: AgendaItem;
  student: ComponentProps<typeof Avatar>['student'];
}

/** The start time, the duration and the avatar of an agenda row. */
export function RowLeading({ item: { startTimeMs, endTimeMs }, student }: RowLeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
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
      {width / fontScale >= MIN_WIDTH_WITH_AVATAR && <Avatar student={student} />}
    </>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 46 } });
