import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Briefing } from '../../database/lessonViews';
import { Row } from '../../ui/Stack';
import { StudentHeading } from '../../ui/StudentHeading';
import { spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { JoinButton } from './JoinButton';
import { useLessonTimeText } from './useLessonTimeText';

export const BriefingHeading = observer(function BriefingHeading({
  briefing,
}: {
  briefing: Briefing;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lesson, lessonNumber } = briefing;
  const { studentId, studentName, status } = lesson;
  const isMissed = status === 'cancelled' || status === 'noShow';
  const subtitleParts = [
    useLessonTimeText(lesson),
    !isMissed && t('briefing.lessonNumber', { number: lessonNumber }),
    status !== 'scheduled' && t(`common.lessonStatus.${status}`),
  ];

  return (
    <Row gap="xs">
      {' '}
      <Touchable
        accessibilityHint={t('briefing.openStudent', { name: studentName })}
        onPress={() => navigation.navigate('StudentDetail', { studentId })}
        style={styles.heading}
      >
        <StudentHeading
          student={{ id: studentId, name: studentName }}
          subtitle={subtitleParts.filter(Boolean).join(' · ')}
        />
      </Touchable>
      <JoinButton meetingUrl={briefing.meetingUrl} />
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { flex: 1, paddingLeft: spacing.xs, paddingBottom: spacing.xs },
});
