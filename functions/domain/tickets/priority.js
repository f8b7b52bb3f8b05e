import { HOUR_MS } from '../common/time.js';
import { isUnfinished } from './status.js';

export const SLA_HOURS = { low: 72, normal: 24, high: 8, critical: 4 };
export const PRIORITIES = Object.keys(SLA_HOURS);
export const PRIORITY_LABELS = { low: 'Low', normal: 'Normal', high: 'High', critical: 'Critical' };

/** Returns the time by which a ticket created at `createdAt` must be resolved. */
export const getSlaDueAt = (priority, createdAt) => createdAt + SLA_HOURS[priority] * HOUR_MS;

/** True when the ticket is unfinished and past its SLA due time. */
export const isOverdue = (ticket, now) => isUnfinished(ticket) && now > ticket.slaDueAt;

/** Sort comparator: critical tickets first, then the earliest due time. */
export const compareByUrgency = (first, second) =>
  Number(second.priority === 'critical') - Number(first.priority === 'critical') || first.slaDueAt - second.slaDueAt;

export const isHigherPriority = (priority, otherPriority) => SLA_HOURS[priority] < SLA_HOURS[otherPriority];

/** Returns `ticket` with another priority, and its due time recomputed from `createdAt`. */
export const setPriority = (ticket, priority) => ({
  ...ticket,
  priority,
  slaDueAt: getSlaDueAt(priority, ticket.createdAt),
  wasPriorityLowered: ticket.wasPriorityLowered || isHigherPriority(ticket.priority, priority),
});
