import {
  countsInFigures,
  getCurrentHold,
  HOUR_MS,
  isOverdue,
  isUnfinished,
  PRIORITY_LABELS,
  TICKET_STATUS_LABELS,
} from '@mendward/domain';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { PRIORITY_TONES, TICKET_STATUS_TONES } from '../../theme/tones';
import { formatDuration } from '../../utils/format';
import { getOutcomePill } from '../reports/reportPills';

export const PENDING_PILL = { label: 'Not sent yet', tone: 'warning', icon: CloudUpload };

const getDuePill = (ticket, now) => {
  if (isOverdue(ticket, now))
    return { label: `Overdue by ${formatDuration(now - ticket.slaDueAt)}`, tone: 'danger', icon: Clock };
  const remainingMs = ticket.slaDueAt - now;
  return {
    label: `${formatDuration(remainingMs)} left`,
    tone: remainingMs < HOUR_MS ? 'warning' : 'textSecondary',
    icon: Clock,
  };
};

const getStatusPill = (ticket) => {
  if (ticket.decline && isUnfinished(ticket)) return { label: 'Handed back', tone: 'warning' };
  if (getCurrentHold(ticket)) return { label: 'On hold', tone: 'warning' };
  return { label: TICKET_STATUS_LABELS[ticket.status], tone: TICKET_STATUS_TONES[ticket.status] };
};

/** An unsent ticket has no status yet, and its due time arrives with the server's row. */
export const getTicketPills = (ticket, now) => [
  ticket.isPending && PENDING_PILL,
  !(ticket.isLocalOnly && ticket.isPending) && getStatusPill(ticket),
  ticket.outcome === 'beyond_repair' && getOutcomePill(ticket.outcome),
  countsInFigures(ticket) && ticket.resolvedAt > ticket.slaDueAt && { label: 'Fixed late', tone: 'warning' },
  ticket.isHarmReported && { label: 'Possible harm', tone: 'danger' },
  ticket.previousTicketId && { label: 'Repeat fault', tone: 'warning' },
  ticket.priority !== 'normal' && { label: PRIORITY_LABELS[ticket.priority], tone: PRIORITY_TONES[ticket.priority] },
  !ticket.isLocalOnly && isUnfinished(ticket) && getDuePill(ticket, now),
];
