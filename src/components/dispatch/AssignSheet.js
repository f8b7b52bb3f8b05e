import { assignTicket, handOverTicket } from '@mendward/domain';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { useSendCommand } from '../../hooks/useSession';
import { toDateAndTime, toTimestamp } from '../../utils/localTime';
import { AppText, DateTimeField, ToggleField } from '../common';
import { TechnicianSheet } from './TechnicianSheet';

export const getAssignLabel = (ticket) => (ticket.technicianId ? 'Hand over' : 'Assign');

/** Assigns an open ticket, or hands over one that has a technician. */
export const AssignSheet = ({ ticket: liveTicket, onClose }) => {
  // Fixed at opening: if a technician accepts meanwhile, the choice is refused instead of becoming a handover.
  const [ticket] = useState(liveTicket);
  const send = useSendCommand();
  const now = useNow();
  const [start, setStart] = useState(null);
  const { id: ticketId, version } = ticket;
  const isHandover = ticket.technicianId !== null;

  const selectTechnician = (technicianId) =>
    isHandover
      ? send(handOverTicket, { ticketId, technicianId })
      : send(assignTicket, { ticketId, technicianId, version, plannedStart: start && toTimestamp(start) });

  return (
    <TechnicianSheet
      title={isHandover ? 'Hand over to' : 'Assign a technician'}
      work={ticket}
      onSelect={selectTechnician}
      onClose={onClose}
    >
      <AppText variant="detail" tone="textSecondary">{`${ticket.machine.name} at ${ticket.hospital.name}`}</AppText>
      {!isHandover && (
        <ToggleField
          label="Plan the visit for later"
          value={start !== null}
          onChange={(isLater) => setStart(isLater ? toDateAndTime(now) : null)}
        />
      )}
      {start && <DateTimeField label="Visit" value={start} onChange={setStart} />}
    </TechnicianSheet>
  );
};
