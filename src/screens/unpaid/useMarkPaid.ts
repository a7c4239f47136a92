import { useTranslation } from 'react-i18next';
import { setItemsPaid, type PayableItem } from '../../database/payments';
import { listUnpaidItems } from '../../database/unpaid';
import { useAsyncAction, type AsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';

type PaymentTarget = { item: PayableItem } | { studentId: string };

/** Marks one lesson or package, or everything that a student owes, as paid, with Undo. */
export function useMarkPaid(): AsyncAction<[target: PaymentTarget]> {
  const { t } = useTranslation();
  const { database, clock, toasts } = useStores();

  return useAsyncAction(async (target: PaymentTarget) => {
    const paidItems = await database.write(async (handle) => {
      const items = 'item' in target ? [target.item] : await listUnpaidItems(handle, target);
      await setItemsPaid(handle, { items, paidAtMs: clock.nowMs });
      return items;
    });
    toasts.showUndo(t('unpaid.markedPaid'), () =>
      database.write((handle) => setItemsPaid(handle, { items: paidItems, paidAtMs: null })),
    );
  });
}
