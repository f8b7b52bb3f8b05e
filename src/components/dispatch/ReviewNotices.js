import { isUnfinished, markReviewed } from '@mendward/domain';
import { useDispatchQueue } from '../../hooks/useDispatchQueue';
import { CommandButton, Notice } from '../common';

const NOTICES = {
  harm: {
    tone: 'danger',
    title: 'A patient was or could have been harmed',
    message: 'Follow your incident procedure, then mark this as reviewed.',
  },
  late_report: {
    tone: 'warning',
    title: 'A report came after the job had moved on',
    message: 'It is kept below. Check whether any work remains.',
  },
};

/** What on a ticket is waiting for a manager. */
export const ReviewNotices = ({ ticket }) => (
  <>
    {useDispatchQueue().isOrphaned(ticket) && (
      <Notice
        tone="warning"
        title={`${ticket.technician.name} is no longer an active technician`}
        message="Hand this job over."
      />
    )}
    {ticket.decline && isUnfinished(ticket) && (
      <Notice tone="warning" title={`${ticket.technician.name} can’t take this`} message={ticket.decline.reason} />
    )}
    {ticket.reviewReasons.map((reason) => (
      <Notice key={reason} {...NOTICES[reason]}>
        <CommandButton
          variant="secondary"
          label={markReviewed.label}
          definition={markReviewed}
          payload={{ ticketId: ticket.id, reason }}
        />
      </Notice>
    ))}
  </>
);
