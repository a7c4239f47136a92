import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './ListRow';
import { useTheme } from './theme/useTheme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      actions={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={(nextValue) => void onChange(nextValue)}
          trackColor={{ true: colors.accent }}
          thumbColor="#FFFFFF"
        />
      }
    />
  );
}
