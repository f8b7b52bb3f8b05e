import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  createTicket,
  deleteHospital,
  deleteMachine,
  deleteModel,
  moveMachine,
  saveHospital,
  saveModel,
  setMachineRetired,
} from '@mendward/domain';
import { createCompanyWithTicket, createTestCompany } from '../support/testCompany.mjs';

describe('deleting a hospital', () => {
  test('is refused while it has an open ticket', async () => {
    const { trySend, manager, hospital } = await createCompanyWithTicket();
    assert.equal((await trySend(manager, deleteHospital, hospital)).code, 'has_open_tickets');
  });

  test('archives its machines, contracts and planned visits', async () => {
    const { send, addContract, findRows, manager, hospital } = await createTestCompany();
    await addContract();
    await send(manager, deleteHospital, hospital);
    const rowLists = await Promise.all(
      ['machines', 'contracts', 'visits'].map((name) => findRows(name, ['hospitalId', '==', hospital.id])),
    );
    assert.deepEqual(
      rowLists.map((rows) => rows.map((row) => row.isArchived)),
      [[true], [true], [true, true, true, true]],
    );
  });

  test('deactivates its staff only', async () => {
    const { send, findRows, manager, nurse, hospital } = await createTestCompany();
    await send(manager, deleteHospital, hospital);
    assert.deepEqual(
      (await findRows('memberships', ['active', '==', false])).map(({ id }) => id),
      [nurse.id],
    );
  });
});

describe('copies', () => {
  test('a hospital edit reaches its unfinished tickets', async () => {
    const { send, getTicket, manager, hospital, ticket } = await createCompanyWithTicket();
    await send(manager, saveHospital, { ...hospital, name: 'Renamed', regionName: 'South' });
    const { hospital: copy, region } = await getTicket(ticket);
    assert.deepEqual([copy.name, region], ['Renamed', 'south']);
  });

  test('a finished ticket keeps the hospital as it was', async () => {
    const { send, getTicket, manager, hospital, ticket } = await createCompanyWithTicket({ status: 'resolved' });
    await send(manager, saveHospital, { ...hospital, name: 'Renamed' });
    assert.equal((await getTicket(ticket)).hospital.name, 'North General');
  });

  test('a model edit reaches unfinished tickets through their machines', async () => {
    const { send, getTicket, manager, model, ticket } = await createCompanyWithTicket();
    await send(manager, saveModel, { ...model, modelName: 'Flowline 400' });
    assert.equal((await getTicket(ticket)).machine.name, 'Corvane Flowline 400');
  });
});

describe('machines', () => {
  const getMovePayload = ({ machine, otherHospital }) => ({
    id: machine.id,
    newId: randomUUID(),
    hospitalId: otherHospital.id,
  });

  test('a moved machine keeps its label code and none of its history', async () => {
    const company = await createCompanyWithTicket({ status: 'resolved' });
    const payload = getMovePayload(company);
    await company.send(company.manager, moveMachine, payload);
    const [{ labelCode, recentServices, location }] = await company.findRows('machines', ['id', '==', payload.newId]);
    assert.deepEqual(
      { labelCode, recentServices, location },
      { labelCode: company.machine.labelCode, recentServices: [], location: '' },
    );
  });

  for (const definition of [moveMachine, deleteMachine]) {
    test(`${definition.type} waits until the machine's work is finished`, async () => {
      const company = await createCompanyWithTicket();
      assert.equal(
        (await company.trySend(company.manager, definition, getMovePayload(company))).code,
        'has_open_tickets',
      );
    });
  }

  test('a retired machine takes no ticket', async () => {
    const { send, trySend, manager, nurse, machine } = await createTestCompany();
    await send(manager, setMachineRetired, { id: machine.id, isRetired: true });
    const payload = { ticketId: randomUUID(), machineId: machine.id, priority: 'low', description: 'x'.repeat(20) };
    assert.equal((await trySend(nurse, createTicket, payload)).code, 'machine_retired');
  });

  test('a retired machine stays retired when its ticket is resolved', async () => {
    const { send, advanceTo, getMachine, manager, technician, machine, ticket } = await createCompanyWithTicket();
    await send(manager, setMachineRetired, { id: machine.id, isRetired: true });
    await advanceTo(technician, ticket, 'resolved');
    assert.equal((await getMachine()).status, 'retired');
  });

  test('a model in use cannot be deleted', async () => {
    const { trySend, manager, model } = await createTestCompany();
    assert.equal((await trySend(manager, deleteModel, model)).code, 'model_in_use');
  });
});
