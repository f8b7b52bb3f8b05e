import { formatCount } from '@mendward/domain';
import { formatCalendarDate, joinDetails } from '../../utils/format';
import { html } from '../../utils/html';
import { renderLetterhead } from './letterhead';
import { describeTimeZone, renderNote, renderSection } from './printLayout';
import { renderTrendChart } from './reportChart';
import { REPORT_FIGURES } from './reportFigures';
import { renderHospitalTable, renderJobTable, renderMachineTable, renderPartTable } from './reportTables';

const renderStyles = (colors) =>
  html`<style>
    .figures {
      display: grid;
      grid-template-columns: repeat(4, 1fr);
      gap: 6pt;
    }
    .figure {
      padding: 8pt;
      border: 0.5pt solid ${colors.border};
      border-radius: 6pt;
      background: ${colors.background};
    }
    .value {
      font-size: 19pt;
      font-weight: bold;
    }
    sup {
      color: ${colors.textSecondary};
      font-size: 6.5pt;
      line-height: 0;
    }
    ol {
      margin: 0 0 4pt;
      padding-left: 12pt;
    }
    li {
      margin-bottom: 2pt;
    }
    td {
      font-size: 8.5pt;
    }
  </style>`;

const renderSummary = (summary) => {
  const figures = REPORT_FIGURES.map(
    ({ label, getValue, getBasis }, index) =>
      html`<div class="figure">
        <p><b>${label}</b> <sup>${index + 1}</sup></p>
        <p class="value">${getValue(summary)}</p>
        ${renderNote(getBasis(summary))}
      </div>`,
  );
  return html`<div class="figures">${figures}</div>`;
};

const renderFootnotes = ({ period, excludedCount }) => {
  const definitions = REPORT_FIGURES.map(({ label, definition }) => html`<li><b>${label}.</b> ${definition}</li>`);
  const remarks = [
    describeTimeZone(period.timeZone),
    'Percentages are rounded down. A dash means that there was nothing to measure.',
    excludedCount > 0 && `Left out: ${formatCount(excludedCount, 'cancelled or duplicate ticket')}.`,
  ];
  const content = [
    html`<ol class="quiet">
      ${definitions}
    </ol>`,
    renderNote(remarks.filter(Boolean).join(' ')),
  ];
  return html`<footer>${renderSection('How the figures are worked out', content)}</footer>`;
};

/** Returns the printable document of a result of `computePeriodReport`. `colors` is a theme's palette. */
export const renderPeriodReport = (report, colors) => {
  const { period, hospital, trend } = report;
  const showsHospital = hospital === null;
  const renderList = (title, rows, renderRows, emptyText) =>
    renderSection(title, rows.length > 0 ? renderRows(rows, showsHospital) : renderNote(emptyText));

  const body = [
    period.now < period.end && html`<p class="notice">The period is not over. Figures run to the time of issue.</p>`,
    renderSection('Summary', renderSummary(report.summary)),
    renderSection(`Tickets opened and resolved, by ${trend.unit}`, renderTrendChart(trend, colors)),
    renderFootnotes(report),
    showsHospital &&
      renderList(
        'Hospitals',
        report.hospitalSummaries,
        renderHospitalTable,
        'No hospital had machines in this period.',
      ),
    renderList(
      'Machines that failed',
      report.failedMachines,
      renderMachineTable,
      'No machine had a fault in this period.',
    ),
    renderList('Parts used', report.parts, renderPartTable, 'No parts were used in this period.'),
    renderList('Jobs', report.jobs, renderJobTable, 'No tickets were opened in this period.'),
    report.carriedJobs.length > 0 &&
      renderList('Jobs carried over from before the period', report.carriedJobs, renderJobTable),
  ];
  return renderLetterhead({
    organizationName: period.organizationName,
    title: 'Service report',
    subtitle: joinDetails(
      hospital?.name ?? 'All hospitals',
      `${formatCalendarDate(period.fromDate)} to ${formatCalendarDate(period.toDate)}`,
    ),
    now: period.now,
    timeZone: period.timeZone,
    colors,
    head: renderStyles(colors),
    body,
  });
};
