import { compareEvents, getTicketDetailQueries } from '@mendward/domain';
import { useLiveQuery } from './useRows';
import { useMember } from './useSession';

const compareAttachments = (first, second) => first.createdAt - second.createdAt || first.index - second.index;

/** Returns a ticket's timeline as a source, with its attachments and service reports in order. */
export const useTicketDetails = (ticketId) => {
  const queries = getTicketDetailQueries(useMember(), ticketId);
  const events = useLiveQuery(queries.events);
  return {
    events: { ...events, rows: events.rows.filter((event) => !event.isSkipped).sort(compareEvents) },
    attachments: [...useLiveQuery(queries.attachments).rows].sort(compareAttachments),
    reports: [...useLiveQuery(queries.reports).rows].sort((first, second) => second.submittedAt - first.submittedAt),
  };
};
