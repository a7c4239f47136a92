import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View, type FlatListProps, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT_TRANSITION } from './layoutTransitions';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Row } from './Stack';
import { spacing } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { useFooterAnchor } from './toast/toastAnchors';

const FooterHeightContext = createContext(0);

interface ScreenProps {
  /** Omitted by a screen that draws its own top area. */
  header?: ScreenHeaderProps;
  /** Buttons that stay above the home indicator and the keyboard. Give each one `shouldFill`. */
  footer?: ReactNode;
  /** Usually a ScreenScrollView or a ScreenList. */
  children: ReactNode;
}

interface ScreenFooterProps {
  height: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

function ScreenFooter({ height, onHeightChange, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useFooterAnchor(useIsFocused() ? height : null);

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <Row
        shouldWrap
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {children}
      </Row>
    </KeyboardStickyView>
  );
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      {header && <ScreenHeader {...header} />}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {!!footer && (
        <ScreenFooter height={footerHeight} onHeightChange={setFooterHeight}>
          {footer}
        </ScreenFooter>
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

type ScreenListProps<Item> = Omit<FlatListProps<Item>, 'CellRendererComponent'>;

/** A virtualized list with the screen's margins. The header's children are spaced as in ScreenScrollView. */
export function ScreenList<Item>({ contentContainerStyle, ...props }: ScreenListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <Animated.FlatList
      itemLayoutAnimation={LAYOUT_TRANSITION}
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
