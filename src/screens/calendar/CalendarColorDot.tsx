import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../ui/theme/tokens';

export function CalendarColorDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ dot: { width: 12, height: 12, borderRadius: radius.full } });
