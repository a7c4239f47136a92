import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setHomeworkDone, type HomeworkItem } from '../../database/homework';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';

interface HomeworkRowProps {
  item: HomeworkItem;
  subtitle?: string;
  /** For a list that is already grouped by state. */
  isBadgeHidden?: boolean;
}

/** Marks homework as done or not done, with Undo. */
export function HomeworkRow({ item, subtitle, isBadgeHidden }: HomeworkRowProps): ReactElement {
  const { t } = useTranslation();
  const { database, services, toasts } = useStores();
  const isCompact = useIsCompactLayout();
  const stateLabel = item.state === 'toReview' && !isBadgeHidden ? t('briefing.toReview') : undefined;

  function writeIsDone(isDone: boolean): Promise<void> {
    const nowMs = services.clock.getNowMs();
    return database.write((handle) => setHomeworkDone(handle, { lessonId: item.lessonId, isDone, nowMs }));
  }

  const toggleAction = useAsyncAction(async (isDone: boolean) => {
    await writeIsDone(isDone);
    const message = isDone ? t('briefing.homeworkDone') : t('briefing.homeworkReopened');
    toasts.showUndo(message, () => writeIsDone(!isDone));
  });

  return (
    <CheckboxRow
      label={item.text}
      subtitle={isCompact ? [stateLabel, subtitle].filter(Boolean).join(' · ') : subtitle}
      isChecked={item.state === 'done'}
      onChange={toggleAction.run}
      trailing={!isCompact && stateLabel && <Badge label={stateLabel} tone="warning" />}
    />
  );
}
