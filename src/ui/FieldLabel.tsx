import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { InlineIcon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme/themes';

interface FieldLabelProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
}

/** The small caption above a field or a block of a card. */
export function FieldLabel({ label, icon, color = 'textSecondary' }: FieldLabelProps): ReactElement {
  return (
    <Row style={styles.row}>
      {icon && <InlineIcon icon={icon} size={15} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, flexShrink: 1 },
  label: { flexShrink: 1 },
});
