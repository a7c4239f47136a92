import type { PrintDocument } from '../services/Printer';
import type { ThemeColors } from '../ui/theme/themes';
import type { DocumentContext } from './DocumentContext';
import { createStyleElement, html, type Html } from './html';

const A4_SIZE = { widthPoints: 595, heightPoints: 842 };
const LETTER_SIZE = { widthPoints: 612, heightPoints: 792 };
/** From the Unicode CLDR's paperSize data. */
const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));
const MARGIN_POINTS = 44;

export interface DocumentContent {
  /** The kind of document, above the title. */
  kicker: string;
  title: string;
  subtitle: string;
  body: Html;
  createStyleSheet: (colors: ThemeColors) => string;
}

/** A document with the name of its file, which has no extension and is not yet sanitized. */
export interface NamedDocument extends PrintDocument {
  baseName: string;
}

function createBaseStyleSheet(colors: ThemeColors): string {
  return `
    * { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body {
      font: 10.5pt/1.45 -apple-system, Roboto, Inter, 'Helvetica Neue', Arial, sans-serif;
      color: ${colors.text}; overflow-wrap: anywhere; orphans: 2; widows: 2;
    }
    h1, h2, .serif { font-family: Fraunces-SemiBold, Fraunces, Georgia, 'Noto Serif', serif; font-weight: 600; }
    h1 { margin: 2pt 0 4pt; font-size: 27pt; line-height: 1.2; }
    h2 { margin-bottom: 6pt; font-size: 14pt; break-after: avoid; }
    header { padding: 18pt 22pt; border-radius: 12pt; background: ${colors.accent}; color: ${colors.onAccent}; }
    header .details { display: flex; flex-wrap: wrap; justify-content: space-between; }
    section { margin-top: 16pt; }
    table { width: 100%; border-collapse: collapse; }
    tr { break-inside: avoid; }
    td, th { padding: 4pt 0; text-align: left; vertical-align: top; }
    .ruled td { border-top: 0.75pt solid ${colors.border}; }
    .secondary, th { color: ${colors.textSecondary}; }
    .date { width: 78pt; color: ${colors.textSecondary}; white-space: nowrap; }
    .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .callout { padding: 14pt 18pt; border-radius: 10pt; background: ${colors.accentMuted}; break-inside: avoid; }
    .callout h2 { margin-bottom: 2pt; color: ${colors.accent}; }`;
}

export function createPrintDocument(content: DocumentContent, context: DocumentContext): NamedDocument {
  const { kicker, title, subtitle, body, createStyleSheet } = content;
  const { formatters, theme, tutorName, regionCode } = context;
  const pageSize = LETTER_REGION_CODES.has(regionCode) ? LETTER_SIZE : A4_SIZE;
  const pageRule = `@page { size: ${pageSize.widthPoints}pt ${pageSize.heightPoints}pt; margin: ${MARGIN_POINTS}pt; }`;
  const baseName = `${kicker} - ${title}`;

  const page = html`<!doctype html>
    <html lang="${formatters.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${baseName}</title>
        ${createStyleElement(pageRule + createBaseStyleSheet(theme.colors) + createStyleSheet(theme.colors))}
      </head>
      <body>
        <header>
          <p>${kicker}</p>
          <h1>${title}</h1>
          <p class="details"><span>${subtitle}</span><span>${tutorName}</span></p>
        </header>
        ${body}
      </body>
    </html>`;
  return { html: page.markup, ...pageSize, marginPoints: MARGIN_POINTS, baseName };
}
