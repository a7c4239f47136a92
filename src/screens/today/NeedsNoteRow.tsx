import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LessonSummary } from '../../database/lessonSummaries';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';

export function NeedsNoteRow({ lesson }: { lesson: LessonSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={lesson.studentName}
      onPress={() => navigation.navigate('Briefing', { lessonId: lesson.id })}
      actions={
        <Button
          label={t('schedule.write')}
          accessibilityLabel={t('schedule.writeFor', { name: lesson.studentName })}
          onPress={() => navigation.navigate('NoteEditor', { lessonId: lesson.id })}
        />
      }
    />
  );
}
