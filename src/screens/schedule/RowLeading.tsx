import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { AgendaItem } from '../../database/schedule';
import { countMinutesBetween } from '../../domain/agenda';
import { useFormatters } from '../../stores/useFormatters';
import { Avatar } from '../../ui/Avatar';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';

const MAX_FONT_SCALE = 1.3;
/** Each fits the longest time of its clock, so that the avatars of a list align. */
const TIME_WIDTHS = { twentyFourHour: 44, twelveHour: 61 };
const TWELVE_HOUR_TIME_PATTERN = /^(\d{1,2}:\d{2})(\D+)$/;

interface RowLeadingProps {
  item: AgendaItem;
  student: ComponentProps<typeof Avatar>['student'];
}

/** The start time, the duration and the avatar of an agenda row. */
export function RowLeading({ item: { startTimeMs, endTimeMs }, student }: RowLeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isCompact = useIsCompactLayout();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const timeText = formatTime(startTimeMs);
  const [, digitsText = timeText, dayPeriodText] = TWELVE_HOUR_TIME_PATTERN.exec(timeText) ?? [];
  const timeWidth = dayPeriodText ? TIME_WIDTHS.twelveHour : TIME_WIDTHS.twentyFourHour;

  return (
    <>
      <Column style={{ minWidth: timeWidth * fontScale }}>
        <Text variant="secondaryStrong" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {digitsText}
          {!!dayPeriodText && (
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {dayPeriodText}
            </Text>
          )}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('common.minutes', { minutes: countMinutesBetween(startTimeMs, endTimeMs) })}
        </Text>
      </Column>
      {!isCompact && <Avatar student={student} />}
    </>
  );
}
