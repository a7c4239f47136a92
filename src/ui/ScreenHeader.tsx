import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, type IconButtonVariant } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { spacing } from './theme/tokens';

const NAVIGATION_ICONS = { menu: Menu, back: ChevronLeft, close: X, minimize: ChevronDown };

export interface ScreenHeaderProps {
  /** "menu" opens the drawer. The other values go back. */
  navigationButton?: keyof typeof NAVIGATION_ICONS;
  navigationButtonVariant?: IconButtonVariant;
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { navigationButton = 'back', navigationButtonVariant, title, subtitle, actions } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.side}>
        <IconButton
          icon={NAVIGATION_ICONS[navigationButton]}
          label={t(`common.${navigationButton}`)}
          variant={navigationButtonVariant}
          onPress={() =>
            navigationButton === 'menu'
              ? navigation.dispatch(DrawerActions.openDrawer())
              : navigation.goBack()
          }
        />
      </View>
      <Column style={styles.title}>
        {!!title && (
          <Text
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={styles.side}>
        <Row style={styles.actions}>{actions}</Row>
      </View>
    </Row>
  );
}

/** The serif title of a drawer screen, with an optional control beside it. */
export function LargeTitle({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <Row shouldWrap style={styles.largeTitle}>
      <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  side: { flexGrow: 1, flexShrink: 0 },
  title: { flexShrink: 1 },
  actions: { justifyContent: 'flex-end', minWidth: 44 },
  largeTitle: { justifyContent: 'space-between', paddingLeft: spacing.xs },
});
