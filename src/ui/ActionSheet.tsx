import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListCard } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {(closeSheet) => (
        <ListCard>
          {actions.map(({ label, subtitle, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={subtitle}
              leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
              onPress={() => closeSheet(onPress)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
