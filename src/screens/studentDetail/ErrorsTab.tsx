import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getErrorFrequencies,
  type ErrorFrequencies,
  type ErrorFrequency,
} from '../../database/errorFrequency';
import { getErrorTrend } from '../../domain/errorTrend';
import { getErrorTagLabel } from '../../i18n/getErrorTagLabel';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { FieldLabel } from '../../ui/FieldLabel';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView } from '../../ui/QueryView';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

const TREND_STYLES = {
  rising: { icon: TrendingUp, color: 'danger' },
  falling: { icon: TrendingDown, color: 'accent' },
  steady: { icon: MoveRight, color: 'textSecondary' },
} as const;

function ErrorRow(props: ErrorFrequency & Omit<ErrorFrequencies, 'frequencies'>): ReactElement {
  const { errorTag, count, lessonCount } = props;
  const { t } = useTranslation();
  const label = getErrorTagLabel(t, errorTag);
  const trend = getErrorTrend(props);

  return (
    <Column accessible gap="xs">
      <Row shouldWrap style={styles.heading}>
        <Text style={styles.label}>{label}</Text>
        {trend && <FieldLabel label={t(`studentDetail.trends.${trend}`)} {...TREND_STYLES[trend]} />}
      </Row>
      <Row gap="md">
        <View aria-hidden style={styles.bar}>
          <ProgressBar label={label} fraction={count / lessonCount} color="danger" />
        </View>
        <Text variant="secondary" color="textSecondary" isTabular>
          {t('studentDetail.errorCount', { occurrences: count, total: lessonCount })}
        </Text>
      </Row>
    </Column>
  );
}

function ResolvedErrorsCard({ frequencies }: { frequencies: ErrorFrequency[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('studentDetail.resolvedErrors')}
      </Text>
      <Row shouldWrap gap="xs">
        {frequencies.map(({ errorTag }) => (
          <Badge key={errorTag.id} label={getErrorTagLabel(t, errorTag)} tone="accent" />
        ))}
      </Row>
    </Card>
  );
}

function ErrorChart({ frequencies, lessonCount, previousLessonCount }: ErrorFrequencies): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Column>
        <Text role="heading" variant="bodyStrong">
          {t('studentDetail.errorsTitle', { count: lessonCount })}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {previousLessonCount === 0
            ? t('studentDetail.errorsNoComparison')
            : t('studentDetail.errorsComparison', { count: previousLessonCount })}
        </Text>
      </Column>
      {frequencies.map((frequency) => (
        <ErrorRow
          key={frequency.errorTag.id}
          {...frequency}
          lessonCount={lessonCount}
          previousLessonCount={previousLessonCount}
        />
      ))}
    </Card>
  );
}

function ErrorCards({ frequencies, ...lessonCounts }: ErrorFrequencies): ReactElement {
  const { t } = useTranslation();
  if (frequencies.length === 0)
    return (
      <EmptyState
        illustration="chart"
        title={t('studentDetail.errorsEmptyTitle')}
        message={t('studentDetail.errorsEmptyMessage')}
      />
    );

  const recentFrequencies = frequencies.filter(({ count }) => count > 0);
  const resolvedFrequencies = frequencies.filter(({ count }) => count === 0);
  return (
    <>
      {recentFrequencies.length > 0 && <ErrorChart frequencies={recentFrequencies} {...lessonCounts} />}
      {resolvedFrequencies.length > 0 && <ResolvedErrorsCard frequencies={resolvedFrequencies} />}
    </>
  );
}

export const ErrorsTab = observer(function ErrorsTab({ studentId }: { studentId: string }): ReactElement {
  const query = useLiveQuery(getErrorFrequencies, { studentId, nowMs: useStores().clock.minuteStartMs });
  return <QueryView query={query}>{(errorFrequencies) => <ErrorCards {...errorFrequencies} />}</QueryView>;
});

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  label: { flexShrink: 1 },
  bar: { flex: 1 },
});
