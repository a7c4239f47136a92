import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TeachingPlatform } from '../../domain/platform';
import { PLATFORM_PRESETS } from '../../domain/platformPresets';
import { FormTextField } from '../../ui/form/TextField';

interface CommissionFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  platform: TeachingPlatform;
}

export function CommissionField<Values extends FieldValues, Output>({
  platform,
  ...fieldProps
}: CommissionFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const hasPreset = PLATFORM_PRESETS[platform].commissionBasisPoints > 0;
  return (
    <FormTextField
      {...fieldProps}
      label={t('prices.commission')}
      hint={hasPreset ? t('prices.presetHint', { platform: t(`common.platforms.${platform}`) }) : undefined}
      suffix="%"
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
