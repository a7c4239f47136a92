import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from './theme/themes';
import { useTheme } from './theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: IconComponent, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <IconComponent size={size} color={colors[color]} />
    </View>
  );
}
