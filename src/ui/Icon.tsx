import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ColorName } from './theme/themes';
import { useTheme } from './theme/useTheme';

const MAX_INLINE_SCALE = 1.6;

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

/** An icon beside a label, which grows with the text size. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Icon {...props} size={size * Math.min(fontScale, MAX_INLINE_SCALE)} />;
}
