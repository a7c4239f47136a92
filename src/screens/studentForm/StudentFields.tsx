import { useMemo, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listStudentNames } from '../../database/students';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/language';
import { normalizeText } from '../../domain/normalizeText';
import { STUDENT_LEVELS } from '../../domain/studentLevel';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Card, ListCard } from '../../ui/Card';
import { Field } from '../../ui/form/Field';
import { SelectField } from '../../ui/form/SelectField';
import { FormTextField } from '../../ui/form/TextField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import type { StudentFormOutput, StudentFormValues } from './studentSchema';

interface FieldsProps {
  control: Control<StudentFormValues, unknown, StudentFormOutput>;
}

interface IdentityFieldsProps extends FieldsProps {
  /** undefined for a new student. */
  studentId: string | undefined;
}

function getNameKey(name: string): string {
  return normalizeText(name).replace(/\s+/g, '');
}

function DuplicateNameWarning({ control, studentId }: IdentityFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });
  const { data: studentNames } = useLiveQuery(listStudentNames);
  const otherStudentsByName = useMemo(
    () =>
      new Map(
        studentNames
          ?.filter(({ id }) => id !== studentId)
          .map((student) => [getNameKey(student.name), student]),
      ),
    [studentNames, studentId],
  );
  const duplicate = otherStudentsByName.get(getNameKey(name));
  if (!duplicate) return null;

  return (
    <Text role="alert" variant="secondary" color="warning">
      {t(duplicate.isArchived ? 'studentForm.duplicateArchivedName' : 'studentForm.duplicateName')}
    </Text>
  );
}

export function IdentityFields({ control, studentId }: IdentityFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: languageField } = useController({ control, name: 'language' });
  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('studentForm.name')}
        autoFocus={studentId === undefined}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DuplicateNameWarning control={control} studentId={studentId} />
      <FormTextField
        control={control}
        name="matchKeys"
        label={t('studentForm.matchKeys')}
        placeholder={t('studentForm.optional')}
        hint={t('studentForm.matchKeysHint')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Field label={t('studentForm.language')}>
        <SegmentedControl
          label={t('studentForm.language')}
          options={LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }))}
          value={languageField.value}
          onChange={languageField.onChange}
        />
      </Field>
    </Card>
  );
}

export function TeachingFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: levelField } = useController({ control, name: 'level' });
  return (
    <Card>
      <SelectField
        label={t('studentForm.level')}
        options={[null, ...STUDENT_LEVELS].map((level) => ({
          value: level,
          label: level ?? t('studentForm.noLevel'),
        }))}
        value={levelField.value}
        onChange={levelField.onChange}
      />
      <FormTextField
        control={control}
        name="goal"
        label={t('studentForm.goal')}
        placeholder={t('studentForm.goalPlaceholder')}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="meetingUrl"
        label={t('studentForm.meetingUrl')}
        placeholder={t('studentForm.meetingUrlPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('studentForm.notes')}
        hint={t('studentForm.notesHint')}
        multiline
      />
    </Card>
  );
}

export function ActiveField({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isActive' });
  return (
    <ListCard>
      <SwitchRow
        title={t('studentForm.isActive')}
        subtitle={t('studentForm.isActiveHint')}
        value={field.value}
        onChange={field.onChange}
      />
    </ListCard>
  );
}
