import { cancelTicket, canTransition } from '@mendward/domain';
import { useSendCommand } from '../../hooks/useSession';
import { ConfirmButton } from '../common';

export const CancelTicketButton = ({ ticket }) => {
  const send = useSendCommand();
  if (!canTransition(ticket.status, 'cancelled')) return null;
  return (
    <ConfirmButton
      label="Cancel ticket"
      title="Cancel this ticket?"
      message="No technician will come, and this cannot be undone."
      confirmLabel="Yes, cancel it"
      onConfirm={() => send(cancelTicket, { ticketId: ticket.id })}
    />
  );
};
