import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  isPlaceholder?: boolean;
  icon: LucideIcon;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. Its accessible name is "label, valueText". */
export function PickerField({
  valueText,
  isPlaceholder,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText}`}
        onPress={onPress}
        style={[fieldStyles.box, !!fieldProps.errorMessage && fieldStyles.invalidBox]}
      >
        <Text color={isPlaceholder ? 'textSecondary' : 'text'} style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={icon} size={18} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
