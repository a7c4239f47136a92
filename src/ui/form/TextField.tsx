import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit after the value, such as a currency code. */
  suffix?: string;
}

export function TextField({
  hint,
  errorMessage,
  shouldFill,
  suffix,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={inputProps.label} hint={hint} errorMessage={errorMessage} shouldFill={shouldFill}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          !!errorMessage && fieldStyles.invalidBox,
        ]}
      >
        <TextInput
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputProps.style]}
        />
        {!!suffix && <Text color="textSecondary">{suffix}</Text>}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField that is bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingVertical: spacing.md },
  multilineInput: { minHeight: 88 },
});
