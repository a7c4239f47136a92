import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  View,
  type FlatListProps,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Row } from './Stack';
import { spacing } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';

const FooterHeightContext = createContext(0);

interface ScreenProps {
  /** Omitted by a screen that draws its own top area. */
  header?: ScreenHeaderProps;
  /** Buttons that stay above the home indicator and the keyboard. Give each one `shouldFill`. */
  footer?: ReactNode;
  /** Usually a ScreenScrollView or a ScreenList. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      {header && <ScreenHeader {...header} />}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Row
            shouldWrap
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </Row>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The margins of scrolling content, which clear the home indicator when the screen has no footer. */
export function useScreenContentStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFooter = useContext(FooterHeightContext) > 0;
  return [styles.content, { paddingBottom: spacing.lg + (hasFooter ? 0 : insets.bottom) }];
}

/** Spaces its children evenly, and keeps the focused field above the keyboard and the footer. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={footerHeight + spacing.lg}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[useScreenContentStyle(), styles.spaced, contentContainerStyle]}
    />
  );
}

/** A virtualized list with the screen's margins. The header's children are spaced as in ScreenScrollView. */
export function ScreenList<Item>({ contentContainerStyle, ...props }: FlatListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      ListHeaderComponentStyle={styles.listHeader}
      {...props}
      contentContainerStyle={[useScreenContentStyle(), contentContainerStyle]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  spaced: { gap: spacing.md },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
