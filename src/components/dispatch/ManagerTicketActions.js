import { DAY_MS, getCurrentHold, planReturnVisit } from '@mendward/domain';
import { useDispatchQueue } from '../../hooks/useDispatchQueue';
import { useNow } from '../../hooks/useNow';
import { useSendCommand } from '../../hooks/useSession';
import { Row, SheetButton } from '../common';
import { TimeSheet } from '../visits/TimeSheet';
import { AssignSheet, getAssignLabel } from './AssignSheet';
import { PrioritySheet } from './PrioritySheet';

export const ReturnVisitButton = ({ ticket }) => {
  const send = useSendCommand();
  const now = useNow();
  const hold = getCurrentHold(ticket);
  if (!hold) return null;

  const renderSheet = (onClose) => (
    <TimeSheet
      title={planReturnVisit.label}
      initialTime={hold.returnAt ?? now + DAY_MS}
      onSelect={(returnAt) => send(planReturnVisit, { ticketId: ticket.id, returnAt })}
      onClose={onClose}
    />
  );
  return <SheetButton variant="secondary" label={planReturnVisit.label} renderSheet={renderSheet} />;
};

/** The actions on an unfinished ticket. Assigning is the primary one only while the ticket needs a technician. */
export const DispatchButtons = ({ ticket }) => (
  <Row isWrapping>
    <SheetButton
      variant="secondary"
      label="Change priority"
      isFlexible
      renderSheet={(onClose) => <PrioritySheet ticket={ticket} onClose={onClose} />}
    />
    <SheetButton
      variant={useDispatchQueue().needsTechnician(ticket) ? 'primary' : 'secondary'}
      label={getAssignLabel(ticket)}
      isFlexible
      renderSheet={(onClose) => <AssignSheet ticket={ticket} onClose={onClose} />}
    />
  </Row>
);
