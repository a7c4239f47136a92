import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ThemeName } from '../../domain/appearance';
import { useServices } from '../../stores/useStores';
import { CoverIllustration } from '../../ui/cover/CoverIllustration';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/tokens';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

const MIN_TILE_WIDTH = 104;

interface ThemeTileProps {
  themeName: ThemeName;
  isSelected: boolean;
  onPress: () => unknown;
}

export function ThemeTile({ themeName, isSelected, onPress }: ThemeTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices();

  function selectTheme(): void {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={selectTheme}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={styles.illustration}>
        <CoverIllustration themeName={themeName} />
      </View>
      <Row gap="xs" style={styles.caption}>
        {isSelected && <Icon icon={Check} size={14} color="accent" />}
        <Text variant="label" color={isSelected ? 'accent' : 'text'} maxFontSizeMultiplier={1.2}>
          {t(`settings.appearance.themes.${themeName}`)}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Completes the last row of two or three tiles, so that every tile has the same width. */
export function ThemeTileSpacer(): ReactElement {
  return <View style={useStyles().spacer} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: MIN_TILE_WIDTH,
    padding: 3,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  spacer: { flexGrow: 1, flexBasis: MIN_TILE_WIDTH },
  selectedTile: { borderColor: colors.accent },
  illustration: { height: 68, borderRadius: radius.field, overflow: 'hidden' },
  caption: { justifyContent: 'center', paddingVertical: spacing.sm },
}));
