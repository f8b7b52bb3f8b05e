import { assignTicket, DAY_MS, holdJob, HOUR_MS, MINUTE_MS } from '@mendward/domain';
import { getHourOfDay, reportTypicalFault } from './history.mjs';

const OPEN_TICKETS = [
  {
    machineIndex: 4,
    hoursAgo: 30,
    priority: 'normal',
    technicianIndex: 2,
    statuses: ['accepted', 'en_route', 'in_progress'],
    isOnHold: true,
  },
  {
    machineIndex: 7,
    hoursAgo: 7,
    priority: 'normal',
    technicianIndex: 0,
    statuses: ['accepted', 'en_route', 'in_progress', 'resolved'],
  },
  { machineIndex: 192, hoursAgo: 5, priority: 'low' },
  { machineIndex: 150, hoursAgo: 4, priority: 'normal', technicianIndex: 0, statuses: [] },
  {
    machineIndex: 91,
    hoursAgo: 3,
    priority: 'high',
    technicianIndex: 1,
    statuses: ['accepted', 'en_route', 'in_progress'],
    isHarmReported: true,
  },
  { machineIndex: 6, hoursAgo: 1, priority: 'high', technicianIndex: 0, statuses: ['accepted'] },
  { machineIndex: 153, hoursAgo: 0.15, priority: 'critical' },
];

const STEP_DURATION_MS = 22 * MINUTE_MS;

/** Adds tickets in every stage, so that each role has something to do. */
export const addOpenWork = async (company, random, now) => {
  const {
    send,
    manager,
    services: { clock },
  } = company;

  for (const { machineIndex, hoursAgo, technicianIndex, statuses, isOnHold, ...fields } of OPEN_TICKETS) {
    clock.time = now - hoursAgo * HOUR_MS;
    const { ticket, report } = await reportTypicalFault(company, random, company.machines[machineIndex], fields);
    const technician = company.technicians[technicianIndex];
    if (!technician) continue;

    clock.time += 5 * MINUTE_MS;
    await send(manager, assignTicket, { ticketId: ticket.id, technicianId: technician.id, version: ticket.version });
    for (const status of statuses) {
      clock.time += STEP_DURATION_MS;
      await company.advanceTo(technician, ticket, status, { ...report, minutesOnSite: STEP_DURATION_MS / MINUTE_MS });
    }
    if (isOnHold) {
      const note = 'Traced the fault to the therapy cable. A new one is on order.';
      await send(technician, holdJob, {
        ticketId: ticket.id,
        reason: 'part',
        note,
        returnAt: getHourOfDay(company, now + DAY_MS, 10),
      });
    }
  }
};
