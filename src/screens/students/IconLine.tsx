import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** A secondary detail of up to two lines, after a small icon. */
export function IconLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row>
      <Icon icon={icon} size={15} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
