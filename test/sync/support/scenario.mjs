import { commentOnTicket, createTicket } from '@mendward/domain';
import { createCompanyWithTicket } from '../../support/testCompany.mjs';
import { createSimulation, SYNC_DURATION_MS } from './simulation.mjs';

/**
 * Starts a simulation of a company with one ticket in `status`, and a synced device for `company[memberName]`.
 * `prepare(company)` can add rows first. Returns the company's and the simulation's fields, and shorthands.
 */
export const startScenario = async (memberName, { status, prepare, seed, ...deviceOptions } = {}) => {
  const company = await createCompanyWithTicket({ status });
  await prepare?.(company);
  const startTime = company.services.clock.now() + 1000;
  const simulation = createSimulation(company.services.database.collections, { seed, startTime });
  const { server, waitFor } = simulation;
  const device = await simulation.addSyncedDevice(company[memberName], deviceOptions);
  const send = (definition, payload) => waitFor(device.session.sync.send(definition, payload));

  return {
    ...company,
    ...simulation,
    simulation,
    device,
    send,
    sendComment: (text) => send(commentOnTicket, { ticketId: company.ticket.id, text }),
    sendTicket: (fields) =>
      send(createTicket, {
        ticketId: simulation.createId(),
        machineId: company.machine.id,
        priority: 'normal',
        description: 'The screen stays black after switching on.',
        ...fields,
      }),
    waitForSync: () => simulation.runFor(SYNC_DURATION_MS),
    restartApp: () => waitFor(device.launch()),
    getShownRows: (collection) => device.session.sync.getRows(collection),
    getOutboxEntries: () => device.session.sync.outbox.getEntries(),
    getStoredKeys: (substring) => [...device.disk.values.keys()].filter((key) => key.includes(substring)),
    getServerComments: () => server.getRows('events').flatMap(({ type, text }) => (type === 'comment' ? [text] : [])),
  };
};
