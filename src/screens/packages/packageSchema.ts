import * as z from 'zod/mini';
import type { PackageFormData } from '../../database/packageOverview';
import type { PackageTerms } from '../../database/packages';
import { formatAmountText } from '../../domain/formatAmountText';
import type { LocalDate } from '../../domain/localDate';
import type { PackageUsage } from '../../domain/packageCredit';
import { parseAmount } from '../../domain/parseAmount';
import type { Translate } from '../../i18n/translator';
import { getAmountErrorMessage } from '../prices/priceSchema';

const MAX_PACKAGE_LESSON_COUNT = 500;
const DEFAULT_LESSON_COUNT = 10;
const DEFAULT_RENEWAL_THRESHOLD = 1;

const fieldsSchema = z.object({
  lessonCountText: z.string(),
  priceText: z.string(),
  currencyCode: z.string(),
  purchaseDate: z.string(),
  isPaid: z.boolean(),
  initialUsedCountText: z.string(),
  renewalThresholdText: z.string(),
  shouldCoverUnpaid: z.boolean(),
});

export type PackageFormValues = z.infer<typeof fieldsSchema>;
export type PackageFormOutput = Omit<PackageTerms, 'paidAtMs'> &
  Pick<PackageFormValues, 'isPaid' | 'shouldCoverUnpaid'>;

/** An empty text is 0. Returns NaN for anything but digits. */
export function parseCount(text: string): number {
  return /^\s*\d*\s*$/.test(text) ? Number(text) : NaN;
}

/** `linkedLessonCount` is the number of lessons that already use the package. */
export function createPackageSchema(
  t: Translate,
  linkedLessonCount: number,
): z.ZodMiniType<PackageFormOutput, PackageFormValues> {
  const validateFields = z.superRefine<PackageFormValues>((values, context) => {
    function validateCount(
      name: keyof PackageFormValues & `${string}Text`,
      minimum: number,
      maximum: number,
    ): boolean {
      const count = parseCount(values[name]);
      const isValid = count >= minimum && count <= maximum;
      if (!isValid)
        context.addIssue({
          code: 'custom',
          path: [name],
          message: t('packages.invalidCount', { minimum, maximum }),
        });
      return isValid;
    }

    if (validateCount('lessonCountText', Math.max(linkedLessonCount, 1), MAX_PACKAGE_LESSON_COUNT)) {
      const lessonCount = parseCount(values.lessonCountText);
      validateCount('initialUsedCountText', 0, lessonCount - linkedLessonCount);
      validateCount('renewalThresholdText', 0, lessonCount);
    }
    if (parseAmount(values.priceText, values.currencyCode) === null)
      context.addIssue({
        code: 'custom',
        path: ['priceText'],
        message: getAmountErrorMessage(t, values.currencyCode),
      });
  });

  return z.pipe(
    fieldsSchema.check(validateFields),
    z.transform(({ lessonCountText, priceText, initialUsedCountText, renewalThresholdText, ...values }) => ({
      ...values,
      lessonCount: parseCount(lessonCountText),
      priceMinorUnits: parseAmount(priceText, values.currencyCode) ?? 0,
      initialUsedCount: parseCount(initialUsedCountText),
      renewalThreshold: parseCount(renewalThresholdText),
    })),
  );
}

interface DefaultValueOptions {
  editedPackage: PackageUsage | undefined;
  todayDate: LocalDate;
  defaultCurrencyCode: string;
  decimalSeparator: string;
}

/** A renewal repeats the newest package. */
export function getPackageFormValues(
  { packages, currentPrice }: PackageFormData,
  { editedPackage, todayDate, defaultCurrencyCode, decimalSeparator }: DefaultValueOptions,
): PackageFormValues {
  const template = editedPackage ?? packages.at(-1);
  const currencyCode = template?.currencyCode ?? currentPrice?.currencyCode ?? defaultCurrencyCode;
  return {
    lessonCountText: String(template?.lessonCount ?? DEFAULT_LESSON_COUNT),
    priceText: template
      ? formatAmountText({ amountMinorUnits: template.priceMinorUnits, currencyCode }, decimalSeparator)
      : '',
    currencyCode,
    purchaseDate: editedPackage?.purchaseDate ?? todayDate,
    isPaid: editedPackage ? editedPackage.paidAtMs !== null : true,
    initialUsedCountText: String(editedPackage?.initialUsedCount ?? 0),
    renewalThresholdText: String(template?.renewalThreshold ?? DEFAULT_RENEWAL_THRESHOLD),
    shouldCoverUnpaid: false,
  };
}
