import { getCurrentHold, HOLD_REASON_LABELS, isUnfinished } from '@mendward/domain';
import { formatDateTime } from '../../utils/format';

const SENTENCES = {
  open: () => 'Received. Waiting for a technician.',
  assigned: (name) => `Assigned to ${name}, who has not accepted yet.`,
  accepted: (name) => `${name} has accepted the job.`,
  en_route: (name) => `${name} is on the way.`,
  on_site: (name) => `${name} has arrived.`,
  in_progress: (name) => `${name} is working on it.`,
  resolved: (name) => `${name} has finished. Waiting for the hospital to confirm.`,
  closed: () => 'This ticket is closed.',
  cancelled: () => 'This ticket was cancelled.',
};

/** Returns why a job is waiting and until when, or null if it is not on hold. */
export const getHoldSentence = (ticket) => {
  const hold = getCurrentHold(ticket);
  if (!hold) return null;
  return `${HOLD_REASON_LABELS[hold.reason]}. ${hold.returnAt ? `The return visit is ${formatDateTime(hold.returnAt)}.` : 'There is no return date yet.'}`;
};

/** Returns one plain sentence on where a ticket stands. */
export const getStatusSentence = (ticket) => {
  if (ticket.isPending && ticket.isLocalOnly && ticket.status === 'open')
    return 'Saved on this phone. The service team has not received it yet.';
  if (ticket.isPending) return 'Your change is saved on this phone. It has not been received yet.';
  if (ticket.outcome === 'beyond_repair') return 'The machine is beyond repair. Do not use it.';
  if (ticket.decline && isUnfinished(ticket)) return 'Waiting for another technician.';
  return getHoldSentence(ticket) ?? SENTENCES[ticket.status](ticket.technician?.name);
};
