import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  changePriority,
  getAttentionItems,
  getCommandDefinition,
  getZonedDate,
  HOUR_MS,
  rankTechnicians,
} from '@mendward/domain';
import { createBusyCompany } from '../support/busyCompany.mjs';
import { createCompanyWithTicket, START_TIME } from '../support/testCompany.mjs';

test('a corrected priority recomputes the due time from creation', async () => {
  const { send, getTicket, advanceClock, manager, ticket } = await createCompanyWithTicket();
  advanceClock(2 * HOUR_MS);
  await send(manager, changePriority, { ticketId: ticket.id, priority: 'high' });
  assert.equal((await getTicket(ticket)).slaDueAt, START_TIME + 8 * HOUR_MS);
});

test('technicians are ranked by presence, region, job count and last service', () => {
  const createTechnician = (id, fields) => ({
    id,
    displayName: id,
    role: 'technician',
    active: true,
    regions: ['north'],
    awayUntil: null,
    ...fields,
  });
  const members = [
    createTechnician('away', { awayUntil: '2027-03-01' }),
    createTechnician('busy'),
    createTechnician('distant', { regions: ['south'] }),
    createTechnician('free'),
    createTechnician('last'),
    createTechnician('inactive', { active: false }),
  ];
  const ticket = { region: 'north', machine: { recentServices: [{ technicianId: 'last' }] } };
  const ranked = rankTechnicians(ticket, {
    members,
    tickets: [{ status: 'accepted', technicianId: 'busy' }],
    today: '2027-03-01',
  });
  assert.deepEqual(
    ranked.map(({ id }) => id),
    ['last', 'free', 'busy', 'distant', 'away'],
  );
});

describe('"Needs attention"', () => {
  const hasItem = async ({ findRows, services }, kind) => {
    const [tickets, visits, machines, contracts, members] = await Promise.all(
      ['tickets', 'visits', 'machines', 'contracts', 'memberships'].map((name) => findRows(name)),
    );
    const now = services.clock.now();
    return getAttentionItems(
      { tickets, visits, machines, contracts, members },
      { now, today: getZonedDate(now, 'UTC') },
    ).some((item) => item.kind === kind);
  };

  // Each step is a sender, a command type, and what differs from that type's valid payload.
  const runStep = (company, [senderName, type, getOverrides]) =>
    company.send(company[senderName], getCommandDefinition(type), {
      ...company.validPayloads[type],
      ...getOverrides?.(company),
    });

  const CASES = {
    unacceptedCritical: {
      cause: ['nurse', 'ticket.add', () => ({ priority: 'critical' })],
      remedy: ['technician', 'job.accept'],
    },
    handedBack: {
      cause: ['technician', 'job.decline', ({ ticketIds }) => ({ ticketId: ticketIds.working })],
      remedy: ['manager', 'ticket.handOver'],
    },
    longHold: {
      remedy: ['manager', 'job.planReturnVisit', ({ services }) => ({ returnAt: services.clock.now() + HOUR_MS })],
    },
    rescheduleRequest: { remedy: ['manager', 'visit.answerRescheduleRequest'] },
    missedVisit: { remedy: ['technician', 'job.advance'] },
    provisionalMachine: {
      cause: ['nurse', 'ticket.createUnlisted'],
      remedy: [
        'manager',
        'machine.save',
        ({ validPayloads }) => ({ id: validPayloads['ticket.createUnlisted'].machineId }),
      ],
    },
    lateReport: {
      cause: ['secondTechnician', 'report.submit'],
      remedy: [
        'manager',
        'ticket.markReviewed',
        ({ ticketIds }) => ({ ticketId: ticketIds.working, reason: 'late_report' }),
      ],
    },
    contractEnding: {
      cause: ['manager', 'contract.save', () => ({ endDate: '2027-04-30' })],
      remedy: ['manager', 'contract.acknowledgeEnd'],
    },
  };

  for (const [kind, { cause, remedy }] of Object.entries(CASES)) {
    test(`lists ${kind} until ${remedy[1]}`, async () => {
      const company = await createBusyCompany();
      if (cause) await runStep(company, cause);
      assert.equal(await hasItem(company, kind), true);
      await runStep(company, remedy);
      assert.equal(await hasItem(company, kind), false);
    });
  }

  test('lists a harm flag even after its ticket is resolved', async () => {
    assert.equal(
      await hasItem(await createCompanyWithTicket({ isHarmReported: true, status: 'resolved' }), 'harm'),
      true,
    );
  });

  test('lists a ticket in its last hour', async () => {
    const company = await createCompanyWithTicket();
    company.advanceClock(23 * HOUR_MS);
    assert.equal(await hasItem(company, 'aboutToBreach'), true);
  });
});
