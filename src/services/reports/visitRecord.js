import { getZonedDateTime, OUTCOME_LABELS } from '@mendward/domain';
import { joinDetails } from '../../utils/format';
import { html } from '../../utils/html';
import { renderFacts, renderMultiline, renderSection } from './printLayout';
import { NOT_RECORDED, renderAddenda, renderReadings, renderServiceRecord, renderSignOff } from './serviceRecordLayout';

const renderMachine = ({ machine, outcome, report }, timeZone) => {
  const facts = renderFacts({
    'Serial number': machine.serial || NOT_RECORDED,
    UDI: machine.udi || NOT_RECORDED,
    Location: machine.location || NOT_RECORDED,
    Result: report ? OUTCOME_LABELS[outcome] : joinDetails('Not serviced', OUTCOME_LABELS[outcome]),
    'Date of service': report && getZonedDateTime(report.submittedAt, timeZone),
    'Serviced by': report?.technicianName,
  });
  const work = report && [
    html`<div class="spaced">${renderMultiline(report.workDone)}</div>`,
    renderAddenda(report, timeZone),
    renderReadings(report.readings),
  ];
  const title = joinDetails(machine.name, machine.assetTag && `Tag ${machine.assetTag}`);
  return html`<div class="unbroken">${renderSection(title, [facts, work])}</div>`;
};

/** Returns a maintenance visit's service record, with an entry for each of `machines`. */
export const renderVisitRecord = ({ visit, machines, reportsByMachineId }, printContext) => {
  const { timeZone } = printContext.organization;
  const entries = machines.map((machine) => ({
    machine,
    outcome: visit.outcomes[machine.id],
    report: reportsByMachineId.get(machine.id),
  }));
  const isDone = visit.status === 'done';
  const body = [
    !isDone && html`<p class="notice">This visit is not finished, and the hospital has not signed for it.</p>`,
    renderSection(
      'Visit',
      renderFacts({
        'Due on': visit.roundDate,
        'Machines serviced': `${visit.servicedCount} of ${machines.length}`,
        Address: visit.hospital.address,
      }),
    ),
    entries.map((entry) => renderMachine(entry, timeZone)),
    isDone && renderSignOff(visit, getZonedDateTime(visit.finishedAt, timeZone)),
  ];
  const subtitle = joinDetails('Planned maintenance', visit.hospital.name);
  const isPending = visit.isPending || entries.some(({ report }) => report?.isPending);
  return renderServiceRecord({ title: 'Service record', subtitle, isPending, body }, printContext);
};
