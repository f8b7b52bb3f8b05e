import { isOverdue } from '@mendward/domain';
import { formatDay, formatTime, joinDetails } from '../../utils/format';
import { getTicketPills } from '../tickets/ticketPills';

const getTicketCell = ({ machine, reference, description }) => ({
  text: machine.name,
  detail: joinDetails(reference, description),
});

const createTable = (now, columns) => ({
  columns,
  rowNoun: 'ticket',
  getRouteName: () => 'Ticket',
  getTone: (ticket) => (isOverdue(ticket, now) && !ticket.isLocalOnly ? 'danger' : undefined),
});

export const createHistoryTable = (now) =>
  createTable(now, [
    { title: 'Ticket', flex: 6, getCell: getTicketCell },
    {
      title: 'Hospital',
      flex: 4.5,
      getCell: ({ hospital, machine }) => ({ text: hospital.name, detail: machine.location }),
    },
    { title: 'Technician', flex: 2.5, getCell: ({ technician }) => ({ text: technician?.name }) },
    {
      title: 'Reported',
      flex: 2.2,
      getCell: ({ createdAt }) => ({ text: formatDay(createdAt), detail: formatTime(createdAt) }),
    },
    { title: 'Status', flex: 5.5, getCell: (ticket) => ({ pills: getTicketPills(ticket, now) }) },
  ]);

/** Returns the Dispatch Board's table. `getExtraPill(ticket)` precedes a ticket's own pills. */
export const createQueueTable = (now, getExtraPill) =>
  createTable(now, [
    { title: 'Ticket', flex: 6.5, getCell: (ticket) => ({ ...getTicketCell(ticket), detailLineCount: 2 }) },
    {
      title: 'Hospital and technician',
      flex: 5,
      getCell: ({ hospital, technician }) => ({ text: hospital.name, detail: technician?.name ?? 'Unassigned' }),
    },
    {
      title: 'Status',
      flex: 5,
      getCell: (ticket) => ({ pills: [getExtraPill(ticket), ...getTicketPills(ticket, now)] }),
    },
  ]);
