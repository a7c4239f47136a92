import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import type { Option } from '../../ui/SegmentedControl';

interface SettingRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  onPress: () => unknown;
}

export function SettingRow({ icon, ...rowProps }: SettingRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<IconTile icon={icon} />} hasChevron />;
}

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** Shows the selected option, and opens the others in a sheet. */
export function ChoiceRow<Value>({ icon, ...sheetProps }: ChoiceRowProps<Value>): ReactElement {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
