import { useTranslation } from 'react-i18next';
import { saveEventChoice, undoEventChoice, type LinkTarget } from '../../database/eventRules';
import type { RuleScope } from '../../domain/eventRules';
import { useStores } from '../../stores/useStores';

export interface EventChoice {
  target: LinkTarget;
  scope: RuleScope;
  /** null ignores the event. */
  student: { id: string; name: string } | null;
}

/** The returned function resolves to false when the tutor declines to delete a lesson's records. */
export function useSaveEventChoice(): (choice: EventChoice) => Promise<boolean> {
  const { t } = useTranslation();
  const { calendar, database, services, toasts } = useStores();

  return async ({ target, scope, student }) => {
    const isDeletingRecords = student === null && target.lesson?.hasRecords === true;
    const isConfirmed =
      !isDeletingRecords ||
      (await services.dialogs.requestConfirmation({
        title: t('calendar.removeLessonTitle'),
        message: t('calendar.removeLessonMessage'),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      }));
    if (!isConfirmed) return false;

    const savedChoice = await database.write((handle) =>
      saveEventChoice(handle, {
        target,
        scope,
        studentId: student?.id ?? null,
        nowMs: services.clock.getNowMs(),
      }),
    );
    await calendar.syncCalendar();

    const message = student ? t('calendar.linkedTo', { name: student.name }) : t('calendar.eventIgnored');
    if (isDeletingRecords) toasts.showSuccess(message);
    else
      toasts.showUndo(message, () =>
        database.write((handle) =>
          undoEventChoice(handle, { ...savedChoice, nowMs: services.clock.getNowMs() }),
        ),
      );
    return true;
  };
}
