import { useTranslation } from 'react-i18next';
import { setItemsPaid, type PayableItem } from '../../database/payments';
import { useAsyncAction, type AsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';

/** Marks unpaid lessons and packages as paid, with Undo. */
export function useMarkPaid(): AsyncAction<[items: PayableItem[]]> {
  const { t } = useTranslation();
  const { database, clock, toasts } = useStores();

  return useAsyncAction(async (items: PayableItem[]) => {
    await database.write((handle) => setItemsPaid(handle, { items, paidAtMs: clock.nowMs }));
    toasts.showUndo(t('unpaid.markedPaid'), () =>
      database.write((handle) => setItemsPaid(handle, { items, paidAtMs: null })),
    );
  });
}
