import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ThemeName } from '../../domain/appearance';
import { CoverIllustration } from '../../ui/cover/CoverIllustration';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/tokens';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

interface ThemeTileProps {
  themeName: ThemeName;
  isSelected: boolean;
  onPress: () => unknown;
}

export function ThemeTile({ themeName, isSelected, onPress }: ThemeTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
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

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 104,
    padding: 3,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent },
  illustration: { height: 68, borderRadius: radius.field, overflow: 'hidden' },
  caption: { justifyContent: 'center', paddingVertical: spacing.sm },
}));
