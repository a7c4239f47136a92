import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Briefing } from '../../database/lessonViews';
import { isWebUrl } from '../../domain/isWebUrl';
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
  const canJoin = isWebUrl(meetingUrl);
  const joinAction = useAsyncAction(() => links.openUrl(meetingUrl), t('briefing.joinFailed'));
  if (!level && goal === '' && !canJoin) return null;

  const title = level
    ? t('briefing.level', { level })
    : goal !== ''
      ? t('briefing.goal')
      : t('briefing.videoCall');
  return (
    <Card style={styles.card}>
      <Row shouldWrap>
        <Column style={styles.text}>
          <Text variant="secondaryStrong">{title}</Text>
          {goal !== '' && (
            <Text variant="secondary" color="textSecondary">
              {goal}
            </Text>
          )}
        </Column>
        {canJoin && (
          <Button
            label={t('briefing.join')}
            icon={Video}
            variant="secondary"
            size="small"
            onPress={joinAction.run}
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
