import { strToU8, zipSync } from 'fflate';

type CellValue = string | number | null;

const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatCellXml(value: CellValue, address: string) {
  if (value === null) return '';
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function formatRowXml(values: CellValue[], rowIndex: number) {
  const rowNumber = rowIndex + 1;
  const cells = values.map((value, index) =>
    formatCellXml(value, `${String.fromCharCode(65 + index)}${rowNumber}`),
  );
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

/** Returns .xlsx bytes. Each sheet is rows of strings, numbers and nulls, or the XML inside `sheetData`. */
export function createWorkbook(sheets: Record<string, CellValue[][] | string>): Uint8Array {
  const sheetTags = Object.keys(sheets).map((name, index) => `<sheet name="${name}" r:id="rId${index}"/>`);
  const relationshipTags = sheetTags.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const sheetEntries = Object.values(sheets).map((rows, index) => [
    `xl/worksheets/sheet${index}.xml`,
    strToU8(
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(formatRowXml).join('')}</sheetData></worksheet>`,
    ),
  ]);
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relationshipTags.join('')}</Relationships>`),
    ...Object.fromEntries(sheetEntries),
  });
}
