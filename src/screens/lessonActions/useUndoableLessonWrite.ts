import type { DatabaseOperation } from '../../database/Database';
import { createLessonSnapshot, restoreLessonSnapshot } from '../../database/lessonSnapshots';
import { useStores } from '../../stores/useStores';

export interface LessonWrite {
  lessonIds: string[];
  /** The text of the toast. */
  message: string;
  mutation: DatabaseOperation<unknown>;
}

/** The returned function writes a change to lessons, and offers an Undo that restores their previous state. */
export function useUndoableLessonWrite(): (write: LessonWrite) => Promise<void> {
  const { database, clock, toasts } = useStores();

  return async function writeWithUndo({ lessonIds, message, mutation }) {
    const snapshot = await database.write(async (handle) => {
      const previousState = await createLessonSnapshot(handle, { lessonIds });
      await mutation(handle);
      return previousState;
    });
    toasts.showUndo(message, () =>
      database.write((handle) => restoreLessonSnapshot(handle, { snapshot, nowMs: clock.nowMs })),
    );
  };
}
