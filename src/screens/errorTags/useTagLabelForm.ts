import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  findLabelError,
  MAX_ERROR_TAG_LABEL_LENGTH,
  normalizeLabelSpacing,
} from '../../domain/errorTagRules';

/** A form with one field. It submits the label with normalized spacing. */
export function useTagLabelForm(
  initialLabel: string,
  otherLabels: string[],
): UseFormReturn<{ label: string }> {
  const { t } = useTranslation();
  const labelSchema = z.string().check(
    z.overwrite(normalizeLabelSpacing),
    z.superRefine((label, context) => {
      const labelError = findLabelError(label, otherLabels);
      if (labelError)
        context.addIssue(t(`errorTags.labelErrors.${labelError}`, { limit: MAX_ERROR_TAG_LABEL_LENGTH }));
    }),
  );
  return useForm({
    defaultValues: { label: initialLabel },
    resolver: zodResolver(z.object({ label: labelSchema })),
  });
}
