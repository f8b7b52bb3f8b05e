import { isUnfinished } from '@mendward/domain';
import { DetailPage } from '../../components/common';
import { getJobSentence } from '../../components/jobs/jobSentence';
import { NextStepButton } from '../../components/jobs/NextStepButton';
import { HospitalContact } from '../../components/tickets/TicketContacts';
import { TicketPage } from '../../components/tickets/TicketPage';
import { useIsClaimUnconfirmed } from '../../hooks/useIsClaimUnconfirmed';

const JobDetails = ({ ticket }) => {
  const headline = useIsClaimUnconfirmed(ticket)
    ? 'Not yours yet. Someone else may take it before you have signal.'
    : getJobSentence(ticket);
  return (
    <TicketPage
      ticket={ticket}
      headline={headline}
      canComment={ticket.status !== 'open'}
      footer={isUnfinished(ticket) && <NextStepButton ticket={ticket} />}
    >
      <HospitalContact hospital={ticket.hospital} />
    </TicketPage>
  );
};

export const JobScreen = ({ route }) => (
  <DetailPage
    title="Job"
    collection="tickets"
    id={route.params.id}
    missing="This job was taken by someone else, or cancelled."
  >
    {(ticket) => <JobDetails ticket={ticket} />}
  </DetailPage>
);
