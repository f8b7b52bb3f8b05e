import { DAY_MS, getCurrentHold, isUnfinished, planReturnVisit } from '@mendward/domain';
import { DetailPage, SheetButton, Stack } from '../../components/common';
import { AssignSheet } from '../../components/dispatch/AssignSheet';
import { PrioritySheet } from '../../components/dispatch/PrioritySheet';
import { ReviewNotices } from '../../components/dispatch/ReviewNotices';
import { EtaCard } from '../../components/eta/EtaCard';
import { CancelTicketButton } from '../../components/tickets/CancelTicketButton';
import { getStatusSentence } from '../../components/tickets/statusSentence';
import { HospitalContact, TechnicianContact } from '../../components/tickets/TicketContacts';
import { TicketLinks } from '../../components/tickets/TicketLinks';
import { TicketPage } from '../../components/tickets/TicketPage';
import { TimeSheet } from '../../components/visits/TimeSheet';
import { useNow } from '../../hooks/useNow';
import { useSendCommand } from '../../hooks/useSession';

const TicketActions = ({ ticket }) => {
  const send = useSendCommand();
  const now = useNow();
  const hold = getCurrentHold(ticket);
  const renderReturnSheet = (onClose) => (
    <TimeSheet
      title={planReturnVisit.label}
      initialTime={hold.returnAt ?? now + DAY_MS}
      onSelect={(returnAt) => send(planReturnVisit, { ticketId: ticket.id, returnAt })}
      onClose={onClose}
    />
  );

  return (
    <>
      {hold && <SheetButton variant="secondary" label={planReturnVisit.label} renderSheet={renderReturnSheet} />}
      {isUnfinished(ticket) && (
        <SheetButton
          variant="secondary"
          label="Change priority"
          renderSheet={(onClose) => <PrioritySheet ticket={ticket} onClose={onClose} />}
        />
      )}
      <TicketLinks ticket={ticket} />
      <CancelTicketButton ticket={ticket} />
    </>
  );
};

export const ManagerTicketScreen = ({ route }) => (
  <DetailPage title="Ticket" collection="tickets" id={route.params.id}>
    {(ticket) => (
      <TicketPage
        ticket={ticket}
        headline={getStatusSentence(ticket)}
        moreActions={<TicketActions ticket={ticket} />}
        footer={
          isUnfinished(ticket) && (
            <SheetButton
              label={ticket.technician ? 'Hand over' : 'Assign'}
              renderSheet={(onClose) => <AssignSheet ticket={ticket} onClose={onClose} />}
            />
          )
        }
      >
        <ReviewNotices ticket={ticket} />
        <EtaCard ticket={ticket} />
        <Stack gap="sm">
          <HospitalContact hospital={ticket.hospital} />
          <TechnicianContact technician={ticket.technician} />
        </Stack>
      </TicketPage>
    )}
  </DetailPage>
);
