import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Briefing } from '../../database/lessonViews';
import { Card } from '../../ui/Card';
import { FieldLabel } from '../../ui/FieldLabel';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Renders nothing when the student has neither a level nor a goal. */
export function StudentGoalCard({ briefing: { level, goal } }: { briefing: Briefing }): ReactElement | null {
  const { t } = useTranslation();
  if (!level && goal === '') return null;

  return (
    <Card>
      <Column gap="xs">
        <FieldLabel label={level ? t('briefing.level', { level }) : t('briefing.goal')} icon={Target} />
        {goal !== '' && <Text>{goal}</Text>}
      </Column>
    </Card>
  );
}
