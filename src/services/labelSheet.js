import { getLabelLink } from '@mendward/domain';
import { encode } from 'uqr';
import { joinDetails } from '../utils/format';
import { html, renderPrintDocument } from '../utils/html';

// Level Q still decodes with a quarter of the code worn off. The standard requires a quiet zone of 4 modules.
// Scoring all 8 masks is nearly 90% of encoding, and for a label's link mask 2 decodes as reliably as the winner.
const QR_OPTIONS = { ecc: 'Q', border: 4, maskPattern: 2 };

const collator = new Intl.Collator(undefined, { numeric: true });

// Two columns of 88 mm fit both A4 and Letter. The cut line is solid, because dashes triple the size of the PDF.
const STYLES = html`<style>
  body {
    font-size: 0;
  }
  .cell {
    display: inline-block;
    width: 88mm;
    margin: 0 2mm 4mm;
    vertical-align: top;
    break-inside: avoid;
  }
  .caption {
    height: 4mm;
    overflow: hidden;
    font-size: 7pt;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  .label {
    display: flex;
    align-items: center;
    min-height: 40mm;
    border: 0.2mm solid;
    border-radius: 3mm;
  }
  svg {
    flex: none;
    width: 38mm;
    height: 38mm;
  }
  .details {
    min-width: 0;
    padding: 1mm 3mm 1mm 0;
    font-size: 8pt;
    overflow-wrap: anywhere;
  }
  p {
    margin: 1.5mm 0;
  }
  strong {
    font-size: 11pt;
  }
</style>`;

// One rectangle per run of dark modules, which is far less markup than one per module.
const createRowPath = (modules, rowIndex) => {
  const runs = [...modules.map(Number).join('').matchAll(/1+/g)];
  return runs.map((run) => `M${run.index} ${rowIndex}h${run[0].length}v1H${run.index}z`).join('');
};

const renderQrCode = (text) => {
  const { size, data } = encode(text, QR_OPTIONS);
  return html`<svg viewBox="0 0 ${size} ${size}"><path d="${data.map(createRowPath)}" /></svg>`;
};

const renderLabel = ({ machine, caption }, { name, onCallPhone }) =>
  html`<div class="cell">
    <div class="caption">${caption}</div>
    <div class="label">
      ${renderQrCode(getLabelLink(machine))}
      <div class="details">
        <p><strong>${machine.name}</strong></p>
        <p>${joinDetails(machine.serial && `SN ${machine.serial}`, machine.assetTag && `Tag ${machine.assetTag}`)}</p>
        <p>Not working? Scan with Mendward.</p>
        <p>${name}${onCallPhone && html`<br /><b>On call: ${onCallPhone}</b>`}</p>
      </div>
    </div>
  </div>`;

const compareLabels = (first, second) =>
  collator.compare(first.caption, second.caption) ||
  collator.compare(first.machine.name, second.machine.name) ||
  collator.compare(first.machine.serial, second.machine.serial);

/**
 * A task for `runInSlices` that returns the printable document of `machines`' labels, ordered by hospital, ward, name
 * and serial. The first two are a caption outside the cut line, because a label stays on a machine that moves.
 */
export function* renderLabelSheet({ machines, hospitalsById, organization }) {
  const labels = machines
    .map((machine) => {
      const caption = joinDetails(hospitalsById.get(machine.hospitalId)?.name, machine.location);
      return { machine, caption };
    })
    .sort(compareLabels);

  const body = [];
  for (const label of labels) {
    yield body.length / labels.length;
    body.push(renderLabel(label, organization));
  }
  return renderPrintDocument({ title: 'Machine labels', head: STYLES, body });
}
