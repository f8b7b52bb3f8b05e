import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { computeDashboard, getFiguresQuery, HOUR_MS, PRIORITIES } from '@mendward/domain';
import fc from 'fast-check';
import { createReportPayload } from '../../dev/demo/companyDriver.mjs';
import { applyCommandBatch } from '../../functions/src/services/commandService.js';
import { createTestCompany } from '../support/testCompany.mjs';

const TIME_ZONE = 'Pacific/Auckland';
const OUTCOMES = ['repaired', 'duplicate', 'fixed_remotely'];
const dateFormat = new Intl.DateTimeFormat('sv', { timeZone: TIME_ZONE });

// Each returns a sender, a command type and a payload. Many are refused, depending on the ticket's state.
const ACTIONS = {
  report: ({ manager, machine, otherMachine }, ticket, variant) => [
    manager,
    'ticket.create',
    {
      ticketId: randomUUID(),
      machineId: [machine, otherMachine][variant % 2].id,
      priority: PRIORITIES[variant % 4],
      description: 'x'.repeat(20),
    },
  ],
  assign: ({ manager, technician }, { id, version }) => [
    manager,
    'ticket.assign',
    { ticketId: id, version, technicianId: technician.id },
  ],
  accept: ({ technician }, { id, version }) => [technician, 'job.accept', { ticketId: id, version }],
  travel: ({ technician }, { id }) => [technician, 'job.advance', { ticketId: id, toStatus: 'en_route' }],
  finish: ({ technician }, { id }, variant) => [
    technician,
    'report.submit',
    createReportPayload(id, { isWithoutVisit: true, outcome: OUTCOMES[variant % 3] }),
  ],
  confirm: ({ nurse }, { id }) => [nurse, 'ticket.confirm', { ticketId: id }],
  reopen: ({ nurse }, { id }) => [nurse, 'ticket.reportStillBroken', { ticketId: id, followUpTicketId: randomUUID() }],
  cancel: ({ manager }, { id }) => [manager, 'ticket.cancel', { ticketId: id }],
  reprioritize: ({ manager }, { id }, variant) => [
    manager,
    'ticket.changePriority',
    { ticketId: id, priority: PRIORITIES[variant % 4] },
  ],
};

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'assign', 'finish', 'report'),
  variant: fc.nat(11),
  ticketOffset: fc.nat(1),
  elapsedHours: fc.constantFrom(0.1, 1, 3, 11, 90),
  sendCount: fc.constantFrom(1, 1, 2),
});

const runSteps = async (company, steps) => {
  await company.reportFault(company.nurse, company.machine);
  for (const { action, variant, ticketOffset, elapsedHours, sendCount } of steps) {
    company.advanceClock(elapsedHours * HOUR_MS);
    const tickets = (await company.findRows('tickets')).sort((first, second) => second.createdAt - first.createdAt);
    const [sender, type, payload] = ACTIONS[action](company, tickets[ticketOffset] ?? tickets[0], variant);
    const command = company.buildCommand(sender, { type }, payload);
    for (let count = 0; count < sendCount; count += 1) await applyCommandBatch(company.services, sender.id, [command]);
    await company.runJob('closeResolvedTickets');
  }
};

// Written from the definitions, without the domain's own helpers.
const recountFigures = (allTickets, dates, now) => {
  const tickets = allTickets.filter(({ status, outcome }) => status !== 'cancelled' && outcome !== 'duplicate');
  const unfinished = tickets.filter(({ resolvedAt }) => resolvedAt === null);
  const resolved = tickets.filter(
    ({ resolvedAt }) => resolvedAt !== null && dates.includes(dateFormat.format(resolvedAt)),
  );
  const closed = resolved.filter(({ status }) => status === 'closed');
  const getMeanHours = (rows) =>
    rows.length === 0
      ? null
      : rows.reduce((sum, row) => sum + (row.resolvedAt - row.createdAt), 0) / rows.length / HOUR_MS;
  const countOn = (rows, field, date) => rows.filter((row) => dateFormat.format(row[field]) === date).length;
  const selectHospital = (rows, id) => rows.filter(({ hospitalId }) => hospitalId === id);

  return {
    openCount: unfinished.length,
    meanResolutionHours: getMeanHours(closed),
    sla: {
      metCount: resolved.filter(
        (ticket) =>
          ticket.resolvedAt <= ticket.slaDueAt && !allTickets.some((other) => other.previousTicketId === ticket.id),
      ).length,
      ticketCount: resolved.length + unfinished.filter(({ slaDueAt }) => slaDueAt < now).length,
      loweredCount: resolved.filter((ticket) => ticket.wasPriorityLowered).length,
    },
    days: dates.map((date) => ({
      date,
      openedCount: countOn(tickets, 'createdAt', date),
      resolvedCount: countOn(resolved, 'resolvedAt', date),
    })),
    hospitals: new Set(
      [...new Set([...unfinished, ...closed].map(({ hospitalId }) => hospitalId))].map((id) => ({
        id,
        openCount: selectHospital(unfinished, id).length,
        closedCount: selectHospital(closed, id).length,
        meanResolutionHours: getMeanHours(selectHospital(closed, id)),
      })),
    ),
  };
};

test('after any sequence of commands, repeats and refusals included, the dashboard equals a recount', async () => {
  let runsWithClosedTickets = 0;
  const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 70, size: 'max' }), async (steps) => {
    const company = await createTestCompany(undefined, { timeZone: TIME_ZONE });
    await runSteps(company, steps);

    const now = company.services.clock.now();
    const today = dateFormat.format(now);
    const tickets = await company.findRows('tickets');
    const figures = await company.services.database.findRows(getFiguresQuery(company.manager, today));
    const { openCount, meanResolutionHours, sla, days, hospitals } = computeDashboard(
      { figures, tickets },
      { now, today },
    );

    assert.deepEqual(
      { openCount, meanResolutionHours, sla, days, hospitals: new Set(hospitals) },
      recountFigures(
        tickets,
        days.map(({ date }) => date),
        now,
      ),
    );
    if (meanResolutionHours !== null) runsWithClosedTickets += 1;
  });

  await fc.assert(property, { seed: 2027, numRuns: 150 });
  assert.ok(runsWithClosedTickets > 75, `runsWithClosedTickets=${runsWithClosedTickets}`);
});
