import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** Fills its parent with the tutor's cover photo or the theme's illustration. White text is readable on it. */
export function Cover(): ReactElement {
  // SKELETON
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().isDark ? '#16303A' : '#17614F' }]} />
  );
}
