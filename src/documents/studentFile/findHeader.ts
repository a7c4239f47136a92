import { normalizeText } from '../../domain/normalizeText';
import { isCurrencyMarker } from './currencyMarkers';
import { hasContent, HEADER_SEARCH_ROW_COUNT, type Cell, type TableRow } from './Table';

const MAX_HEADER_LENGTH = 80;

/** Each pattern matches a whole header after normalization and the removal of FILLER_WORDS and spaces. */
const HEADER_PATTERNS = {
  name: /^((full|display|contact)?names?|nombres?(completo|apellidos?)?|apellidos?nombres?|noms?(complet|prenoms?)?|prenoms?noms?|namesurname|firstlastname)$/,
  firstName: /^((first|given|fore)names?|first|prenoms?|(primer)nombre|nombrepila)$/,
  middleName: /^(middlename|additionalname|segundonombre|deuxiemeprenom)$/,
  lastName: /^((last|family|sur)names?|last|(primer)?apellidos?1?|apellidopaterno|nomfamille)$/,
  secondLastName: /^(segundoapellido|apellido2|apellidomaterno)$/,
  price: /^(prices?|rates?|fees?|cost|precios?|tarifas?|coste|costo|prix|tarifs?|taux)$/,
  commission:
    /^((platform|taux|porcentaje)?(comm?ission|comision)e?s?(rate|pct|percent|percentage|plataforma|plateforme)?|platformfee)$/,
  currency: /^(currency(code)?|moneda|divisa|devise|monnaie)$/,
  language: /^(languages?(code)?|lang|idiomas?|lengua|langues?)$/,
  platform: /^(platform|plataforma|plateforme)$/,
};

/** A header that is only one of these words is a name column. Beside another word it is a filler. */
const STUDENT_WORD_PATTERN =
  /^(student|pupil|learner|client|estudiante|alumn[oa]|cliente|eleve|etudiante?|apprenante?)s?$/;
const FILLER_WORDS = new Set(
  (
    'a and as d de del du e el en es et h heure horaire hora hour hourly hr in l la le of par per por s the y ' +
    'class clase cours lecon leccion lesson session sesion seance preferred preferido preferee'
  ).split(' '),
);

export type ColumnKind = keyof typeof HEADER_PATTERNS;

export interface Column {
  index: number;
  headerText: string;
  /** null for a column that is not imported. */
  kind: ColumnKind | null;
  /** The currency sign or code in the header, or an empty string. */
  currencyMarker: string;
}

export interface Header {
  /** An index into the rows that were searched. */
  rowIndex: number;
  /** The columns that have a header. */
  columns: Column[];
}

function classifyWords(text: string): ColumnKind | null {
  const words = (text.match(/[a-z\d]+/g) ?? []).filter(
    (word) => !FILLER_WORDS.has(word) && !isCurrencyMarker(word) && word !== 'us',
  );
  const key = words.filter((word) => !STUDENT_WORD_PATTERN.test(word)).join('');
  if (key === '') return words.length > 0 && !text.includes('#') ? 'name' : null;
  // "studentName" and "pricePerLesson" have no word boundaries after lowercasing.
  const strippedKey = key.replace(/^(student|lesson)|per(lesson|hour)$/, '');
  return (
    (Object.keys(HEADER_PATTERNS) as ColumnKind[]).find((kind) => HEADER_PATTERNS[kind].test(strippedKey)) ??
    null
  );
}

function parseColumn(cell: Cell, index: number): Column {
  const headerText = String(cell);
  const text = headerText.length > MAX_HEADER_LENGTH ? '' : normalizeText(headerText);
  const tokens = text.match(/[a-z]{0,2}\$[a-z]{0,2}|\p{Sc}|[a-z]+/gu) ?? [];
  return {
    index,
    headerText,
    kind: classifyWords(text.replace(/\(.*?\)|\[.*?\]/g, ' ')),
    currencyMarker: tokens.findLast(isCurrencyMarker) ?? '',
  };
}

/** Returns the first row with a name column, or null. It skips a title such as "Students". */
export function findHeader(rows: TableRow[]): Header | null {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }, rowIndex) => ({
      rowIndex,
      columns: cells.map(parseColumn).filter(({ headerText }) => hasContent(headerText)),
    }))
    .filter(({ columns }) => columns.some(({ kind }) => kind === 'name' || kind === 'firstName'));

  const countKnownColumns = ({ columns }: Header): number => columns.filter(({ kind }) => kind).length;
  const isTitle = (candidate: Header, nextCandidate: Header | undefined): boolean =>
    !!nextCandidate &&
    countKnownColumns(candidate) === 1 &&
    (nextCandidate.columns.length > candidate.columns.length ||
      countKnownColumns(nextCandidate) > 1 ||
      nextCandidate.rowIndex === candidate.rowIndex + 1);
  return candidates.find((candidate, index) => !isTitle(candidate, candidates[index + 1])) ?? null;
}
