import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ThemeColors } from './theme/themes';
import { MIN_TOUCH_SIZE, radius } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

export type IconButtonVariant = 'surface' | 'primary' | 'secondary' | 'plain' | 'onCover';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: IconButtonVariant;
  /** 36 points with a 44-point touch target, for use inside a row. */
  isSmall?: boolean;
  isDisabled?: boolean;
}

function getVariantColors(
  colors: ThemeColors,
): Record<IconButtonVariant, { foreground: string; background: string }> {
  return {
    surface: { foreground: colors.text, background: colors.surface },
    primary: { foreground: colors.onAccent, background: colors.accent },
    secondary: { foreground: colors.accent, background: colors.accentMuted },
    plain: { foreground: colors.textSecondary, background: 'transparent' },
    onCover: { foreground: '#FFFFFF', background: 'rgba(0, 0, 0, 0.22)' },
  };
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon: IconComponent, label, onPress, variant = 'surface', isSmall, isDisabled } = props;
  const { foreground, background } = getVariantColors(useTheme().colors)[variant];
  const size = isSmall ? 36 : MIN_TOUCH_SIZE;

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={(MIN_TOUCH_SIZE - size) / 2}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor: background }]}
    >
      <IconComponent size={isSmall ? 18 : 21} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
