import { isDeepStrictEqual } from 'node:util';
import { getFigureContributions, getZonedDate } from '@mendward/domain';

// More shards allow more writes per second, and cost the dashboard more reads.
const SHARD_COUNT = 4;

// The dates are stored, so that a later change is subtracted from the same day even if the time zone has changed.
const stampDates = async (store, { id, orgId }) => {
  const [ticket, { timeZone }] = await Promise.all([store.getRow('tickets', id), store.getRow('organizations', orgId)]);
  const stampedTicket = {
    ...ticket,
    createdDate: ticket.createdDate ?? getZonedDate(ticket.createdAt, timeZone),
    resolvedDate:
      ticket.resolvedDate ?? (ticket.resolvedAt === null ? null : getZonedDate(ticket.resolvedAt, timeZone)),
  };
  store.setRow('tickets', stampedTicket);
  return stampedTicket;
};

const incrementFigures = (store, { id, orgId, hospitalId }, contributions, sign) => {
  const shard = parseInt(id.at(-1), 16) % SHARD_COUNT;
  for (const { date, counts } of contributions) {
    const amounts = Object.fromEntries(Object.entries(counts).map(([name, count]) => [name, sign * count]));
    store.incrementRow(
      'figures',
      { id: `${orgId}_${date}_${shard}`, orgId, date },
      { hospitals: { [hospitalId]: amounts } },
    );
  }
};

const updateFigures = async ({ before, after }, { store }) => {
  const previousContributions = before ? getFigureContributions(before) : [];
  if (isDeepStrictEqual(previousContributions, getFigureContributions(after))) return;

  const ticket = await stampDates(store, after);
  incrementFigures(store, ticket, previousContributions, -1);
  incrementFigures(store, ticket, getFigureContributions(ticket), 1);
};

export const figureEffects = [{ collection: 'tickets', run: updateFigures }];
