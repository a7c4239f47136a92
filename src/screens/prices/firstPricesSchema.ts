import * as z from 'zod/mini';
import type { UnpricedStudent } from '../../database/unpricedStudents';
import { parseAmount } from '../../domain/parseAmount';
import type { PriceTerms } from '../../domain/priceHistory';
import type { Translate } from '../../i18n/translator';
import {
  createPriceSchema,
  getAmountErrorMessage,
  getPriceFormValues,
  type PriceFormValues,
} from './priceSchema';

/** Students who share a platform, currency and commission. A student's own `priceText` replaces the group's. */
export interface PriceGroupValues {
  price: PriceFormValues;
  students: { id: string; name: string; priceText: string }[];
}

export interface FirstPricesValues {
  groups: PriceGroupValues[];
}

export interface FirstPrice {
  studentId: string;
  terms: PriceTerms;
}

export function getFirstPricesValues(
  students: UnpricedStudent[],
  options: Parameters<typeof getPriceFormValues>[1],
): FirstPricesValues {
  const groups = new Map<string, PriceGroupValues>();
  for (const { id, name, terms } of students) {
    const price = getPriceFormValues(terms, options);
    const key = `${price.platform} ${price.currencyCode} ${price.commissionText}`;
    const group = groups.get(key) ?? { price, students: [] };
    group.students.push({ id, name, priceText: '' });
    groups.set(key, group);
  }
  return {
    groups: [...groups.values()].sort((first, second) => second.students.length - first.students.length),
  };
}

/** The output omits each student whose own price and group price are both empty. */
export function createFirstPricesSchema(t: Translate): z.ZodMiniType<FirstPrice[], FirstPricesValues> {
  const groupSchema = z
    .object({
      price: createPriceSchema(t),
      students: z.array(z.object({ id: z.string(), name: z.string(), priceText: z.string() })),
    })
    .check(
      z.superRefine(({ price: { currencyCode }, students }, context) => {
        students.forEach(({ priceText }, index) => {
          if (priceText.trim() === '' || parseAmount(priceText, currencyCode) !== null) return;
          const message = getAmountErrorMessage(t, currencyCode);
          context.addIssue({ code: 'custom', path: ['students', index, 'priceText'], message });
        });
      }),
    );

  return z.pipe(
    z.object({ groups: z.array(groupSchema) }),
    z.transform(({ groups }) =>
      groups.flatMap(({ price, students }) =>
        students.flatMap(({ id, priceText }) => {
          const priceMinorUnits = parseAmount(priceText, price.currencyCode) ?? price.priceMinorUnits;
          return priceMinorUnits === null ? [] : { studentId: id, terms: { ...price, priceMinorUnits } };
        }),
      ),
    ),
  );
}
