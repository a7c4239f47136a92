import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LessonSummary } from '../../database/lessonSummaries';
import { useFormatters } from '../../stores/useFormatters';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

interface FeaturedLessonCardProps {
  lesson: LessonSummary;
  badge: ReactNode;
  children: ReactNode;
}

/** The raised card at the top of Today. Its heading opens the briefing. */
export function FeaturedLessonCard({ lesson, badge, children }: FeaturedLessonCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeRange = useFormatters().formatTimeRange(lesson);

  return (
    <Card variant="raised">
      <Touchable
        onPress={() => navigation.navigate('Briefing', { lessonId: lesson.id })}
        style={styles.heading}
      >
        <Avatar student={{ id: lesson.studentId, name: lesson.studentName }} size={48} />
        <Column shouldFill>
          <Text variant="title" numberOfLines={3} maxFontSizeMultiplier={1.6}>
            {lesson.studentName}
          </Text>
          <Text variant="secondary" color="textSecondary" isTabular maxFontSizeMultiplier={1.6}>
            {lesson.platform ? `${timeRange} · ${t(`common.platforms.${lesson.platform}`)}` : timeRange}
          </Text>
        </Column>
        {badge}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
