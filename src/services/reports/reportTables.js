import { HOUR_MS, MINUTE_MS, OUTCOME_LABELS, PRIORITY_LABELS, TICKET_STATUS_LABELS } from '@mendward/domain';
import { formatDuration, formatHours, joinDetails } from '../../utils/format';
import { html } from '../../utils/html';
import { renderNote, renderTable } from './printLayout';
import { formatUptime, REPORT_FIGURES } from './reportFigures';

const MAX_EXCERPT_LENGTH = 160;

const getExcerpt = (text) => {
  const characters = [...text];
  return characters.length > MAX_EXCERPT_LENGTH ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…` : text;
};

const formatSerial = (machine) => machine.serial && `SN ${machine.serial}`;
const formatElapsed = (job, timestamp) =>
  formatHours(timestamp === null ? null : (timestamp - job.createdAt) / HOUR_MS);

const renderWork = ({ description, report }) => [
  getExcerpt(description),
  report && renderNote(getExcerpt(report.workDone)),
  report?.addenda.map(({ text }) => renderNote(`Correction: ${getExcerpt(text)}`)),
];

const renderResult = (job) => [
  job.followUpTicketId ? 'Still broken' : (OUTCOME_LABELS[job.outcome] ?? TICKET_STATUS_LABELS[job.status]),
  renderNote(joinDetails(job.technicianName, job.status === 'resolved' && 'not yet closed')),
];

const renderSla = ({ isSlaMet, resolvedAt, slaDueAt }) => {
  if (isSlaMet === null) return '–';
  if (isSlaMet) return 'Met';
  const delayText = resolvedAt > slaDueAt && `by ${formatDuration(Math.max(MINUTE_MS, resolvedAt - slaDueAt))}`;
  return [html`<span class="danger">Missed</span>`, renderNote(delayText)];
};

export const renderHospitalTable = (hospitalSummaries) => {
  const figureColumns = REPORT_FIGURES.filter((figure) => figure.getShortBasis).map((figure) => ({
    label: figure.label,
    isNumeric: true,
    render: (summary) => [figure.getValue(summary), renderNote(figure.getShortBasis(summary))],
  }));
  return renderTable(
    [{ label: 'Hospital', width: '20%', render: ({ name }) => name }, ...figureColumns],
    hospitalSummaries,
  );
};

export const renderMachineTable = (machines, showsHospital) =>
  renderTable(
    [
      { label: 'Machine', render: (machine) => machine.name },
      { label: 'Serial number', width: '15%', render: (machine) => machine.serial },
      {
        label: 'Location',
        width: showsHospital ? '34%' : '24%',
        render: (machine) => joinDetails(showsHospital && machine.hospital.name, machine.location),
      },
      { label: 'Tickets', width: '8%', isNumeric: true, render: (machine) => machine.ticketCount },
      {
        label: 'Downtime',
        width: '10%',
        isNumeric: true,
        render: (machine) => formatHours(machine.downtimeMs / HOUR_MS),
      },
      { label: 'Uptime', width: '8%', isNumeric: true, render: formatUptime },
    ],
    machines,
  );

export const renderPartTable = (parts) =>
  renderTable(
    [
      { label: 'Part', render: (part) => part.name },
      { label: 'Jobs', width: '10%', isNumeric: true, render: (part) => part.jobCount },
      { label: 'Quantity', width: '10%', isNumeric: true, render: (part) => part.quantity },
    ],
    parts,
  );

export const renderJobTable = (jobs, showsHospital) =>
  renderTable(
    [
      {
        label: 'Ticket',
        width: '15%',
        render: (job) => [
          html`<b>${job.reference}</b>`,
          renderNote(job.createdLocalTime),
          renderNote(joinDetails(PRIORITY_LABELS[job.priority], job.wasPriorityLowered && 'lowered')),
        ],
      },
      {
        label: 'Machine',
        width: '19%',
        render: ({ machine, hospital }) => [
          machine.name,
          renderNote(formatSerial(machine)),
          renderNote(showsHospital ? hospital.name : machine.location),
        ],
      },
      { label: 'Problem and work done', render: renderWork },
      { label: 'Result', width: '13%', render: renderResult },
      { label: 'On site after', width: '7.5%', isNumeric: true, render: (job) => formatElapsed(job, job.arrivedAt) },
      { label: 'Resolved after', width: '9%', isNumeric: true, render: (job) => formatElapsed(job, job.resolvedAt) },
      { label: 'SLA', width: '8%', isNumeric: true, render: renderSla },
    ],
    jobs,
  );
