import { confirmTicket } from '@mendward/domain';
import Check from 'lucide-react-native/icons/check';
import { Button, DetailPage } from '../../components/common';
import { CancelTicketButton } from '../../components/tickets/CancelTicketButton';
import { getStatusSentence } from '../../components/tickets/statusSentence';
import { TechnicianContact } from '../../components/tickets/TicketContacts';
import { TicketPage } from '../../components/tickets/TicketPage';
import { useSendCommand } from '../../hooks/useSession';

const ConfirmationButtons = ({ ticket }) => {
  const send = useSendCommand();
  return <Button icon={Check} label="Confirm" onPress={() => send(confirmTicket, { ticketId: ticket.id })} />;
};

export const StaffTicketScreen = ({ route }) => (
  <DetailPage title="Ticket" collection="tickets" id={route.params.id}>
    {(ticket) => (
      <TicketPage
        ticket={ticket}
        headline={getStatusSentence(ticket)}
        moreActions={<CancelTicketButton ticket={ticket} />}
        footer={ticket.status === 'resolved' && <ConfirmationButtons ticket={ticket} />}
      >
        <TechnicianContact technician={ticket.technician} />
      </TicketPage>
    )}
  </DetailPage>
);
