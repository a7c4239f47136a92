import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a border or a visible label. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize, minWidth: 0, padding: 0 },
});
