import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { findNoteEditorData } from '../../database/lessonViews';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useRetainedQuery } from '../../stores/useRetainedQuery';
import { useStores } from '../../stores/useStores';
import { LessonQueryScreen } from '../briefing/LessonQueryScreen';
import { NoteForm } from './NoteForm';

const NoteEditor = observer(function NoteEditor({ lessonId }: { lessonId: string }): ReactElement {
  const { clock } = useStores();
  const query = useRetainedQuery(useLiveQuery(findNoteEditorData, { lessonId, nowMs: clock.minuteStartMs }));

  return (
    <LessonQueryScreen query={query} header={{ navigationButton: 'close' }}>
      {(data) => <NoteForm data={data} />}
    </LessonQueryScreen>
  );
});

export function NoteEditorScreen({ route }: StaticScreenProps<{ lessonId: string }>): ReactElement {
  // A notification can change the parameters of the open screen, and each lesson needs its own form.
  return <NoteEditor key={route.params.lessonId} lessonId={route.params.lessonId} />;
}
