import { getZonedDateTime, MINUTE_MS, OUTCOME_LABELS, PRIORITY_LABELS } from '@mendward/domain';
import { formatDuration, joinDetails } from '../../utils/format';
import { html } from '../../utils/html';
import { renderFacts, renderMultiline, renderNote, renderSection, renderTable } from './printLayout';
import { NOT_RECORDED, renderAddenda, renderReadings, renderServiceRecord, renderSignOff } from './serviceRecordLayout';

const PART_COLUMNS = [
  { label: 'Part', render: (part) => part.name },
  { label: 'Quantity', width: '33%', render: (part) => part.qty },
];

const renderParts = (parts) =>
  parts.length > 0 ? renderTable(PART_COLUMNS, parts) : renderNote('No parts were used.');

const renderPhoto = ({ dataUrl }, index) =>
  dataUrl
    ? html`<img class="photo" alt="Photo ${index + 1}" src="${dataUrl}" />`
    : renderNote(`Photo ${index + 1} has not been uploaded from the technician’s phone.`);

const renderReport = (report, photos, timeZone) => {
  const submittedText = getZonedDateTime(report.submittedAt, timeZone);
  return [
    renderSection(report.isLate ? 'Service reported after the job had moved on' : 'Service performed', [
      renderFacts({
        'Date of service': submittedText,
        'Serviced by': report.technicianName,
        Outcome: joinDetails(
          OUTCOME_LABELS[report.outcome],
          report.isWithoutVisit ? 'no visit' : `${formatDuration(report.minutesOnSite * MINUTE_MS)} on site`,
        ),
      }),
      html`<div class="spaced">${renderMultiline(report.workDone)}</div>`,
      renderAddenda(report, timeZone),
    ]),
    html`<div class="columns">
      <div>${renderSection('Test and inspection data', renderReadings(report.readings))}</div>
      <div>${renderSection('Parts used', renderParts(report.parts))}</div>
    </div>`,
    renderSection('Photos', photos.filter((photo) => photo.reportId === report.id).map(renderPhoto)),
    renderSignOff(report, submittedText),
  ];
};

// A hold's note describes the work up to that hold, which may have been another technician's.
const renderEarlierWork = (ticket, events, timeZone) => {
  const holdEvents = events.filter(
    ({ type, text, at }) => type === 'note' && text && ticket.holds.some((hold) => hold.startedAt === at),
  );
  const entries = holdEvents.map(({ at, actorName, summary, text }) => [
    renderNote(joinDetails(getZonedDateTime(at, timeZone), actorName, summary)),
    renderMultiline(text),
  ]);
  return entries.length > 0 && renderSection('Earlier work', entries);
};

/** Returns a repair's service record. `photos` are attachments with a `dataUrl`, which is null until uploaded. */
export const renderJobRecord = ({ ticket, machine, events, reports, photos }, printContext) => {
  const { timeZone } = printContext.organization;
  const orderedReports = [...reports].sort((first, second) => Number(first.isLate) - Number(second.isLate));
  const body = [
    ticket.followUpTicketId &&
      html`<p class="notice">After this service, the machine was reported as still broken.</p>`,
    renderSection(
      'Device',
      renderFacts({
        Name: machine.name,
        'Serial number': machine.serial || NOT_RECORDED,
        UDI: machine.udi || NOT_RECORDED,
        Hospital: ticket.hospital.name,
        Location: ticket.machine.location,
        'Asset tag': machine.assetTag,
      }),
    ),
    renderSection('Fault reported', [
      renderFacts({
        Received: getZonedDateTime(ticket.createdAt, timeZone),
        'Reported by': ticket.createdByName,
        Priority: joinDetails(PRIORITY_LABELS[ticket.priority], ticket.isHarmReported && 'possible patient harm'),
      }),
      html`<div class="spaced">${renderMultiline(ticket.description)}</div>`,
    ]),
    renderEarlierWork(ticket, events, timeZone),
    orderedReports.map((report) => renderReport(report, photos, timeZone)),
  ];
  const subtitle = joinDetails(`Ticket ${ticket.reference}`, machine.name);
  const isPending = reports.some((report) => report.isPending);
  return renderServiceRecord({ title: 'Service record', subtitle, isPending, body }, printContext);
};
