import { html } from '../../utils/html';

/** Returns the sentence that names a document's IANA `timeZone`. */
export const describeTimeZone = (timeZone) => `Dates and times are in the ${timeZone.replaceAll('_', ' ')} time zone.`;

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
