import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateHourlyNet, sumPending, type CurrencyEarnings } from '../../domain/calculateEarnings';
import { useFormatters } from '../../stores/useFormatters';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';

const MAX_FIGURE_LENGTH = 11;

interface CurrencyChipsProps {
  currencies: CurrencyEarnings[];
  selectedCurrencyCode: string;
  onSelect: (currencyCode: string) => void;
}

/** Shows each currency's earned total, and selects the currency of the figures below. */
export function CurrencyChips({
  currencies,
  selectedCurrencyCode,
  onSelect,
}: CurrencyChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Row role="radiogroup" aria-label={t('common.currency')} shouldWrap>
      {currencies.map(({ currencyCode, earned }) => (
        <Chip
          key={currencyCode}
          role="radio"
          label={formatMoney({ amountMinorUnits: earned.netMinorUnits, currencyCode })}
          isSelected={currencyCode === selectedCurrencyCode}
          onPress={() => onSelect(currencyCode)}
        />
      ))}
    </Row>
  );
}

export function EarningsFigures({
  earnings,
  isPast,
}: {
  earnings: CurrencyEarnings;
  isPast: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currencyCode, earned, upcoming } = earnings;
  const isCompact = useIsCompactLayout();
  const earnedLabel = t(isPast ? 'earnings.categories.earned' : 'earnings.earnedSoFar');
  const earnedText = formatMoney({ amountMinorUnits: earned.netMinorUnits, currencyCode });
  const upcomingText = formatMoney({ amountMinorUnits: upcoming.netMinorUnits, currencyCode });

  return (
    <Row shouldWrap style={styles.figures}>
      <Column accessible style={styles.figure}>
        <Text variant="secondary" color="textSecondary">
          {earnedLabel}
        </Text>
        <Text
          testID="earned-total"
          variant={earnedText.length > MAX_FIGURE_LENGTH ? 'nameTitle' : 'figure'}
          maxFontSizeMultiplier={1.3}
        >
          {earnedText}
        </Text>
      </Column>
      {!isPast && (
        <Column accessible style={isCompact ? styles.stackedUpcoming : styles.upcoming}>
          <Text variant="secondary" color="textSecondary">
            {t('earnings.categories.upcoming')}
          </Text>
          <Text variant="title" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {upcomingText}
          </Text>
        </Column>
      )}
    </Row>
  );
}

export function EarningsStatistics({ earnings }: { earnings: CurrencyEarnings }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currencyCode, earned } = earnings;
  const hourlyNetMinorUnits = calculateHourlyNet(earned);
  const details = [
    earned.lessonCount > 0
      ? t('common.lessonCount', { count: earned.lessonCount })
      : t('earnings.pendingLessonCount', { count: sumPending(earnings).lessonCount }),
  ];
  if (hourlyNetMinorUnits !== null)
    details.push(
      t('earnings.perHour', { amount: formatMoney({ amountMinorUnits: hourlyNetMinorUnits, currencyCode }) }),
    );

  return (
    <Row shouldWrap gap="xs" style={styles.figures}>
      <Text variant="secondary" color="textSecondary" style={styles.figure}>
        {details.join(' · ')}
      </Text>
      {earned.commissionMinorUnits > 0 && (
        <Text variant="secondary" color="textSecondary" style={styles.figure}>
          {t('earnings.grossAndCommission', {
            gross: formatMoney({
              amountMinorUnits: earned.netMinorUnits + earned.commissionMinorUnits,
              currencyCode,
            }),
            commission: formatMoney({ amountMinorUnits: earned.commissionMinorUnits, currencyCode }),
          })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between', alignItems: 'flex-end' },
  figure: { flexShrink: 1 },
  stackedUpcoming: { width: '100%' },
  upcoming: { alignItems: 'flex-end', marginLeft: 'auto', paddingBottom: 3 },
});
