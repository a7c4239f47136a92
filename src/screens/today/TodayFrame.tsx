import { useDrawerStatus } from '@react-navigation/drawer';
import type { ReactElement, ReactNode } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '../../ui/cover/Cover';
import { LightStatusBar } from '../../ui/LightStatusBar';
import { Screen, useScreenContentStyle } from '../../ui/Screen';
import { spacing } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { useRefreshControlProps } from '../schedule/useRefreshControlProps';

/** How far the cover extends below the header, behind a raised first card. */
const COVER_OVERLAP = 48;

interface TodayFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** Moves content that does not start with a card below the cover. */
export function CoverSpacer(): ReactElement {
  return <View style={styles.coverSpacer} />;
}

/** The cover scrolls with the content and stretches on a pull. The status bar keeps a dark background throughout. */
export function TodayFrame({ header, children }: TodayFrameProps): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle();
  const refreshControlProps = useRefreshControlProps();
  const isDrawerOpen = useDrawerStatus() === 'open';
  // Keeps white text readable until the cover is drawn, and after it has scrolled away.
  const darkBackground = { backgroundColor: isDark ? colors.background : colors.accent };

  const coverHeight = useSharedValue(1);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(
    (event) => scrollOffset.set(event.contentOffset.y),
    [scrollOffset],
  );
  const coverStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: 1 - Math.min(scrollOffset.get(), 0) / coverHeight.get() }] }),
    [scrollOffset, coverHeight],
  );
  const statusBarStyle = useAnimatedStyle(
    () => ({ opacity: interpolate(scrollOffset.get(), [0, spacing.xl], [0, 1], 'clamp') }),
    [scrollOffset],
  );

  return (
    <Screen>
      {!isDrawerOpen && <LightStatusBar />}
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.scrollContent}
        refreshControl={
          <RefreshControl
            {...refreshControlProps}
            tintColor="#FFFFFF"
            progressViewOffset={insets.top}
            style={styles.refreshControl}
          />
        }
      >
        <View style={darkBackground}>
          <Animated.View
            onLayout={(event) => coverHeight.set(event.nativeEvent.layout.height || 1)}
            style={[styles.cover, coverStyle]}
          >
            <Cover />
          </Animated.View>
          {header}
        </View>
        <View style={[contentStyle, styles.body]}>{children}</View>
      </Animated.ScrollView>
      <Animated.View
        style={[styles.statusBarBackground, darkBackground, { height: insets.top }, statusBarStyle]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  cover: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -COVER_OVERLAP,
    left: 0,
    overflow: 'hidden',
    transformOrigin: 'bottom',
  },
  // iOS draws the spinner behind the content, where the stretched cover would hide it.
  refreshControl: Platform.select({ ios: { zIndex: 1 }, default: {} }),
  coverSpacer: { height: COVER_OVERLAP },
  scrollContent: { flexGrow: 1 },
  body: { paddingTop: 0, gap: spacing.sm },
});
