import { useTranslation } from 'react-i18next';
import { confirmLessons, skipLessonNotes, unconfirmLesson } from '../../database/confirmLessons';
import { filterScheduledLessonIds } from '../../database/lessonCharges';
import { isChargedByDefault } from '../../domain/lessonCharge';
import type { ConfirmedLessonStatus } from '../../domain/lessonStatus';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { useUndoableLessonWrite } from './useUndoableLessonWrite';

/** Each function offers Undo, shows its own failure and never rejects. */
export interface LessonConfirmations {
  /** `isCharged` defaults to true for held and to false otherwise. */
  confirmLesson: (lessonId: string, status: ConfirmedLessonStatus, isCharged?: boolean) => Promise<void>;
  /** Marks those of the lessons that are still scheduled as held and charged. */
  confirmAll: (lessonIds: string[]) => Promise<void>;
  reinstateLesson: (lessonId: string) => Promise<void>;
  skipNotes: (lessonIds: string[]) => Promise<void>;
}

export function useConfirmLessons(): LessonConfirmations {
  const { t } = useTranslation();
  const { database, clock } = useStores();
  const writeWithUndo = useUndoableLessonWrite();
  const writeAction = useAsyncAction(writeWithUndo);

  const confirmAll = useAsyncAction(async (candidateIds: string[]) => {
    const lessonIds = await database.read((handle) =>
      filterScheduledLessonIds(handle, { lessonIds: candidateIds }),
    );
    if (lessonIds.length === 0) return;
    await writeWithUndo({
      lessonIds,
      message: t('lessonActions.confirmedAll', { count: lessonIds.length }),
      mutation: (handle) =>
        confirmLessons(handle, { lessonIds, status: 'held', isCharged: true, nowMs: clock.nowMs }),
    });
  });

  return {
    confirmAll: confirmAll.run,
    confirmLesson: (lessonId, status, isCharged = isChargedByDefault(status)) =>
      writeAction.run({
        lessonIds: [lessonId],
        message: t(`lessonActions.${isCharged ? 'confirmedCharged' : 'confirmedUncharged'}.${status}`),
        mutation: (handle) =>
          confirmLessons(handle, { lessonIds: [lessonId], status, isCharged, nowMs: clock.nowMs }),
      }),
    reinstateLesson: (lessonId) =>
      writeAction.run({
        lessonIds: [lessonId],
        message: t('lessonActions.reinstated'),
        mutation: (handle) => unconfirmLesson(handle, { lessonId, nowMs: clock.nowMs }),
      }),
    skipNotes: (lessonIds) =>
      writeAction.run({
        lessonIds,
        message: t('lessonActions.notesSkipped', { count: lessonIds.length }),
        mutation: (handle) => skipLessonNotes(handle, { lessonIds }),
      }),
  };
}
