import assert from 'node:assert/strict';
import { getCommandDefinition, getCommandKey, getStandingQueries } from '@mendward/domain';

// The rules below are restated from the specification, so that they do not share a mistake with the domain.
const STATUS_ORDER = 'open assigned accepted en_route on_site in_progress resolved closed cancelled'.split(' ');
const LEGAL_PATH_PATTERN =
  /^open( assigned)?( cancelled| accepted( en_route( on_site( in_progress( resolved( closed)?)?)?)?)?)?$/;

const getStatusRank = (status) => STATUS_ORDER.indexOf(status);
const sortById = (rows) => [...rows].sort((first, second) => (first.id < second.id ? -1 : 1));

const selectStandingRows = (server, member, collection) =>
  new Set(
    getStandingQueries(member)
      .filter((query) => query.collection === collection)
      .flatMap(server.selectRows),
  );

/** Each stored command ran once, its text is on the server once unless it was refused, and a refusal was shown. */
export const assertAppliedOnceOrRefused = ({ server }, devices, ledger) => {
  for (const id of ledger.confirmedIds) assert.ok(ledger.storedById.has(id), `Confirmed but not stored: id=${id}`);

  const shownIds = devices.flatMap(({ session }) => session.sync.outbox.getEntries().map(({ command }) => command.id));
  const serverTexts = [
    ...server.getRows('tickets').map((ticket) => !ticket.previousTicketId && ticket.description),
    ...server.getRows('events').map((event) => event.text),
    ...server.getRows('reports').map((report) => report.workDone),
  ];
  const appliedTexts = [];

  for (const [id, { command }] of ledger.storedById) {
    const label = `type=${command.type} id=${id}`;
    const receipts = server.committedReceipts.filter(({ commandId }) => commandId === id);
    assert.equal(receipts.length, 1, `Command ran ${receipts.length} times: ${label}`);

    const wasShown = shownIds.includes(id) || ledger.acknowledgedRefusalIds.has(id);
    const { refusal } = receipts[0];
    assert.equal(wasShown, Boolean(refusal), `Wrong outcome shown: refusal=${refusal?.code} ${label}`);
    if (!refusal) appliedTexts.push(getCommandDefinition(command.type).getUserText?.(command.payload));
  }
  const selectUserTexts = (texts) => texts.filter((text) => text && text.startsWith('Text ')).sort();
  assert.deepEqual(selectUserTexts(serverTexts), [...new Set(selectUserTexts(appliedTexts))]);
};

/** The server ran each phone's commands in the order in which they were stored. */
export const assertAppliedInOrder = ({ server }, devices, ledger) => {
  for (const phone of devices.filter(({ platform }) => platform === 'phone')) {
    const isFromPhone = (id) => ledger.storedById.get(id).device === phone;
    const appliedIds = server.committedReceipts.map(({ commandId }) => commandId);
    assert.deepEqual(appliedIds.filter(isFromPhone), [...ledger.storedById.keys()].filter(isFromPhone));
  }
};

export const assertLegalHistories = ({ server, clock }) => {
  for (const ticket of server.getRows('tickets')) {
    const transitions = server
      .getRows('events')
      .filter((event) => event.ticketId === ticket.id && event.toStatus)
      .sort((first, second) => first.at - second.at || getStatusRank(first.toStatus) - getStatusRank(second.toStatus));
    const statuses = transitions.map((event) => event.toStatus);

    assert.match(statuses.join(' '), LEGAL_PATH_PATTERN);
    assert.deepEqual([...transitions.map((event) => event.fromStatus), ticket.status], [null, ...statuses]);
    assert.ok(transitions.at(-1).at <= clock.now, `Transition in the future: ticketId=${ticket.id}`);
  }
};

const recountMachineStatus = (tickets) => {
  const hasStatus = (...statuses) => tickets.some(({ status }) => statuses.includes(status));
  if (tickets.some(({ outcome }) => outcome === 'beyond_repair')) return 'retired';
  if (hasStatus('on_site', 'in_progress')) return 'under_service';
  return hasStatus('open', 'assigned', 'accepted', 'en_route') ? 'faulty' : 'operational';
};

export const assertMachineStatuses = ({ server }) => {
  for (const machine of server.getRows('machines')) {
    const tickets = server.getRows('tickets').filter(({ machineId }) => machineId === machine.id);
    assert.equal(machine.status, recountMachineStatus(tickets), `Wrong machine status: id=${machine.id}`);
  }
};

export const assertFigures = ({ server }) => {
  for (const { id: hospitalId } of server.getRows('hospitals')) {
    const tickets = server
      .getRows('tickets')
      .filter((row) => row.hospitalId === hospitalId && row.status !== 'cancelled' && row.outcome !== 'duplicate');
    const resolved = tickets.filter(({ status }) => ['resolved', 'closed'].includes(status));
    const closed = tickets.filter(({ status }) => status === 'closed');
    const expected = {
      opened: tickets.length,
      resolved: resolved.length,
      slaMet: resolved.filter((ticket) => ticket.resolvedAt <= ticket.slaDueAt && !ticket.followUpTicketId).length,
      lowered: resolved.filter((ticket) => ticket.wasPriorityLowered).length,
      closed: closed.length,
      closedResolutionMs: closed.reduce((total, ticket) => total + ticket.resolvedAt - ticket.createdAt, 0),
    };
    const sumFigure = (name) =>
      server.getRows('figures').reduce((total, { hospitals }) => total + (hospitals[hospitalId]?.[name] ?? 0), 0);
    assert.deepEqual(Object.fromEntries(Object.keys(expected).map((name) => [name, sumFigure(name)])), expected);
  }
};

export const assertFilesUploaded = ({ server, uploadedKeys }) => {
  for (const { id, uploadState, storageKey } of server.getRows('attachments')) {
    assert.ok(
      uploadState === 'uploaded' && uploadedKeys.has(storageKey),
      `Not uploaded: id=${id} state=${uploadState}`,
    );
  }
};

export const assertOnline = ({ member, session: { sync } }) =>
  assert.equal(sync.connectionStore.getState().status, 'online', `Not online: role=${member.role}`);

/** The device shows exactly the server's rows, and its outbox holds nothing but refusals. */
export const assertDeviceMatchesServer = ({ server }, { member, session: { sync } }) => {
  const queuedEntries = sync.outbox.getEntries().filter(({ refusal }) => !refusal);
  assert.deepEqual(queuedEntries, []);

  const queries = getStandingQueries(member).filter(({ collection }) => collection !== 'receipts');
  for (const collection of new Set(queries.map((query) => query.collection))) {
    const serverRows = selectStandingRows(server, member, collection);
    // Compared as JSON, which is how a saved row comes back.
    const [actual, expected] = [sync.getRows(collection), serverRows].map((rows) => JSON.stringify(sortById(rows)));
    if (actual !== expected) assert.deepEqual(JSON.parse(actual), JSON.parse(expected));
  }
};

/** A status that the server applied for this device never appears undone on it, whatever has arrived so far. */
export const assertNoRollback = ({ server }, device, sync, ledger) => {
  const { member } = device;
  const statusesByTicketId = new Map(sync.getRows('tickets').map(({ id, status }) => [id, status]));

  for (const { id, actorId, ticketId, toStatus } of server.getRows('events')) {
    const shownStatus = statusesByTicketId.get(ticketId);
    if (actorId !== member.id || getStatusRank(shownStatus) >= getStatusRank(toStatus)) continue;

    // An addition to a ticket that was finished meanwhile opens a new one, which the device could not foresee.
    if (toStatus === 'open' && ledger.storedById.has(ticketId)) continue;

    const isFromDevice = [...ledger.storedById].some(
      ([commandId, stored]) => stored.device === device && id.startsWith(getCommandKey(member.id, commandId)),
    );
    const [ticket] = server.selectRows({ collection: 'tickets', id: ticketId });
    const wasHandedOver = member.role === 'technician' && ticket.previousTechnicianIds.length > 0;
    // A finished ticket leaves the device once enough newer ones have changed.
    const hasLeftQueries = shownStatus === undefined && !selectStandingRows(server, member, 'tickets').has(ticket);
    assert.ok(
      !isFromDevice || wasHandedOver || hasLeftQueries,
      `Rolled back: role=${member.role} ticketId=${ticketId} applied=${toStatus} shown=${shownStatus}`,
    );
  }
};
