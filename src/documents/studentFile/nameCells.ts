import { MAX_STUDENT_NAME_LENGTH } from '../../domain/studentName';

const SUMMARY_ROW_PATTERN =
  /^((sub|sous-|grand )?totals?|totales|totaux|sum|suma|somme|average|promedio|moyenne) ?:?$/i;
/** A replacement character, or a pair such as the "Ã©" in "ZoÃ©", which no name contains. */
const GARBLED_TEXT_PATTERN = /\ufffd|[a-z]Ã|[Â-ï][\u0080-\u009f¡-³µ-¶¸-¹»-¿€‚ƒ„…†‡ˆ‰‹˜™]/;

export type NameProblem = 'missingName' | 'nameTooLong' | 'garbledName' | 'invalidName';

export function findNameProblem(name: string): NameProblem | null {
  if (name === '') return 'missingName';
  if (name.length > MAX_STUDENT_NAME_LENGTH) return 'nameTooLong';
  if (GARBLED_TEXT_PATTERN.test(name)) return 'garbledName';
  const isName = /\p{L}/u.test(name) && !/\p{Cc}|^#/u.test(name) && !SUMMARY_ROW_PATTERN.test(name);
  return isName ? null : 'invalidName';
}

/** `name` is a full name, a Spanish "Nombre" beside "Apellidos", or a French "Nom" beside "Prénom". */
export function joinNameParts({
  givenNames,
  name,
  familyNames,
}: {
  givenNames: string[];
  name: string;
  familyNames: string[];
}): string {
  const otherParts = [...givenNames, ...familyNames].filter(Boolean);
  const isFullName = otherParts.some((part) => name !== part && ` ${name} `.includes(` ${part} `));
  const nameParts = isFullName
    ? [name]
    : [...givenNames, otherParts.includes(name) ? '' : name, ...familyNames];
  return nameParts
    .join(' ')
    .replace(/[\s\u200b\ufeff]+/g, ' ')
    .trim()
    .normalize('NFC');
}
