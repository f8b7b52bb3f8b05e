import { getZonedDateTime } from '@mendward/domain';
import { html } from '../../utils/html';
import { renderLetterhead } from './letterhead';
import { describeTimeZone, renderMultiline, renderNote, renderSection, renderTable } from './printLayout';

export const NOT_RECORDED = 'Not recorded';

const STYLES = html`<style>
  .photo {
    display: inline-block;
    max-width: 32%;
    max-height: 105pt;
    margin: 0 1% 6pt 0;
    border-radius: 4pt;
    vertical-align: top;
  }
  .signature {
    display: block;
    max-width: 200pt;
    max-height: 45pt;
  }
  .columns {
    display: grid;
    grid-template-columns: 2fr 1fr;
    gap: 24pt;
  }
  .spaced {
    margin-top: 6pt;
  }
</style>`;

const READING_COLUMNS = [
  { label: 'Test', render: (reading) => reading.name },
  { label: 'Reading', width: '33%', render: ({ value, unit }) => `${value} ${unit}` },
  { label: 'Result', width: '33%', render: ({ isPass }) => (isPass ? 'Pass' : html`<span class="danger">Fail</span>`) },
];

export const renderReadings = (readings) =>
  html`<div class="spaced">
    ${readings.length > 0 ? renderTable(READING_COLUMNS, readings) : renderNote('No readings were recorded.')}
  </div>`;

export const renderAddenda = (report, timeZone) =>
  report.addenda.map(
    ({ text, at }) =>
      html`<p class="notice">Correction by ${report.technicianName}, ${getZonedDateTime(at, timeZone)}</p>
        ${renderMultiline(text)}`,
  );

export const renderSignOff = ({ signatoryName, signature }, signedText) =>
  html`<div class="unbroken">
    ${renderSection('For the hospital', [
      signature && html`<img class="signature" alt="Signature" src="${signature}" />`,
      html`<p><b>${signatoryName}</b></p>`,
      renderNote(
        signature ? `Signed ${signedText}` : `Named by the technician, ${signedText}. No signature was taken.`,
      ),
    ])}
  </div>`;

/** Returns a service record. `isPending` marks one that holds changes which the server does not have yet. */
export const renderServiceRecord = ({ title, subtitle, isPending, body }, { organization, colors, now }) =>
  renderLetterhead({
    organizationName: organization.name,
    title,
    subtitle,
    now,
    timeZone: organization.timeZone,
    colors,
    head: STYLES,
    body: [
      isPending && html`<p class="notice">Provisional copy: it holds changes that the office has not received yet.</p>`,
      body,
      html`<footer class="quiet">
        This is a record of the service as the technician reported it. It is not a certificate of calibration, safety or
        regulatory compliance. ${describeTimeZone(organization.timeZone)}
      </footer>`,
    ],
  });
