import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { findLessonNote } from '../../database/lessonViews';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { LightStatusBar } from '../../ui/LightStatusBar';
import { getTheme } from '../../ui/theme/themes';
import { ThemeContext, useTheme } from '../../ui/theme/useTheme';
import { LessonQueryScreen } from '../briefing/LessonQueryScreen';
import { TimerView } from './TimerView';

/** Opening the screen starts the lesson's timer. It is dark in every color scheme. */
export function LessonTimerScreen({ route }: StaticScreenProps<{ lessonId: string }>): ReactElement {
  const theme = useTheme();
  const query = useLiveQuery(findLessonNote, { lessonId: route.params.lessonId });

  return (
    <ThemeContext value={getTheme(theme.name, true)}>
      <LightStatusBar />
      <LessonQueryScreen query={query} header={{ navigationButton: 'minimize' }}>
        {(lessonNote) => <TimerView key={lessonNote.lesson.id} lessonNote={lessonNote} />}
      </LessonQueryScreen>
    </ThemeContext>
  );
}
