import { isUnfinished } from '@mendward/domain';
import { DetailPage, Stack } from '../../components/common';
import { DispatchButtons, ReturnVisitButton } from '../../components/dispatch/ManagerTicketActions';
import { ReviewNotices } from '../../components/dispatch/ReviewNotices';
import { EtaCard } from '../../components/eta/EtaCard';
import { CancelTicketButton } from '../../components/tickets/CancelTicketButton';
import { getStatusSentence } from '../../components/tickets/statusSentence';
import { HospitalContact, TechnicianContact } from '../../components/tickets/TicketContacts';
import { TicketLinks } from '../../components/tickets/TicketLinks';
import { TicketPage } from '../../components/tickets/TicketPage';

const ManagerTicket = ({ ticket }) => {
  const moreActions = (
    <>
      <ReturnVisitButton ticket={ticket} />
      <TicketLinks ticket={ticket} />
      <CancelTicketButton ticket={ticket} />
    </>
  );
  const contacts = (
    <Stack gap="sm">
      <HospitalContact hospital={ticket.hospital} />
      <TechnicianContact technician={ticket.technician} />
    </Stack>
  );

  return (
    <TicketPage
      ticket={ticket}
      headline={ticket.isPending ? 'Saved on this device. Nobody else has it yet.' : getStatusSentence(ticket)}
      moreActions={moreActions}
      background={contacts}
      footer={isUnfinished(ticket) && <DispatchButtons ticket={ticket} />}
    >
      <ReviewNotices ticket={ticket} />
      <EtaCard ticket={ticket} />
    </TicketPage>
  );
};

export const ManagerTicketScreen = ({ route }) => (
  <DetailPage title="Ticket" collection="tickets" id={route.params.id}>
    {(ticket) => <ManagerTicket ticket={ticket} />}
  </DetailPage>
);
