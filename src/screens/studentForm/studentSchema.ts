import * as z from 'zod/mini';
import { MAX_STUDENT_NAME_LENGTH } from '../../domain/studentName';
import type { StudentProfile } from '../../database/students';
import { LANGUAGES } from '../../domain/language';
import { parseMeetingUrl } from '../../domain/meetingUrl';
import { MAX_NOTE_FIELD_LENGTH } from '../../domain/noteContent';
import type { PriceTerms } from '../../domain/priceHistory';
import { STUDENT_LEVELS } from '../../domain/studentLevel';
import type { Translate } from '../../i18n/translator';
import { createPriceSchema, type PriceFormValues } from '../prices/priceSchema';

const MAX_SHORT_TEXT_LENGTH = 2000;

export interface StudentFormValues extends Omit<StudentProfile, 'matchKeys'> {
  /** Comma-separated. */
  matchKeys: string;
  isActive: boolean;
  price: PriceFormValues;
}

export interface StudentFormOutput extends StudentProfile {
  isActive: boolean;
  price: PriceTerms;
}

function collapseSpaces(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function parseMatchKeys(text: string): string[] {
  return [...new Set(text.split(/[,;\n，、]/).map(collapseSpaces))].filter((matchKey) => matchKey !== '');
}

export function createStudentSchema(t: Translate): z.ZodMiniType<StudentFormOutput, StudentFormValues> {
  function createTextSchema(limit: number): z.ZodMiniString<string> {
    return z.string().check(z.trim(), z.maxLength(limit, t('studentForm.tooLong', { limit })));
  }

  return z.object({
    name: createTextSchema(MAX_STUDENT_NAME_LENGTH).check(
      z.overwrite(collapseSpaces),
      z.minLength(1, t('studentForm.nameRequired')),
    ),
    matchKeys: z.pipe(createTextSchema(MAX_SHORT_TEXT_LENGTH), z.transform(parseMatchKeys)),
    language: z.enum(LANGUAGES),
    level: z.nullable(z.enum(STUDENT_LEVELS)),
    goal: createTextSchema(MAX_SHORT_TEXT_LENGTH),
    meetingUrl: createTextSchema(MAX_SHORT_TEXT_LENGTH).check(
      z.refine((text) => text === '' || parseMeetingUrl(text) !== null, t('studentForm.meetingUrlInvalid')),
      z.overwrite((text: string) => parseMeetingUrl(text) ?? text),
    ),
    notes: createTextSchema(MAX_NOTE_FIELD_LENGTH),
    isActive: z.boolean(),
    price: createPriceSchema(t),
  });
}
