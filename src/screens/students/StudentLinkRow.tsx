import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

interface StudentLinkRowProps {
  student: { id: string; name: string };
  /** Replaces the plain name. */
  title?: ReactNode;
  subtitle: ReactNode;
  badges?: ReactNode;
}

/** Opens Student Detail. The badges move below the text when the row is too narrow for both. */
export function StudentLinkRow({ student, title, subtitle, badges }: StudentLinkRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
      style={styles.row}
    >
      <Avatar student={student} />
      <Row shouldFill shouldWrap gap="xs" style={styles.content}>
        <Column style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {title ?? student.name}
          </Text>
          {!!subtitle && (
            <Text variant="secondary" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </Column>
        {badges}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { alignContent: 'center' },
  text: { flexGrow: 1, flexShrink: 1 },
});
