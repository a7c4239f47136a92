import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Briefing } from '../../database/lessonViews';
import { parseMeetingUrl } from '../../domain/meetingUrl';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useServices } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

/** The student's level, goal and meeting link. Renders nothing when none is set. */
export function StudentGoalCard({ briefing }: { briefing: Briefing }): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useServices();
  const { level, goal, meetingUrl } = briefing;
  // A restored backup can hold a link that the student form never validated.
  const joinUrl = parseMeetingUrl(meetingUrl);
  const joinAction = useAsyncAction((url: string) => links.openUrl(url), t('briefing.joinFailed'));
  if (!level && goal === '' && !joinUrl) return null;

  const fallbackTitle = goal === '' ? t('briefing.videoCall') : t('briefing.goal');
  return (
    <Card style={styles.card}>
      <Row shouldWrap>
        <Column style={styles.text}>
          <Text variant="secondaryStrong">{level ? t('briefing.level', { level }) : fallbackTitle}</Text>
          {goal !== '' && (
            <Text variant="secondary" color="textSecondary">
              {goal}
            </Text>
          )}
        </Column>
        {joinUrl && (
          <Button
            label={t('briefing.join')}
            icon={Video}
            variant="secondary"
            size="small"
            onPress={() => joinAction.run(joinUrl)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  text: { flexGrow: 1, flexBasis: 130 },
});
