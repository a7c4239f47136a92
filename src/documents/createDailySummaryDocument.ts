import type { DailySummary } from '../database/dailySummary';
import type { ThemeColors } from '../ui/theme/themes';
import { createPrintDocument, type NamedDocument } from './createPrintDocument';
import type { DocumentContext } from './DocumentContext';
import { formatDailySummary } from './formatDailySummary';
import { html } from './html';

function createStyleSheet(colors: ThemeColors): string {
  return `
    section { margin-top: 12pt; padding: 12pt 16pt; border: 0.75pt solid ${colors.border}; border-radius: 10pt; break-inside: avoid; }
    .heading { display: flex; align-items: baseline; justify-content: space-between; gap: 16pt; }
    .heading p { color: ${colors.accent}; font-weight: 600; }
    td, th { padding: 2.5pt 0; vertical-align: baseline; }
    th { width: 132pt; padding-right: 10pt; font-size: 9pt; font-weight: 600; }
    .errorsText td { color: ${colors.danger}; }`;
}

export function createDailySummaryDocument(summary: DailySummary, context: DocumentContext): NamedDocument {
  const { t } = context;
  const { dateText, totalsText, entries } = formatDailySummary(summary, context);

  const sections = entries.map(({ lesson, detailText, points }) => {
    const pointRows = points.map(
      ({ field, label, text }) =>
        html`<tr class="${field}">
          <th>${label}</th>
          <td dir="auto">${text}</td>
        </tr>`,
    );
    return html`<section>
      <div class="heading">
        <h2>${lesson.studentName}</h2>
        <p class="number">${detailText}</p>
      </div>
      ${
        points.length > 0
          ? html`<table>
              ${pointRows}
            </table>`
          : html`<p class="secondary">${t('dailySummary.noPoints')}</p>`
      }
    </section>`;
  });

  return createPrintDocument(
    {
      kicker: t('dailySummary.title'),
      title: dateText,
      subtitle: totalsText,
      body: html`${sections}`,
      createStyleSheet,
    },
    context,
  );
}
