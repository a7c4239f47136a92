import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FormattedDailySummary, SummaryPoint } from '../../documents/formatDailySummary';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { ListCard } from '../../ui/Card';
import { FieldLabel } from '../../ui/FieldLabel';
import { ListRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { NOTE_FIELD_ICONS } from '../note/noteFieldIcons';

const MAX_POINT_LINE_COUNT = 8;

function SummaryPointView({ field, label, text, tagLabels }: SummaryPoint): ReactElement {
  return (
    <Column accessible gap="xs">
      <FieldLabel
        label={label}
        icon={NOTE_FIELD_ICONS[field]}
        color={field === 'planText' ? 'accent' : 'textSecondary'}
      />
      {tagLabels ? (
        <Row shouldWrap gap="xs">
          {tagLabels.map((tagLabel) => (
            <Badge key={tagLabel} label={tagLabel} tone="danger" />
          ))}
        </Row>
      ) : (
        <Text numberOfLines={MAX_POINT_LINE_COUNT}>{text}</Text>
      )}
    </Column>
  );
}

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
        {points.map((point) => (
          <SummaryPointView key={point.field} {...point} />
        ))}
        {points.length === 0 && <Text color="textSecondary">{t('dailySummary.noPoints')}</Text>}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({ points: { paddingTop: spacing.md, paddingBottom: spacing.lg } });
