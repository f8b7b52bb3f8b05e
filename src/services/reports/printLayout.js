import { html, renderPrintDocument } from '../../utils/html';

const renderStyles = (colors) =>
  html`<style>
    @page {
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        font:
          8pt Helvetica,
          Roboto,
          Arial,
          sans-serif;
        color: ${colors.textQuiet};
      }
    }
    body {
      color: ${colors.text};
      font-size: 9pt;
      line-height: 1.35;
      overflow-wrap: anywhere;
    }
    header {
      padding-bottom: 8pt;
      border-bottom: 2pt solid ${colors.primary};
    }
    header div {
      display: flex;
      justify-content: space-between;
      align-items: baseline;
      gap: 16pt;
    }
    .company {
      color: ${colors.primary};
      font-size: 12pt;
      font-weight: bold;
    }
    .subtitle {
      font-size: 12pt;
    }
    h1 {
      margin: 8pt 0 0;
      font-size: 21pt;
    }
    h2 {
      margin: 15pt 0 5pt;
      font-size: 12pt;
      break-after: avoid;
    }
    p {
      margin: 0;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    tr,
    .unbroken {
      break-inside: avoid;
    }
    th,
    td {
      box-sizing: border-box;
      padding: 4pt;
      border-bottom: 0.5pt solid ${colors.border};
      text-align: left;
      vertical-align: top;
    }
    th {
      background: ${colors.border};
      font-size: 8pt;
      vertical-align: bottom;
    }
    dl {
      display: grid;
      grid-template-columns: repeat(3, 1fr);
      gap: 7pt 12pt;
      margin: 0;
    }
    dd {
      margin: 0;
      font-weight: bold;
    }
    dt,
    .quiet {
      color: ${colors.textSecondary};
      font-size: 8pt;
    }
    .numeric {
      text-align: right;
    }
    .multiline {
      white-space: pre-wrap;
    }
    .danger {
      color: ${colors.danger};
      font-weight: bold;
    }
    .notice {
      margin-top: 8pt;
      color: ${colors.warning};
      font-weight: bold;
    }
    footer {
      margin-top: 15pt;
      break-inside: avoid;
    }
  </style>`;

/** Returns a document under the company's letterhead. `colors` is a theme's palette. */
export const renderLetterhead = ({ organizationName, title, subtitle, issuedText, colors, head, body }) =>
  renderPrintDocument({
    title: `${title}: ${subtitle}`,
    head: [renderStyles(colors), head],
    body: html`<header>
        <div><span class="company">${organizationName}</span><span class="quiet numeric">${issuedText}</span></div>
        <h1>${title}</h1>
        <p class="subtitle">${subtitle}</p>
      </header>
      ${body}`,
  });

export const renderSection = (title, content) =>
  html`<h2>${title}</h2>
    ${content}`;

/** Renders a line of secondary text, or nothing if `text` is empty. */
export const renderNote = (text) => text && html`<p class="quiet">${text}</p>`;

/** Renders what a user typed, with its line breaks. */
export const renderMultiline = (text) => html`<p class="multiline">${text}</p>`;

/** Renders an object of values by label. Empty values are left out. */
export const renderFacts = (valuesByLabel) => {
  const entries = Object.entries(valuesByLabel).filter(([, value]) => value);
  return html`<dl class="unbroken">
    ${entries.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
};

const getCellClass = (column) => column.isNumeric && 'numeric';

const renderHeaderCell = (column) =>
  html`<th class="${getCellClass(column)}" style="width: ${column.width ?? 'auto'}">${column.label}</th>`;

const renderCell = (column, row) => html`<td class="${getCellClass(column)}">${column.render(row)}</td>`;

/** Renders `rows` under a header that repeats on each page. A column is `{ label, render, width?, isNumeric? }`. */
export const renderTable = (columns, rows) =>
  html`<table>
    <thead>
      <tr>
        ${columns.map(renderHeaderCell)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${columns.map((column) => renderCell(column, row))}
          </tr>`,
      )}
    </tbody>
  </table>`;
