import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StudentOverview } from '../../database/studentOverview';
import type { Formatters } from '../../i18n/Formatters';
import type { Translate } from '../../i18n/translator';
import { useFormatters } from '../../stores/useFormatters';
import { Banner } from '../../ui/Banner';
import { Card, Divider } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { StatisticsRow, type Statistic } from '../../ui/StatisticsRow';
import { StudentHeading } from '../../ui/StudentHeading';
import { spacing } from '../../ui/theme/tokens';
import { IconLine } from '../students/IconLine';
import { useArchiveStudent } from '../students/useArchiveStudent';

function formatSubtitle({ price, startDate }: StudentOverview, t: Translate, formatters: Formatters): string {
  const priceText =
    price && price.priceMinorUnits !== null
      ? t('studentDetail.pricePerLesson', {
          amount: formatters.formatShortMoney({
            amountMinorUnits: price.priceMinorUnits,
            currencyCode: price.currencyCode,
          }),
        })
      : t('studentDetail.noPrice');
  const month = formatters.formatDate(startDate, 'monthYear').replace(/ /g, '\u00a0');
  const sinceText = t('studentDetail.since', { month });
  return [t(`common.platforms.${price?.platform ?? 'private'}`), priceText, sinceText].join(' · ');
}

function listStatistics(overview: StudentOverview, t: Translate, formatters: Formatters): Statistic[] {
  const { heldLessonCount, missedLessonCount, taughtMinutes, packageBalance } = overview;
  const confirmedCount = heldLessonCount + missedLessonCount;
  const attendanceText =
    confirmedCount === 0
      ? '–'
      : formatters.formatPercent(Math.round((100 * heldLessonCount) / confirmedCount) * 100);

  return [
    {
      value: formatters.formatNumber(heldLessonCount),
      label: t('studentDetail.lessons', { count: heldLessonCount }),
    },
    { value: attendanceText, label: t('studentDetail.attendance') },
    packageBalance
      ? {
          value: formatters.formatNumber(packageBalance.remainingLessonCount),
          label: t('studentDetail.credit', { count: packageBalance.remainingLessonCount }),
        }
      : {
          value: t('common.hours', { hours: formatters.formatNumber(taughtMinutes / 60) }),
          label: t('studentDetail.taught'),
        },
  ];
}

export function StudentSummary({ overview }: { overview: StudentOverview }): ReactElement {
  const { student } = overview;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const archiveAction = useArchiveStudent();
  const goalText = [student.level, student.goal].filter(Boolean).join(' · ');

  return (
    <>
      <StudentHeading student={student} subtitle={formatSubtitle(overview, t, formatters)} />
      {student.archivedAtMs !== null && (
        <Banner
          icon={Archive}
          tone="neutral"
          title={t('students.archivedBadge')}
          message={t('studentDetail.archivedMessage')}
          action={{
            label: t('students.unarchive'),
            onPress: () => archiveAction.run({ studentId: student.id, isArchived: false }),
          }}
        />
      )}
      <Card style={styles.card}>
        <StatisticsRow statistics={listStatistics(overview, t, formatters)} />
        {(goalText !== '' || student.notes !== '') && (
          <>
            <Divider />
            <Column gap="xs">
              {goalText !== '' && <IconLine icon={Target} text={goalText} />}
              {student.notes !== '' && <IconLine icon={Lock} text={student.notes} />}
            </Column>
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
