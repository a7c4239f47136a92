import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Student } from '../../database/schema/students';
import type { PriceTerms } from '../../domain/priceHistory';
import { StudentLimitError } from '../../domain/studentLimit';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useDiscardConfirmation } from '../../ui/form/useDiscardConfirmation';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { useLatestCallback } from '../../ui/useLatestCallback';
import { PriceFields } from '../prices/PriceFields';
import { getPriceFormValues } from '../prices/priceSchema';
import { DeleteStudentButton } from './DeleteStudentButton';
import { ActiveField, IdentityFields, TeachingFields } from './StudentFields';
import { StudentLimitBanner } from './StudentLimitBanner';
import { createStudentSchema, type StudentFormOutput, type StudentFormValues } from './studentSchema';
import { useSaveStudent } from './useSaveStudent';

interface StudentFormProps {
  /** Omitted for a new student. */
  student?: Student;
  price?: PriceTerms | null;
}

function useDefaultValues({ student, price = null }: StudentFormProps): StudentFormValues {
  const { settings } = useStores();
  const formatters = useFormatters();
  return {
    name: student?.name ?? '',
    matchKeys: student?.matchKeys.join(', ') ?? '',
    language: student?.language ?? settings.language,
    level: student?.level ?? null,
    goal: student?.goal ?? '',
    meetingUrl: student?.meetingUrl ?? '',
    notes: student?.notes ?? '',
    isActive: !student || student.archivedAtMs === null,
    price: getPriceFormValues(price, { defaultCurrencyCode: settings.values.currencyCode, formatters }),
  };
}

export const StudentForm = observer(function StudentForm(props: StudentFormProps): ReactElement {
  const { student, price } = props;
  const hasPrice = !!price && price.priceMinorUnits !== null;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isUnlocked } = useStores().purchase;
  const saveStudent = useSaveStudent();
  const [isBlockedByLimit, setIsBlockedByLimit] = useState(false);
  const { control, handleSubmit, getFieldState, formState } = useForm({
    defaultValues: useDefaultValues(props),
    resolver: zodResolver(createStudentSchema(t)),
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);

  async function saveOutput(output: StudentFormOutput): Promise<void> {
    const isPriceChanged = getFieldState('price').isDirty;
    setIsBlockedByLimit(false);
    try {
      if (!(await saveStudent({ studentId: student?.id, output, isPriceChanged }))) return;
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      if (!(error instanceof StudentLimitError)) throw error;
      setIsBlockedByLimit(true);
      navigation.navigate('Unlock');
    }
  }

  function showStudentList(): void {
    allowLeaving();
    navigation.navigate('Main', { screen: 'Students' }, { pop: true });
  }

  const saveAction = useAsyncAction(() => handleSubmit(saveOutput)(), t('common.saveFailed'));
  const resumeSave = useLatestCallback(saveAction.run);
  const shouldResumeSave = isBlockedByLimit && isUnlocked && isFocused;

  useEffect(() => {
    if (shouldResumeSave) void resumeSave();
  }, [resumeSave, shouldResumeSave]);

  return (
    <Screen
      header={{
        navigationButton: 'close',
        title: t(student ? 'studentForm.editTitle' : 'studentForm.newTitle'),
      }}
      footer={
        <Button label={t('common.save')} isBusy={saveAction.isRunning} onPress={saveAction.run} shouldFill />
      }
    >
      <ScreenScrollView>
        {isBlockedByLimit && !isUnlocked && <StudentLimitBanner />}
        <IdentityFields control={control} studentId={student?.id} />
        <SectionHeading title={t('studentForm.priceSection')} />
        <Card>
          <PriceFields control={control} />
          {student && (
            <Text variant="caption" color="textSecondary">
              {t(hasPrice ? 'studentForm.priceChangeHint' : 'studentForm.firstPriceHint')}
            </Text>
          )}
        </Card>
        <SectionHeading title={t('studentForm.teachingSection')} />
        <TeachingFields control={control} />
        <ActiveField control={control} />
        {student && <DeleteStudentButton student={student} onDeleted={showStudentList} />}
      </ScreenScrollView>
    </Screen>
  );
});
