import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Card, Divider } from '../../ui/Card';
import { CurrencyField } from '../../ui/form/CurrencyField';
import { FieldRow } from '../../ui/form/Field';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { AmountField } from './AmountField';
import { CommissionField } from './CommissionField';
import type { FirstPrice, FirstPricesValues, PriceGroupValues } from './firstPricesSchema';

interface PriceGroupFieldsProps {
  control: Control<FirstPricesValues, unknown, FirstPrice[]>;
  groupIndex: number;
  students: PriceGroupValues['students'];
  onFocusStudent: (studentIndex: number) => void;
}

/** The shared price of one platform's students, and a field for each student who pays a different one. */
export function PriceGroupFields({
  control,
  groupIndex,
  students,
  onFocusStudent,
}: PriceGroupFieldsProps): ReactElement {
  const { t } = useTranslation();
  const groupName = `groups.${groupIndex}` as const;
  const { platform, priceText, currencyCode } = useWatch({ control, name: `${groupName}.price` });
  const { field: currencyField } = useController({ control, name: `${groupName}.price.currencyCode` });

  return (
    <>
      <SectionHeading
        title={t(`common.platforms.${platform}`)}
        detail={<Badge label={t('common.studentCount', { count: students.length })} />}
      />
      <Card>
        <FieldRow>
          <AmountField
            control={control}
            name={`${groupName}.price.priceText`}
            label={t('prices.pricePerLesson')}
            currencyCode={currencyCode}
          />
          <CurrencyField value={currencyCode} onChange={currencyField.onChange} shouldFill />
        </FieldRow>
        <CommissionField control={control} name={`${groupName}.price.commissionText`} platform={platform} />
        <Divider />
        <Text variant="secondary" color="textSecondary">
          {t('prices.differentPriceHint')}
        </Text>
        <FieldRow>
          {students.map(({ id, name }, studentIndex) => (
            <AmountField
              key={id}
              control={control}
              name={`${groupName}.students.${studentIndex}.priceText`}
              label={name}
              currencyCode={currencyCode}
              placeholder={priceText}
              onNext={studentIndex < students.length - 1 ? () => onFocusStudent(studentIndex + 1) : undefined}
            />
          ))}
        </FieldRow>
      </Card>
    </>
  );
}
