import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { TONE_COLORS, type Tone } from './theme/themes';
import { radius } from './theme/tokens';
import { useTheme } from './theme/useTheme';

/** An icon on a tinted circle, for the leading position of a row or banner. */
export function IconTile({ icon, tone = 'accent' }: { icon: LucideIcon; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={18} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
