import { StackActions, useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LessonNote } from '../../database/lessonViews';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { useLatestCallback } from '../../ui/useLatestCallback';
import { Countdown } from './Countdown';
import { TimerTagsCard } from './TimerTagsCard';

export const TimerView = observer(function TimerView({
  lessonNote,
}: {
  lessonNote: LessonNote;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lessonTimer } = useStores();
  const { lesson } = lessonNote;
  const timer = lessonTimer.activeTimer?.lessonId === lesson.id ? lessonTimer.activeTimer : null;
  const isPaused = typeof timer?.pausedAtMs === 'number';
  const [startStatus, setStartStatus] = useState<'pending' | 'complete' | 'failed'>('pending');

  async function startTimer(): Promise<void> {
    try {
      await lessonTimer.startTimer(lesson);
      setStartStatus('complete');
    } catch (error) {
      console.warn(error);
      setStartStatus('failed');
    }
  }

  const startTimerInEffect = useLatestCallback(startTimer);
  useEffect(() => void startTimerInEffect(), [startTimerInEffect]);

  const openNoteEditor = (): void =>
    navigation.dispatch(StackActions.replace('NoteEditor', { lessonId: lesson.id }));
  const pauseAction = useAsyncAction(() => (isPaused ? lessonTimer.resumeTimer() : lessonTimer.pauseTimer()));
  const endAction = useAsyncAction(async () => {
    await lessonTimer.endTimer();
    openNoteEditor();
  });

  return (
    <Screen
      header={{ navigationButton: 'minimize' }}
      footer={
        timer && (
          <>
            <Button
              label={isPaused ? t('timer.resume') : t('timer.pause')}
              icon={isPaused ? Play : Pause}
              variant="secondary"
              shouldFill
              onPress={pauseAction.run}
            />
            <Button label={t('timer.endLesson')} shouldFill onPress={endAction.run} />
          </>
        )
      }
    >
      <ScreenScrollView>
        {timer && <Countdown timer={timer} />}
        {timer && <TimerTagsCard lessonNote={lessonNote} />}
        {!timer && startStatus === 'failed' && <ErrorState onRetry={startTimer} />}
        {!timer && startStatus === 'complete' && !endAction.isRunning && (
          <EmptyState
            illustration="notebook"
            title={t('timer.overTitle')}
            message={t('timer.overMessage')}
            action={{ label: t('today.writeNote'), icon: PenLine, onPress: openNoteEditor }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
});
