import type { UnpaidStatement } from '../database/unpaid';
import type { LocalDate } from '../domain/localDate';
import type { ThemeColors } from '../ui/theme/themes';
import { createPrintDocument, type NamedDocument } from './createPrintDocument';
import { describeUnpaidItem } from './describeUnpaidItem';
import type { DocumentContext } from './DocumentContext';
import { html } from './html';

function createStyleSheet(colors: ThemeColors): string {
  return `
    td, th { padding: 8pt 0; }
    th { font-size: 9pt; font-weight: 600; }
    .date { width: 110pt; }
    .closing { margin-top: 12pt; break-inside: avoid; }
    .total { display: flex; align-items: baseline; justify-content: space-between; margin-bottom: 16pt; }
    .total .serif { font-size: 20pt; color: ${colors.accent}; }`;
}

export function createStatementDocument(
  {
    studentName,
    statement,
    issueDate,
  }: { studentName: string; statement: UnpaidStatement; issueDate: LocalDate },
  context: DocumentContext,
): NamedDocument {
  const { t, formatters } = context;
  const itemRows = statement.items.map(
    (item) =>
      html`<tr>
        <td class="date">${formatters.formatDate(item.date, 'dayMonthYear')}</td>
        <td>${describeUnpaidItem(item, t)}</td>
        <td class="number">${formatters.formatMoney(item.amount)}</td>
      </tr>`,
  );
  const totals = statement.totals.map(
    (total) => html`<p class="serif number">${formatters.formatMoney(total)}</p>`,
  );

  const body = html`<section>
      <table class="ruled">
        <thead>
          <tr>
            <th>${t('statement.date')}</th>
            <th>${t('statement.description')}</th>
            <th class="number">${t('statement.amount')}</th>
          </tr>
        </thead>
        <tbody>
          ${itemRows}
        </tbody>
      </table>
    </section>
    <section class="closing">
      <div class="callout total">
        <h2>${t('statement.total')}</h2>
        <div>${totals}</div>
      </div>
      <p class="secondary">${t('statement.closing')}</p>
    </section>`;

  const subtitle = formatters.formatDate(issueDate, 'dayMonthYear');
  return createPrintDocument(
    { kicker: t('statement.title'), title: studentName, subtitle, body, createStyleSheet },
    context,
  );
}
