import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  createPing,
  estimateMinutes,
  getDistanceKm,
  getTicketEta,
  handOverTicket,
  MINUTE_MS,
  reportLocationOff,
  updateOrganization,
} from '@mendward/domain';
import { createCompanyWithTicket, START_TIME } from '../support/testCompany.mjs';

const OAKLAND = { lat: 37.8044, lng: -122.2712 };
const CIVIC_CENTER = { lat: 37.7793, lng: -122.4193 };
const ORIGIN = { lat: 0, lng: 0 };
const KM_PER_DEGREE = 111.195;

const estimateForKm = (distanceKm, trafficFactor) =>
  estimateMinutes(ORIGIN, { lat: distanceKm / KM_PER_DEGREE, lng: 0 }, trafficFactor);

const startTrip = async () => {
  const company = await createCompanyWithTicket({ status: 'en_route' });
  const { database, clock } = company.services;
  const ticketId = company.ticket.id;
  const readTicket = () => company.getTicket(company.ticket);

  return {
    ...company,
    readTicket,
    readEta: async () => getTicketEta(await readTicket(), clock.now()),
    addPing: async (position) => {
      const ping = createPing(randomUUID(), await readTicket(), { ...position, at: clock.now() });
      await database.runTransaction(async (transaction) => transaction.setRow('locationPings', ping));
    },
    requestEta: (member = company.technician) => company.call(member, 'requestEta', { ticketId }),
    reportOff: (member = company.technician, at) => company.send(member, reportLocationOff, { ticketId }, at),
    handOver: async () => {
      const { version } = await readTicket();
      const technicianId = company.secondTechnician.id;
      await company.send(company.manager, handOverTicket, { ticketId, technicianId, version });
    },
  };
};

const startTripWithEta = async () => {
  const trip = await startTrip();
  await trip.addPing(OAKLAND);
  await trip.requestEta();
  return trip;
};

describe('the estimator', () => {
  test('measures London to Paris as 344 km', () => {
    assert.equal(Math.round(getDistanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 })), 344);
  });

  test('measures the short way across the antimeridian', () => {
    assert.equal(Math.round(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })), 111);
  });

  test('assumes a higher speed for a longer trip', () => {
    assert.deepEqual(
      [0, 1, 10].map((distanceKm) => Math.round(estimateForKm(distanceKm))),
      [0, 6, 24],
    );
  });

  test('never assumes more than 65 km/h', () => {
    assert.equal(Math.round(estimateForKm(260)), 240);
  });

  test('scales with the traffic factor', () => {
    assert.equal(estimateForKm(10, 2), 2 * estimateForKm(10));
  });
});

describe('requestEta', () => {
  test('estimates from the latest ping', async () => {
    const trip = await startTripWithEta();
    trip.advanceClock(MINUTE_MS);
    await trip.addPing(CIVIC_CENTER);
    await trip.requestEta();
    assert.equal((await trip.readTicket()).etaMinutes, 12);
  });

  test('writes the ETA on the ticket, with no position and no new version', async () => {
    const trip = await startTripWithEta();
    assert.deepEqual(await trip.readTicket(), {
      ...trip.ticket,
      etaMinutes: 32,
      etaAt: START_TIME,
      locationOffBy: null,
    });
  });

  test('applies the organization’s traffic factor', async () => {
    const trip = await startTrip();
    const organization = await trip.services.database.getRow('organizations', trip.admin.orgId);
    await trip.send(trip.admin, updateOrganization, { ...organization, trafficFactor: 1.5 });
    await trip.addPing(OAKLAND);
    assert.deepEqual(await trip.requestEta(), { etaMinutes: 48 });
  });

  test('refuses a ping that is more than 2 minutes old', async () => {
    const trip = await startTrip();
    await trip.addPing(OAKLAND);
    trip.advanceClock(2 * MINUTE_MS + 1);
    assert.equal((await trip.requestEta()).refusal.code, 'no_recent_ping');
  });

  test('refuses everyone but the ticket’s technician', async () => {
    const trip = await startTrip();
    await trip.addPing(OAKLAND);
    const replies = await Promise.all([trip.secondTechnician, trip.nurse, trip.manager].map(trip.requestEta));
    assert.deepEqual(
      replies.map(({ refusal }) => refusal.code),
      ['not_found', 'no_access', 'no_access'],
    );
  });

  test('writes nothing after arrival', async () => {
    const trip = await startTripWithEta();
    await trip.advanceTo(trip.technician, trip.ticket, 'on_site');
    await trip.requestEta();
    assert.equal((await trip.readTicket()).etaMinutes, null);
  });

  test('ignores the previous technician’s pings after a handover', async () => {
    const trip = await startTripWithEta();
    await trip.handOver();
    assert.equal((await trip.requestEta(trip.secondTechnician)).refusal.code, 'no_recent_ping');
  });
});

describe('the ETA that staff see', () => {
  test('counts down between estimates', async () => {
    const trip = await startTripWithEta();
    trip.advanceClock(2 * MINUTE_MS);
    assert.deepEqual(await trip.readEta(), {
      state: 'live',
      arrivalAt: START_TIME + 32 * MINUTE_MS,
      minutesLeft: 30,
      estimatedAt: START_TIME,
    });
  });

  test('is stale after 5 minutes', async () => {
    const trip = await startTripWithEta();
    trip.advanceClock(5 * MINUTE_MS + 1);
    assert.equal((await trip.readEta()).state, 'stale');
  });

  test('is unavailable when no ping comes within 5 minutes', async () => {
    const trip = await startTrip();
    trip.advanceClock(5 * MINUTE_MS + 1);
    assert.deepEqual(await trip.readEta(), { state: 'unavailable', reason: 'no_ping' });
  });

  test('is unavailable for a hospital with no position', async () => {
    const trip = await startTrip();
    const openTicket = await trip.reportFault(trip.otherNurse, trip.otherMachine);
    const ticket = await trip.advanceTo(trip.southTechnician, openTicket, 'en_route');
    assert.deepEqual(getTicketEta(ticket, START_TIME), { state: 'unavailable', reason: 'no_hospital_position' });
  });

  test('is unavailable once location is reported off', async () => {
    const trip = await startTripWithEta();
    await trip.reportOff();
    assert.deepEqual(await trip.readEta(), { state: 'unavailable', reason: 'location_off' });
  });

  test('survives a report that is older than the estimate', async () => {
    const trip = await startTripWithEta();
    await trip.reportOff(trip.technician, START_TIME - 1);
    assert.equal((await trip.readEta()).state, 'live');
  });

  test('survives a report from another technician', async () => {
    const trip = await startTripWithEta();
    await trip.reportOff(trip.secondTechnician);
    assert.equal((await trip.readEta()).state, 'live');
  });

  test('drops the previous technician’s estimate at a handover', async () => {
    const trip = await startTripWithEta();
    await trip.handOver();
    assert.deepEqual(await trip.readEta(), { state: 'pending' });
  });

  test('drops the previous technician’s report at a handover', async () => {
    const trip = await startTrip();
    await trip.reportOff();
    await trip.handOver();
    assert.deepEqual(await trip.readEta(), { state: 'pending' });
  });
});
