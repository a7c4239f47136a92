import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { ProgressReport } from '../../database/progressReport';
import type { DocumentContext } from '../../documents/DocumentContext';
import { formatReport } from '../../documents/formatReport';
import { Badge } from '../../ui/Badge';
import { Divider } from '../../ui/Card';
import { FieldLabel } from '../../ui/FieldLabel';
import { FrequencyBar } from '../../ui/FrequencyBar';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { StatisticsRow } from '../../ui/StatisticsRow';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/tokens';
import { createStylesHook, ThemeContext } from '../../ui/theme/useTheme';

// These limits bound the height of the captured image. The PDF has none.
export const MAX_IMAGE_TOPIC_COUNT = 5;
const MAX_TOPIC_LINE_COUNT = 4;
const MAX_PLAN_LINE_COUNT = 8;

interface ReportCardProps {
  report: ProgressReport;
  context: DocumentContext;
  /** Receives the view to capture. */
  ref: Ref<View>;
}

function ReportSection({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  return (
    children.length > 0 && (
      <Column gap="sm">
        <FieldLabel label={title} />
        {children}
      </Column>
    )
  );
}

function ReportPage({ report, context, ref }: ReportCardProps): ReactElement {
  const styles = useStyles();
  const { t, tutorName } = context;
  const { rangeText, statistics, improvements, practiceAreas, topics } = formatReport(report, context);

  return (
    <View style={styles.shadow}>
      <View style={styles.frame}>
        <View ref={ref} collapsable={false} style={styles.page}>
          <Column gap="xs" style={styles.header}>
            <Text variant="caption" color="onAccent">
              {t('report.document.title')}
            </Text>
            <Text role="heading" variant="nameTitle" color="onAccent" maxFontSizeMultiplier={1.4}>
              {report.student.name}
            </Text>
            <Text variant="caption" color="onAccent">
              {[rangeText, tutorName].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Column gap="lg" style={styles.body}>
            <StatisticsRow statistics={statistics} />
            {improvements.length + practiceAreas.length + topics.length > 0 && <Divider />}
            <ReportSection title={t('report.document.improved')}>
              {improvements.map(({ id, label, changeText }) => (
                <Row key={id} accessible>
                  <Icon icon={TrendingDown} size={18} color="accent" />
                  <Text style={styles.fill}>{label}</Text>
                  <Badge label={changeText} tone="accent" />
                </Row>
              ))}
            </ReportSection>
            <ReportSection title={t('report.document.practice')}>
              {practiceAreas.map(({ id, ...barProps }) => (
                <FrequencyBar key={id} {...barProps} />
              ))}
            </ReportSection>
            <ReportSection title={t('report.document.topics')}>
              {topics.slice(0, MAX_IMAGE_TOPIC_COUNT).map(({ id, dateText, text }) => (
                <Row key={id} accessible style={styles.topic}>
                  <Text variant="caption" color="textSecondary" style={styles.topicDate}>
                    {dateText}
                  </Text>
                  <Text variant="secondary" numberOfLines={MAX_TOPIC_LINE_COUNT} style={styles.fill}>
                    {text}
                  </Text>
                </Row>
              ))}
            </ReportSection>
            {report.planText !== '' && (
              <Column style={styles.nextStep}>
                <FieldLabel label={t('report.document.nextStep')} color="accent" />
                <Text variant="secondary" numberOfLines={MAX_PLAN_LINE_COUNT}>
                  {report.planText}
                </Text>
              </Column>
            )}
          </Column>
        </View>
      </View>
    </View>
  );
}

/** The report as the student sees it in the shared image: in their language, and light in dark mode too. */
export function ReportCard(props: ReportCardProps): ReactElement {
  return (
    <ThemeContext value={props.context.theme}>
      <ReportPage {...props} />
    </ThemeContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  shadow: { borderRadius: radius.field, boxShadow: '0 8px 20px rgba(20, 18, 15, 0.14)' },
  frame: { borderRadius: radius.field, overflow: 'hidden' },
  page: { backgroundColor: colors.surface },
  header: { paddingHorizontal: 20, paddingVertical: spacing.xl, backgroundColor: colors.accent },
  body: { padding: 20, paddingTop: spacing.lg },
  fill: { flex: 1 },
  topic: { alignItems: 'baseline' },
  topicDate: { width: '17%' },
  nextStep: { padding: spacing.md, borderRadius: radius.field, backgroundColor: colors.accentMuted },
}));
