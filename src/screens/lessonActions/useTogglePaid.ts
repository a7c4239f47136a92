import { useTranslation } from 'react-i18next';
import { setItemsPaid } from '../../database/payments';
import type { Lesson } from '../../database/schema/lessons';
import { useAsyncAction, type AsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { useUndoableLessonWrite } from './useUndoableLessonWrite';

type PayableLesson = Pick<Lesson, 'id' | 'paidAtMs'>;

export function useTogglePaid(): AsyncAction<[lesson: PayableLesson]> {
  const { t } = useTranslation();
  const { clock } = useStores();
  const writeWithUndo = useUndoableLessonWrite();

  return useAsyncAction(({ id, paidAtMs }: PayableLesson) =>
    writeWithUndo({
      lessonIds: [id],
      message: t(paidAtMs === null ? 'unpaid.markedPaid' : 'unpaid.markedUnpaid'),
      mutation: (handle) =>
        setItemsPaid(handle, {
          items: [{ kind: 'lesson', id }],
          paidAtMs: paidAtMs === null ? clock.nowMs : null,
        }),
    }),
  );
}
