import { DetailPage, Stack } from '../../components/common';
import { AssignButton } from '../../components/dispatch/AssignButton';
import { CancelTicketButton } from '../../components/tickets/CancelTicketButton';
import { getStatusSentence } from '../../components/tickets/statusSentence';
import { HospitalContact, TechnicianContact } from '../../components/tickets/TicketContacts';
import { TicketPage } from '../../components/tickets/TicketPage';

export const ManagerTicketScreen = ({ route }) => (
  <DetailPage title="Ticket" collection="tickets" id={route.params.id}>
    {(ticket) => (
      <TicketPage
        ticket={ticket}
        headline={getStatusSentence(ticket)}
        moreActions={<CancelTicketButton ticket={ticket} />}
        footer={ticket.status === 'open' && <AssignButton ticket={ticket} />}
      >
        <Stack gap="sm">
          <HospitalContact hospital={ticket.hospital} />
          <TechnicianContact technician={ticket.technician} />
        </Stack>
      </TicketPage>
    )}
  </DetailPage>
);
