import CopyCheck from 'lucide-react-native/icons/copy-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isWithinNoteFieldLimit, MAX_NOTE_FIELD_LENGTH, type NoteTextField } from '../../domain/noteContent';
import { useFormatters } from '../../stores/useFormatters';
import { Button } from '../../ui/Button';
import { FieldLabel } from '../../ui/FieldLabel';
import { TextInput, type TextInputProps } from '../../ui/form/TextInput';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing, typography } from '../../ui/theme/tokens';
import { NOTE_FIELD_ICONS } from './noteFieldIcons';

interface NoteFieldProps {
  name: NoteTextField;
  value: string;
  onChangeText: (text: string) => void;
  /** Offered as the value while the field is empty. */
  plannedText?: string;
  /** Shown between the label and the input. */
  children?: ReactNode;
  ref?: TextInputProps['ref'];
}

/** One row of a ListCard. The input has no maxLength, which would truncate pasted text. */
export function NoteField({ name, plannedText, children, ...inputProps }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { value, onChangeText } = inputProps;
  const label = t(`common.noteFields.${name}`);

  return (
    <Column style={styles.field}>
      <FieldLabel
        label={name === 'otherNotesText' ? t('note.otherNotesLabel') : label}
        icon={NOTE_FIELD_ICONS[name]}
      />
      {children && <View style={styles.accessory}>{children}</View>}
      <TextInput
        {...inputProps}
        label={label}
        placeholder={t(`note.placeholders.${name}`)}
        multiline
        scrollEnabled={false}
        style={styles.input}
      />
      {!!plannedText && value === '' && (
        <Row shouldWrap style={styles.footer}>
          <Button
            label={t('note.sameAsPlanned')}
            icon={CopyCheck}
            variant="secondary"
            size="small"
            onPress={() => onChangeText(plannedText)}
          />
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.plan}>
            {plannedText}
          </Text>
        </Row>
      )}
      {!isWithinNoteFieldLimit(value) && (
        <Text role="alert" variant="secondary" color="danger" style={styles.footer}>
          {t('note.fieldTooLong', {
            limit: formatNumber(MAX_NOTE_FIELD_LENGTH),
            excess: formatNumber(value.length - MAX_NOTE_FIELD_LENGTH),
          })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 14 },
  accessory: { marginTop: spacing.sm, marginBottom: spacing.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 6,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
  },
  footer: { marginBottom: spacing.md },
  plan: { flexGrow: 1, flexBasis: 120 },
});
