import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DatabaseOperation } from '../../database/Database';
import { getPackageFormData, type PackageFormData } from '../../database/packageOverview';
import { deletePackage, savePackage } from '../../database/packages';
import type { PackageUsage } from '../../domain/packageCredit';
import { getDecimalSeparator } from '../../i18n/getDecimalSeparator';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormLoader, MoneyFormScreen } from '../prices/MoneyFormScreen';
import { useCloseForm } from '../prices/useCloseForm';
import { useConfirmEarningsChange } from '../prices/useConfirmEarningsChange';
import { PackageFields } from './PackageFields';
import { PackageLessons } from './PackageLessons';
import { createPackageSchema, getPackageFormValues } from './packageSchema';

interface PackageFormParameters {
  studentId: string;
  packageId?: string;
}

function DeletePackageButton({
  usage,
  onDeleted,
}: {
  usage: PackageUsage;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { database, clock, toasts } = useStores();
  const confirmEarningsChange = useConfirmEarningsChange();
  const { id: packageId, studentId, linkedLessonCount: count } = usage;

  const removeAction = useAsyncAction(async () => {
    const mutation: DatabaseOperation<void> = (handle) =>
      deletePackage(handle, { studentId, packageId, nowMs: clock.nowMs });
    const deletion = {
      title: t('packages.deleteTitle'),
      message: count > 0 ? t('packages.deleteUsedMessage', { count }) : t('packages.deleteUnusedMessage'),
    };
    if (!(await confirmEarningsChange({ studentId, mutation, deletion }))) return;
    await database.write(mutation);
    toasts.showSuccess(t('packages.deleted'));
    onDeleted();
  });

  return (
    <Button label={t('packages.deletePackage')} icon={Trash} variant="danger" onPress={removeAction.run} />
  );
}

const PackageForm = observer(function PackageForm({
  studentId,
  packageId,
  data,
}: PackageFormParameters & { data: PackageFormData }): ReactElement {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const { database, clock, settings, toasts } = useStores();
  const confirmEarningsChange = useConfirmEarningsChange();
  const editedPackage = data.packages.find((usage) => usage.id === packageId);
  const linkedLessonCount = editedPackage?.linkedLessonCount ?? 0;

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createPackageSchema(t, linkedLessonCount)),
    defaultValues: getPackageFormValues(data, {
      editedPackage,
      todayDate: clock.todayDate,
      defaultCurrencyCode: settings.values.currencyCode,
      decimalSeparator: getDecimalSeparator(languageTag),
    }),
  });
  const closeForm = useCloseForm(formState.isDirty);

  const saveAction = useAsyncAction<[]>(
    handleSubmit(async ({ isPaid, shouldCoverUnpaid, ...values }) => {
      const { nowMs } = clock;
      const terms = { ...values, paidAtMs: isPaid ? (editedPackage?.paidAtMs ?? nowMs) : null };
      const mutation: DatabaseOperation<string> = (handle) =>
        savePackage(handle, { studentId, packageId, terms, shouldCoverUnpaid, nowMs });
      if (!(await confirmEarningsChange({ studentId, mutation, shouldAskForUnpriced: true }))) return;
      await database.write(mutation);
      toasts.showSuccess(t('packages.saved'));
      closeForm();
    }),
    t('common.saveFailed'),
  );

  const newTitle = t(data.packages.length > 0 ? 'packages.renewTitle' : 'packages.newTitle');
  return (
    <MoneyFormScreen
      title={editedPackage ? t('packages.editTitle') : newTitle}
      subtitle={data.studentName}
      save={saveAction}
    >
      <PackageFields
        control={control}
        coverableLessonCount={data.coverableLessonCount}
        linkedLessonCount={linkedLessonCount}
      />
      {editedPackage && linkedLessonCount > 0 && (
        <Card>
          <PackageLessons usage={editedPackage} />
        </Card>
      )}
      {editedPackage && <DeletePackageButton usage={editedPackage} onDeleted={closeForm} />}
    </MoneyFormScreen>
  );
});

export const PackageFormScreen = observer(function PackageFormScreen({
  route,
}: StaticScreenProps<Readonly<PackageFormParameters>>): ReactElement {
  const { todayDate } = useStores().clock;
  const query = useLiveQuery(getPackageFormData, { studentId: route.params.studentId, todayDate });
  return <FormLoader query={query}>{(data) => <PackageForm {...route.params} data={data} />}</FormLoader>;
});
