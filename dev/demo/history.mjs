import { randomUUID } from 'node:crypto';
import {
  assignVisit,
  coversRegion,
  DAY_MS,
  finishVisit,
  getZonedDate,
  HOUR_MS,
  logDiagnosis,
  MINUTE_MS,
  recordMaintenance,
  SLA_HOURS,
} from '@mendward/domain';
import sharp from 'sharp';
import { SCHEDULED_JOBS } from '../../functions/src/cron/index.js';
import { getZonedTime } from '../../functions/src/services/timeZoneService.js';

const PRIORITY_MIX = ['low', 'normal', 'normal', 'normal', 'high', 'high', 'critical'];

const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="100">
  <path d="M30 80q25-95 30-30t35-35q-15 90 25 35t30 10 35-15 25 15 60-20" fill="none" stroke="#0f172a" stroke-width="3"/>
</svg>`;
const signature = `data:image/png;base64,${(await sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer()).toString('base64')}`;

/** Returns `hour` o'clock on the company's day that contains `timestamp`. */
export const getHourOfDay = ({ timeZone }, timestamp, hour) =>
  getZonedTime(getZonedDate(timestamp, timeZone), timeZone, hour);

const createLeakageReading = (random) => ({
  name: 'Earth leakage',
  value: String(random.getInteger(40, 220)),
  unit: 'µA',
  isPass: true,
});

/** Reports a typical fault of `machine`, and returns the ticket with the report that would resolve it. */
export const reportTypicalFault = async (company, random, machine, fields) => {
  const [description, workDone, partName] = random.pickOne(machine.faults);
  const priority = fields?.priority ?? random.pickOne(PRIORITY_MIX);
  const reporter = company.findNurse(machine) ?? company.manager;
  const ticket = await company.reportFault(reporter, machine, {
    description,
    priority,
    isMachineUsable: SLA_HOURS[priority] >= 24,
    ...fields,
  });
  const report = {
    workDone,
    parts: [{ name: partName, qty: 1 }],
    readings: [createLeakageReading(random)],
    signatoryName: ticket.hospital.contactName,
    signature,
  };
  return { ticket, report };
};

const addPastRepair = async (company, random) => {
  const { clock } = company.services;
  const { ticket, report } = await reportTypicalFault(company, random, random.pickOne(company.machines));
  const technician = random.pickOne(company.technicians.filter((member) => coversRegion(member, ticket.region)));
  const minutesOnSite = random.getInteger(25, 120);
  const minutesBeforeStatus = {
    accepted: random.getInteger(2, 14),
    en_route: random.getInteger(5, Math.min(SLA_HOURS[ticket.priority], 8) * 48),
    in_progress: random.getInteger(15, 50),
    resolved: minutesOnSite,
  };

  for (const [status, minutes] of Object.entries(minutesBeforeStatus)) {
    clock.time += minutes * MINUTE_MS;
    await company.advanceTo(technician, ticket, status, { ...report, minutesOnSite });
  }
  clock.time += HOUR_MS;
  const nurse = company.findNurse(ticket);
  if (nurse) await company.advanceTo(nurse, ticket, 'closed');
};

const addSelfDiagnosis = async (company, random) => {
  const guide = random.pickOne(await company.findRows('guides'));
  const machine = random.pickOne(
    company.machines.filter((other) => other.modelId === guide.modelId && company.findNurse(other)),
  );
  const answers = [{ text: guide.steps[0].text, answer: true }];
  await company.send(company.findNurse(machine), logDiagnosis, {
    id: randomUUID(),
    machineId: machine.id,
    answers,
    resolved: true,
  });
};

/** Adds finished repairs, up to three a day, that were reported between `startTime` and `endTime`. */
export const addRepairHistory = async (company, random, startTime, endTime) => {
  for (let dayStart = startTime; dayStart < endTime; dayStart += DAY_MS) {
    company.services.clock.time = dayStart;
    await SCHEDULED_JOBS.closeResolvedTickets.run(company.services);
    for (let remaining = random.getInteger(0, 3); remaining > 0; remaining -= 1) {
      company.services.clock.time = getHourOfDay(company, dayStart, 7) + random.getInteger(0, 8 * 60) * MINUTE_MS;
      if (random.hasChance(0.15)) await addSelfDiagnosis(company, random);
      await addPastRepair(company, random);
    }
  }
};

/** Assigns every maintenance visit, and carries out those planned before `endTime`. */
export const addMaintenanceHistory = async (company, random, endTime) => {
  const { send, manager, services } = company;
  for (const visit of await company.findRows('visits', ['ticketId', '==', null])) {
    const technician = company.technicians.find((member) => coversRegion(member, visit.region));
    services.clock.time = visit.createdAt;
    await send(manager, assignVisit, { visitId: visit.id, technicianId: technician.id });
    if (visit.plannedStart >= endTime) continue;

    services.clock.time = visit.plannedStart;
    for (const { id: machineId } of visit.machines) {
      services.clock.time += 4 * MINUTE_MS;
      const outcome = random.hasChance(0.06) ? 'not_available' : 'passed';
      await send(technician, recordMaintenance, {
        visitId: visit.id,
        machineId,
        reportId: randomUUID(),
        outcome,
        readings: [createLeakageReading(random)],
      });
    }
    await send(technician, finishVisit, { visitId: visit.id, signatoryName: visit.hospital.contactName, signature });
  }
};
