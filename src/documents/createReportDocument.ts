import type { ProgressReport } from '../database/progressReport';
import type { ThemeColors } from '../ui/theme/themes';
import { createPrintDocument, type NamedDocument } from './createPrintDocument';
import type { DocumentContext } from './DocumentContext';
import { formatReport } from './formatReport';
import { html, type Html } from './html';

function createStyleSheet(colors: ThemeColors): string {
  return `
    .statistics { display: flex; padding-bottom: 14pt; border-bottom: 0.75pt solid ${colors.border}; text-align: center; }
    .statistics div, .trends section { flex: 1; }
    .statistics .serif { font-size: 21pt; line-height: 1.25; }
    .trends { display: flex; gap: 32pt; break-inside: avoid; }
    .trends td { padding: 3pt 0; vertical-align: middle; }
    .trends .number { width: 1%; padding-left: 10pt; }
    .caption { margin: -5pt 0 5pt; font-size: 8.5pt; }
    .change { padding: 2pt 8pt; border-radius: 10pt; background: ${colors.accentMuted}; color: ${colors.accent}; font-size: 9.5pt; font-weight: 600; }
    .bar { width: 42%; }
    .bar div { height: 5pt; border-radius: 3pt; background: ${colors.surfaceMuted}; }
    .bar div div { background: ${colors.danger}; }
    .title { padding: 0; color: inherit; }`;
}

function renderTrendSection(title: string, caption: string, rows: Html[]): Html | false {
  return (
    rows.length > 0 &&
    html`<section>
      <h2>${title}</h2>
      <p class="caption secondary">${caption}</p>
      <table>
        ${rows}
      </table>
    </section>`
  );
}

export function createReportDocument(report: ProgressReport, context: DocumentContext): NamedDocument {
  const { t } = context;
  const { rangeText, statistics, improvements, practiceAreas, topics } = formatReport(report, context);

  const statisticBlocks = statistics.map(
    ({ value, label }) =>
      html`<div>
        <p class="serif">${value}</p>
        <p class="secondary">${label}</p>
      </div>`,
  );
  const improvementRows = improvements.map(
    ({ label, changeText }) =>
      html`<tr>
        <td>${label}</td>
        <td class="number"><span class="change">${changeText}</span></td>
      </tr>`,
  );
  const practiceRows = practiceAreas.map(
    ({ label, count, maxCount }) =>
      html`<tr>
        <td>${label}</td>
        <td class="bar">
          <div><div style="width: ${Math.round((100 * count) / maxCount)}%"></div></div>
        </td>
        <td class="number secondary">${count}</td>
      </tr>`,
  );
  const topicRows = topics.map(
    ({ dateText, text }) =>
      html`<tr>
        <td class="date">${dateText}</td>
        <td dir="auto">${text}</td>
      </tr>`,
  );

  const nextStep = html`<section class="callout">
    <h2>${t('report.document.nextStep')}</h2>
    <p dir="auto">${report.planText}</p>
  </section>`;
  // The heading is a table header so that it repeats on each page and cannot be stranded at the foot of one.
  const topicTable = html`<section>
    <table class="ruled">
      <colgroup>
        <col class="date" />
        <col />
      </colgroup>
      <thead>
        <tr>
          <th class="title" colspan="2"><h2>${t('report.document.topics')}</h2></th>
        </tr>
      </thead>
      <tbody>
        ${topicRows}
      </tbody>
    </table>
  </section>`;

  const body = html`<section class="statistics">${statisticBlocks}</section>
    <div class="trends">
      ${renderTrendSection(t('report.document.improved'), t('report.document.improvedCaption'), improvementRows)}
      ${renderTrendSection(t('report.document.practice'), t('report.document.practiceCaption'), practiceRows)}
    </div>
    ${report.planText !== '' && nextStep} ${topics.length > 0 && topicTable}`;

  return createPrintDocument(
    {
      kicker: t('report.document.title'),
      title: report.student.name,
      subtitle: rangeText,
      body,
      createStyleSheet,
    },
    context,
  );
}
