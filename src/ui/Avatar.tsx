import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { getAvatarColors } from './theme/avatarColors';
import { radius } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface AvatarProps {
  /** null draws the dashed placeholder of an event with no student. */
  student: { id: string; name: string } | null;
  size?: number;
}

function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ student, size = 40 }: AvatarProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { foreground, background } = student
    ? getAvatarColors(student.id, isDark)
    : { foreground: colors.textSecondary, background: 'transparent' };

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        !student && styles.placeholder,
        { width: size, height: size, backgroundColor: background, borderColor: foreground },
      ]}
    >
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {student ? getInitials(student.name) : '?'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  placeholder: { borderWidth: 1, borderStyle: 'dashed' },
});
