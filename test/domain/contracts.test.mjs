import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  assignVisit,
  deleteMachine,
  finishVisit,
  getRoundDates,
  isContractEndingSoon,
  saveContract,
  setMachineRetired,
} from '@mendward/domain';
import { createTestCompany } from '../support/testCompany.mjs';

const listRoundDates = (visits) => visits.map((visit) => visit.roundDate);

describe('rounds', () => {
  test('month ends do not drift', () => {
    const dates = getRoundDates({ startDate: '2027-01-31', endDate: '2027-05-31', visitsPerYear: 12 });
    assert.deepEqual(dates, ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']);
  });

  test('a year has exactly visitsPerYear rounds', () => {
    for (let visitsPerYear = 0; visitsPerYear <= 12; visitsPerYear += 1) {
      assert.equal(
        new Set(getRoundDates({ startDate: '2027-01-01', endDate: '2027-12-31', visitsPerYear })).size,
        visitsPerYear,
      );
    }
  });
});

describe('planning', () => {
  test('no visit is planned in the past', async () => {
    const { addContract, getContractVisits } = await createTestCompany();
    const contract = await addContract({ startDate: '2026-10-01', endDate: '2027-09-30' });
    assert.deepEqual(listRoundDates(await getContractVisits(contract)), ['2027-04-01', '2027-07-01']);
  });

  test('a visit starts at 09:00 in the company’s time zone, summer and winter', async () => {
    const { addContract, getContractVisits } = await createTestCompany();
    const visits = await getContractVisits(await addContract());
    assert.deepEqual(
      [visits[0].plannedStart, visits[3].plannedStart],
      [Date.UTC(2027, 3, 1, 16), Date.UTC(2028, 0, 1, 17)],
    );
  });

  test('a round of 201 machines takes two visits', async () => {
    const { addContract, addMachine, getContractVisits, hospital, model } = await createTestCompany();
    const machines = await Promise.all(
      Array.from({ length: 201 }, () => addMachine({ hospitalId: hospital.id, modelId: model.id })),
    );
    const contract = await addContract({ visitsPerYear: 1, machineIds: machines.map(({ id }) => id) });
    assert.deepEqual(
      (await getContractVisits(contract)).map((visit) => visit.machines.length),
      [200, 1],
    );
  });

  test('an edit replans only the rounds that are not done', async () => {
    const { send, addContract, getContractVisits, manager, technician } = await createTestCompany();
    const contract = await addContract();
    const [{ id: visitId }] = await getContractVisits(contract);
    await send(manager, assignVisit, { visitId, technicianId: technician.id });
    await send(technician, finishVisit, { visitId, signatoryName: 'Nia' });
    await send(manager, saveContract, { ...contract, startDate: '2027-04-02', visitsPerYear: 2 });
    assert.deepEqual(listRoundDates(await getContractVisits(contract)), ['2027-04-01', '2027-10-02']);
  });

  test('an edit keeps the technician of a round that remains', async () => {
    const { send, addContract, getContractVisits, manager, technician } = await createTestCompany();
    const contract = await addContract();
    await send(manager, assignVisit, {
      visitId: (await getContractVisits(contract))[0].id,
      technicianId: technician.id,
    });
    await send(manager, saveContract, { ...contract, visitsPerYear: 2 });
    assert.equal((await getContractVisits(contract))[0].technicianId, technician.id);
  });

  test('a deleted machine is no longer due', async () => {
    const { send, addContract, getContractVisits, manager, machine } = await createTestCompany();
    const contract = await addContract();
    await send(manager, deleteMachine, machine);
    assert.deepEqual(await getContractVisits(contract), []);
  });

  test('a machine that returns to service is due again', async () => {
    const { send, addContract, getContractVisits, manager, machine } = await createTestCompany();
    const contract = await addContract({ visitsPerYear: 2 });
    await send(manager, setMachineRetired, { id: machine.id, isRetired: true });
    await send(manager, setMachineRetired, { id: machine.id, isRetired: false });
    assert.deepEqual(listRoundDates(await getContractVisits(contract)), ['2027-04-01', '2027-10-01']);
  });

  test('a contract cannot cover another hospital’s machine', async () => {
    const { addContract, otherMachine } = await createTestCompany();
    await assert.rejects(addContract({ machineIds: [otherMachine.id] }), /not_found/);
  });
});

describe('coverage', () => {
  for (const [endDate, expected] of [
    ['2027-03-01', { type: 'AMC', endDate: '2027-03-01' }],
    ['2027-02-28', null],
  ]) {
    test(`a ticket of 1 March ${expected ? 'records' : 'ignores'} a contract that ends on ${endDate}`, async () => {
      const { addContract, reportFault, nurse, machine } = await createTestCompany();
      await addContract({ startDate: '2026-03-01', endDate });
      assert.deepEqual((await reportFault(nurse, machine)).coverage, expected);
    });
  }

  test('a contract is ending soon from 60 days before its last day', () => {
    const contract = { startDate: '2026-01-01', endDate: '2027-04-30' };
    assert.deepEqual(
      ['2027-02-28', '2027-03-01', '2027-05-01'].map((today) => isContractEndingSoon(contract, today)),
      [false, true, false],
    );
  });
});
