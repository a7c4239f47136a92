import { subMonths } from 'date-fns/subMonths';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRangeDateStyle } from '../../documents/formatReport';
import { addLocalDays, toLocalDate, toTimeMs, type DateRange, type LocalDate } from '../../domain/localDate';
import { useFormatters } from '../../stores/useFormatters';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { DateField } from '../../ui/form/DateTimeFields';
import { FieldRow } from '../../ui/form/Field';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/theme/tokens';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

const PRESET_MONTH_COUNTS = [1, 3, 6, 12];

export function getTrailingMonthsRange(endDate: LocalDate, monthCount: number): DateRange {
  return { startDate: addLocalDays(toLocalDate(subMonths(toTimeMs(endDate), monthCount)), 1), endDate };
}

interface ReportRangeButtonProps {
  range: DateRange;
  /** From the first held lesson to today, or null before the first one. */
  fullRange: DateRange | null;
  todayDate: LocalDate;
  onChange: (range: DateRange) => void;
}

function ReportRangeSheet({
  range,
  fullRange,
  todayDate,
  onChange,
  onClose,
}: ReportRangeButtonProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { startDate, endDate } = range;
  const presets = [
    ...PRESET_MONTH_COUNTS.map((count) => ({
      label: t('report.pastMonths', { count }),
      ...getTrailingMonthsRange(todayDate, count),
    })),
    ...(fullRange ? [{ label: t('report.allLessons'), ...fullRange }] : []),
  ];

  return (
    <Sheet
      title={t('report.period')}
      onClose={onClose}
      renderFooter={(closeSheet) => (
        <Button label={t('common.done')} onPress={() => closeSheet()} shouldFill />
      )}
    >
      {(closeSheet) => (
        <>
          <Row role="radiogroup" aria-label={t('report.period')} shouldWrap>
            {presets.map(({ label, ...presetRange }) => (
              <Chip
                key={label}
                role="radio"
                variant="surface"
                label={label}
                isSelected={presetRange.startDate === startDate && presetRange.endDate === endDate}
                onPress={() => {
                  onChange(presetRange);
                  closeSheet();
                }}
              />
            ))}
          </Row>
          <Card>
            <FieldRow>
              <DateField
                label={t('report.from')}
                value={startDate}
                maximumDate={todayDate}
                onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
                shouldFill
              />
              <DateField
                label={t('report.to')}
                value={endDate}
                maximumDate={todayDate}
                onChange={(date) =>
                  onChange({ startDate: date < startDate ? date : startDate, endDate: date })
                }
                shouldFill
              />
            </FieldRow>
          </Card>
        </>
      )}
    </Sheet>
  );
}

export function ReportRangeButton(props: ReportRangeButtonProps): ReactElement {
  const { range } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateStyle = getRangeDateStyle(range);
  const rangeText = `${formatDate(range.startDate, dateStyle)} – ${formatDate(range.endDate, dateStyle)}`;

  return (
    <>
      <Touchable
        aria-label={`${t('report.period')}, ${rangeText}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon icon={CalendarDays} size={18} />
        <Text variant="secondary" style={styles.label}>
          {rangeText}
        </Text>
      </Touchable>
      {isSheetOpen && <ReportRangeSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexGrow: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, fontWeight: '500' },
}));
