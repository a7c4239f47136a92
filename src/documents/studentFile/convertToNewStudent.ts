import type { NewStudent } from '../../database/students';
import type { Language } from '../../domain/language';
import type { ParsedStudent } from './parseStudentRows';

export function convertToNewStudent(
  { name, language, priceMinorUnits, currencyCode, commissionBasisPoints, platform }: ParsedStudent,
  { defaultLanguage, isArchived }: { defaultLanguage: Language; isArchived: boolean },
): NewStudent {
  const hasPriceRecord = priceMinorUnits !== null || commissionBasisPoints !== null || platform !== null;
  return {
    name,
    language: language ?? defaultLanguage,
    isArchived,
    price: hasPriceRecord
      ? {
          // A commission implies a platform, whose lessons must not appear as unpaid.
          platform: platform ?? (commissionBasisPoints ? 'other' : 'private'),
          priceMinorUnits,
          currencyCode,
          commissionBasisPoints: commissionBasisPoints ?? 0,
        }
      : undefined,
  };
}
