import {
  AUTO_CLOSE_HOURS,
  confirmTicket,
  isAwaitingAcceptance,
  isUnfinished,
  reportStillBroken,
} from '@mendward/domain';
import Check from 'lucide-react-native/icons/check';
import { CommandButton, ConfirmButton, DetailPage, Row } from '../../components/common';
import { EtaCard } from '../../components/eta/EtaCard';
import { CancelTicketButton } from '../../components/tickets/CancelTicketButton';
import { OnCallNotice } from '../../components/tickets/OnCallNotice';
import { getStatusSentence } from '../../components/tickets/statusSentence';
import { TechnicianContact } from '../../components/tickets/TicketContacts';
import { TicketLinks } from '../../components/tickets/TicketLinks';
import { TicketPage } from '../../components/tickets/TicketPage';
import { useSendCommand } from '../../hooks/useSession';
import { createId } from '../../utils/createId';

const ConfirmationButtons = ({ ticket, navigation }) => {
  const send = useSendCommand();
  const reopenTicket = async () => {
    const followUpTicketId = createId();
    await send(reportStillBroken, { ticketId: ticket.id, followUpTicketId });
    navigation.replace('Ticket', { id: followUpTicketId });
  };

  return (
    <Row isWrapping>
      {ticket.outcome !== 'beyond_repair' && (
        <ConfirmButton
          label="Still broken"
          title="Is it still broken?"
          message="This ticket is closed, and a new one is opened for the same fault."
          confirmLabel="Yes, report it again"
          confirmVariant="primary"
          onConfirm={reopenTicket}
        />
      )}
      <CommandButton
        icon={Check}
        label="Confirm"
        isFlexible
        definition={confirmTicket}
        payload={{ ticketId: ticket.id }}
      />
    </Row>
  );
};

const CriticalTicketNotice = ({ ticket }) => {
  const isUnsent = ticket.isPending && isUnfinished(ticket);
  if (ticket.priority !== 'critical' || !(isUnsent || isAwaitingAcceptance(ticket))) return null;
  return (
    <OnCallNotice
      title={isUnsent ? 'This critical ticket has not been sent' : 'Nobody has accepted this critical ticket yet'}
      message="If it cannot wait, phone the service team."
    />
  );
};

const describeStatus = (ticket) =>
  ticket.status === 'resolved' && ticket.outcome !== 'beyond_repair'
    ? {
        headline: `${ticket.technician.name} has finished. Is the machine working?`,
        note: `With no answer, this ticket closes ${AUTO_CLOSE_HOURS} hours after the repair.`,
      }
    : { headline: getStatusSentence(ticket) };

export const StaffTicketScreen = ({ navigation, route }) => (
  <DetailPage title="Ticket" collection="tickets" id={route.params.id}>
    {(ticket) => (
      <TicketPage
        ticket={ticket}
        {...describeStatus(ticket)}
        moreActions={
          <>
            <TicketLinks ticket={ticket} />
            <CancelTicketButton ticket={ticket} />
          </>
        }
        footer={ticket.status === 'resolved' && <ConfirmationButtons ticket={ticket} navigation={navigation} />}
      >
        <CriticalTicketNotice ticket={ticket} />
        <EtaCard ticket={ticket} />
        <TechnicianContact technician={ticket.technician} />
      </TicketPage>
    )}
  </DetailPage>
);
