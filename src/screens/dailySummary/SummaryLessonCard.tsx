import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FormattedDailySummary } from '../../documents/formatDailySummary';
import { Avatar } from '../../ui/Avatar';
import { ListCard } from '../../ui/Card';
import { FieldLabel } from '../../ui/FieldLabel';
import { ListRow } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

const POINT_ICONS = { plan: Target, covered: BookOpen, homework: ListChecks, errors: CircleAlert };
const MAX_POINT_LINE_COUNT = 8;

export function SummaryLessonCard({
  lesson,
  detailText,
  points,
}: FormattedDailySummary['entries'][number]): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        title={lesson.studentName}
        subtitle={detailText}
        leading={<Avatar student={{ id: lesson.studentId, name: lesson.studentName }} />}
        hasChevron
        onPress={() => navigation.navigate('Briefing', { lessonId: lesson.id })}
      />
      <Column gap="md" style={styles.points}>
        {points.map(({ kind, label, text }) => (
          <Column key={kind} accessible gap="xs">
            <FieldLabel
              label={label}
              icon={POINT_ICONS[kind]}
              color={kind === 'plan' ? 'accent' : 'textSecondary'}
            />
            <Text color={kind === 'errors' ? 'danger' : 'text'} numberOfLines={MAX_POINT_LINE_COUNT}>
              {text}
            </Text>
          </Column>
        ))}
        {points.length === 0 && <Text color="textSecondary">{t('dailySummary.noPoints')}</Text>}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({ points: { paddingTop: spacing.md, paddingBottom: spacing.lg } });
