import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface PickerSheetProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Presents an inline date or time picker with a Done button. */
export function PickerSheet({ title, onConfirm, onCancel, children }: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      renderFooter={() => <Button label={t('common.done')} onPress={onConfirm} shouldFill />}
    >
      {() => children}
    </Sheet>
  );
}
